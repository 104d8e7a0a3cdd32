// The statuses of openings and candidates in the user's words.

export const OPENING_STATUS_OPTIONS = [
    { value: 'open', label: 'Open', tone: 'success' },
    { value: 'closed', label: 'Closed', tone: 'neutral' },
];

export const CANDIDATE_STAGE_OPTIONS = [
    { value: 'applied', label: 'Applied', tone: 'neutral' },
    { value: 'screen', label: 'Screen', tone: 'info' },
    { value: 'interview', label: 'Interview', tone: 'violet' },
    { value: 'offer', label: 'Offer', tone: 'warning' },
    { value: 'hired', label: 'Hired', tone: 'success' },
    { value: 'rejected', label: 'Rejected', tone: 'neutral' },
];

export const getOpeningStatus = (opening) =>
    OPENING_STATUS_OPTIONS.find(({ value }) => value === opening.status);

export const getCandidateStatus = (candidate) =>
    CANDIDATE_STAGE_OPTIONS.find(({ value }) => value === candidate.stage);
