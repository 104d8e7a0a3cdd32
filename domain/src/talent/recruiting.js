import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import { allowBlank, buildEnumSchema, emailSchema, idSchema, nameSchema } from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';
import { phoneSchema } from '../phones.js';
import { getStageChangedAt } from '../stages.js';

const OPENING_STATUSES = ['open', 'closed'];
const CANDIDATE_STAGES = ['applied', 'screen', 'interview', 'offer', 'hired', 'rejected'];

export const MAX_RATING = 5;
const RATING_MESSAGE = `Choose 1 to ${MAX_RATING} stars.`;

/** Hired is the only final stage. */
export const isCandidateMovable = (candidate) => candidate.stage !== 'hired';

export const assertCandidateMovable = (candidate) => {
    if (!isCandidateMovable(candidate)) {
        throw new RuleViolationError(
            'candidate_already_hired',
            `candidate ${candidate.id} has the final stage hired`,
            { stage: 'This candidate has been hired, and can’t be moved.' },
        );
    }
};

export const buildHiredEmployee = (candidate, opening) => ({
    name: candidate.name,
    phone: candidate.phone,
    jobTitle: opening.title,
    department: opening.department,
});

export const openingResource = defineResource({
    name: 'openings',
    label: 'Opening',
    fields: {
        title: nameSchema,
        department: allowBlank(nameSchema),
        status: buildEnumSchema(OPENING_STATUSES),
    },
    defaults: { status: 'open', candidateCounts: {} },
    readOnlyFields: ['candidateCounts'],
    filters: { status: filterByEnum('status', OPENING_STATUSES) },
    searchFields: ['title', 'department'],
    sortFields: { title: 'text' },
});

export const candidateResource = defineResource({
    name: 'candidates',
    label: 'Candidate',
    fields: {
        openingId: idSchema,
        name: nameSchema,
        email: allowBlank(emailSchema),
        phone: phoneSchema,
        stage: buildEnumSchema(CANDIDATE_STAGES),
        rating: z
            .int(RATING_MESSAGE)
            .min(1, RATING_MESSAGE)
            .max(MAX_RATING, RATING_MESSAGE)
            .nullish(),
        attachmentId: idSchema.nullish(),
    },
    defaults: { stage: 'applied' },
    readOnlyFields: ['resumeUrl', 'employeeId', 'openingTitle', 'stageChangedAt'],
    filters: { openingId: filterById('openingId'), stage: filterByEnum('stage', CANDIDATE_STAGES) },
    searchFields: ['name', 'email'],
    sortFields: { name: 'text', stageChangedAt: 'timestamp' },
    defaultSort: '-stageChangedAt',
    deriveFields: (candidate, { findRecord, changes, now }) => ({
        openingTitle: findRecord('openings', candidate.openingId)?.title,
        stageChangedAt: getStageChangedAt(candidate, changes, now),
    }),
});

export const candidateTotalsQuerySchema = candidateResource.querySchema.pick({
    openingId: true,
    search: true,
});
