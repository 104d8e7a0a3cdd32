import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    allowBlank,
    booleanSchema,
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
    textSchema,
} from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';
import { foldText } from '../text.js';
import { buildEmployeeRecordTitle, deriveEmployeeReference } from './employees.js';

const REVIEW_STATUSES = ['draft', 'submitted', 'acknowledged'];

const NEXT_STATUSES = {
    draft: ['submitted'],
    submitted: ['draft', 'acknowledged'],
    acknowledged: [],
};

export const SCORE_VALUES = [1, 2, 3, 4, 5];

export const findScore = (scores, criterion) =>
    SCORE_VALUES.find((score) => score === scores[criterion]);

export const listUnscoredCriteria = ({ criteria, scores }) =>
    criteria.filter((criterion) => !findScore(scores, criterion));

/** Returns the mean to one decimal, or null without scores. */
export const calculateAverageScore = (scores) => {
    const values = Object.values(scores);
    const total = values.reduce((sum, score) => sum + score, 0);
    return values.length > 0 ? Math.round((total * 10) / values.length) / 10 : null;
};

export const assertValidScores = ({ criteria, scores, status }) => {
    const unknownCriterion = Object.keys(scores).find((name) => !criteria.includes(name));
    if (unknownCriterion) {
        throw new RuleViolationError(
            'unknown_criterion',
            `scores has "${unknownCriterion}", which is not in the cycle's criteria`,
            { scores: `“${unknownCriterion}” isn’t one of this cycle’s criteria.` },
        );
    }
    const [unscoredCriterion] = listUnscoredCriteria({ criteria, scores });
    if (status !== 'draft' && unscoredCriterion) {
        throw new RuleViolationError(
            'review_incomplete',
            `scores lacks criterion "${unscoredCriterion}"`,
            { scores: `Score “${unscoredCriterion}” before you submit.` },
        );
    }
};

/** Only a draft's content changes. A submitted review can return to draft until it is acknowledged. */
export const assertReviewChangeAllowed = (review, { status, ...contentChanges }) => {
    const isContentLocked = review.status !== 'draft' && Object.keys(contentChanges).length > 0;
    if (isContentLocked || (status && !NEXT_STATUSES[review.status].includes(status))) {
        throw new RuleViolationError(
            'invalid_review_change',
            `a review with status ${review.status} does not allow this change`,
            {
                status:
                    review.status === 'draft'
                        ? 'This review hasn’t been submitted yet.'
                        : `This review has already been ${review.status}.`,
            },
        );
    }
};

const CYCLE_COUNTS = { draftCount: 0, submittedCount: 0, acknowledgedCount: 0 };

export const getCycleProgress = ({ draftCount, submittedCount, acknowledgedCount }) => ({
    writtenCount: submittedCount + acknowledgedCount,
    reviewCount: draftCount + submittedCount + acknowledgedCount,
});

export const reviewCycleResource = defineResource({
    name: 'review-cycles',
    label: 'Review cycle',
    fields: {
        name: nameSchema,
        criteria: z
            .array(nameSchema, 'Add a criterion.')
            .min(1, 'Add a criterion.')
            .max(50, 'Use at most 50 criteria.')
            .refine(
                (criteria) => new Set(criteria.map(foldText)).size === criteria.length,
                'List each criterion once.',
            ),
        dueDate: dateSchema.nullish(),
        // Not stored: the create also starts a draft review for each active employee.
        includeActiveEmployees: booleanSchema.optional(),
    },
    defaults: CYCLE_COUNTS,
    immutableFields: ['includeActiveEmployees'],
    readOnlyFields: Object.keys(CYCLE_COUNTS),
    searchFields: ['name'],
    sortFields: { name: 'text' },
});

export const reviewResource = defineResource({
    name: 'reviews',
    label: 'Review',
    fields: {
        cycleId: idSchema,
        employeeId: idSchema,
        scores: z.record(nameSchema, z.literal(SCORE_VALUES, 'Choose a score from 1 to 5.')),
        comment: allowBlank(textSchema),
        status: buildEnumSchema(REVIEW_STATUSES),
    },
    defaults: { scores: {}, status: 'draft', criteria: [] },
    immutableFields: ['cycleId', 'employeeId'],
    readOnlyFields: ['employeeName', 'cycleName', 'criteria', 'dueDate'],
    filters: {
        cycleId: filterById('cycleId'),
        employeeId: filterById('employeeId'),
        status: filterByEnum('status', REVIEW_STATUSES),
    },
    searchFields: ['employeeName'],
    sortFields: { employeeName: 'text' },
    getTitle: (review) =>
        buildEmployeeRecordTitle(review.cycleName ?? 'Performance review', review),
    deriveFields: (review, context) => {
        const cycle = context.findRecord('review-cycles', review.cycleId);
        return {
            ...deriveEmployeeReference(review, context),
            cycleName: cycle?.name,
            criteria: cycle?.criteria,
            dueDate: cycle?.dueDate,
        };
    },
});
