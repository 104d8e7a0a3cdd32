// StatusIndicator's props for HR records.
import { isClockOutMissed } from '@firmstead/domain/hr/shifts';
import { hasSite } from '@firmstead/domain/hr/siteCheck';
import { formatListDate } from '../../utils/dateDisplay';

export const MISSED_CLOCK_OUT_STATUS = { label: 'No clock-out', tone: 'danger' };

const RECEIVED_LATE_STATUS = { label: 'Sent late', tone: 'warning' };

const ON_SITE_STATUSES = {
    yes: { label: 'On site', tone: 'success' },
    no: { label: 'Off site', tone: 'info' },
    unknown: { label: 'Unknown', tone: 'neutral' },
};

// "Pending" alone is the sync badge's word.
const LEAVE_STATUSES = {
    pending: { label: 'Requested', tone: 'warning' },
    approved: { label: 'Approved', tone: 'success' },
    rejected: { label: 'Rejected', tone: 'danger' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const REVIEW_STATUSES = {
    draft: { label: 'Draft', tone: 'neutral' },
    submitted: { label: 'Submitted', tone: 'info' },
    acknowledged: { label: 'Acknowledged', tone: 'success' },
};

export const getEmployeeStatus = ({ status, endDate }, today) => {
    if (status === 'terminated') {
        return { label: 'Terminated', tone: 'neutral' };
    }
    return endDate
        ? { label: `Leaves ${formatListDate(endDate, today)}`, tone: 'warning' }
        : { label: 'Active', tone: 'success' };
};

/** For one day's `shifts`, earliest first. A missed clock-out outranks the first `onSite`. */
export const getShiftsStatus = (shifts, now, organization) => {
    if (shifts.some((shift) => isClockOutMissed(shift, now))) {
        return MISSED_CLOCK_OUT_STATUS;
    }
    const [{ onSite }] = shifts;
    // Without a site, `onSite` is always unknown, so it is not shown.
    return onSite === 'unknown' && !hasSite(organization) ? undefined : ON_SITE_STATUSES[onSite];
};

/** In a manager's view, a time that arrived late also outranks `onSite`. */
const getPresentDayStatus = (shifts, now, organization) => {
    const status = getShiftsStatus(shifts, now, organization);
    const hasLateShift = shifts.some(({ receivedLateAt }) => receivedLateAt);
    return hasLateShift && status !== MISSED_CLOCK_OUT_STATUS ? RECEIVED_LATE_STATUS : status;
};

export const getLeaveStatus = (request) => LEAVE_STATUSES[request.status];

export const getReviewStatus = (review) => REVIEW_STATUSES[review.status];

/** For a day of buildAttendanceRows. A status without a `tone` is shown as plain text. */
export const getDayStatus = ({ status, shifts, holiday }, now, organization) => {
    switch (status) {
        case 'present':
            return getPresentDayStatus(shifts, now, organization);
        case 'on_leave':
            return { label: 'On leave', tone: 'violet' };
        case 'holiday':
            return { label: holiday.name };
        case 'absent':
            return { label: 'Not in' };
        default:
            return undefined;
    }
};
