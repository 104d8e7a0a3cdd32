import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    allowBlank,
    buildDecimalSchema,
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
} from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';

const GOAL_STATUSES = ['on_track', 'at_risk', 'off_track', 'done'];
const MAX_GOAL_VALUE = 99_999_999_999;

const goalValueSchema = buildDecimalSchema(4)
    .min(-MAX_GOAL_VALUE, 'That’s too large.')
    .max(MAX_GOAL_VALUE, 'That’s too large.');

/** A goal without a target takes its progress from its key results. */
export const hasTarget = (goal) => typeof goal.target === 'number';

/** The value at which progress is zero. */
export const getStartingValue = ({ direction, baseline }) =>
    direction === 'decrease' ? (baseline ?? 0) : 0;

/** Returns `current` and `startDate`, with a default for each one that `goal` omits. */
export const getInitialGoalValues = (goal, today) => ({
    current: goal.current ?? getStartingValue(goal),
    startDate: goal.startDate ?? (goal.due < today ? goal.due : today),
});

const findTargetViolation = ({ direction, baseline, target }) => {
    if (direction === 'increase' && target <= 0) {
        return new RuleViolationError(
            'target_not_positive',
            `target ${target} must be positive when direction is increase`,
            { target: 'Enter a target above zero, or choose Reduce.' },
        );
    }
    if (direction === 'decrease' && typeof baseline !== 'number') {
        return new RuleViolationError(
            'baseline_required',
            'baseline is required when direction is decrease',
            { baseline: 'Enter the value you’re starting from.' },
        );
    }
    if (direction === 'decrease' && target >= baseline) {
        return new RuleViolationError(
            'target_not_below_baseline',
            `target ${target} must be below baseline ${baseline} when direction is decrease`,
            { target: 'Enter a target below the starting value.' },
        );
    }
    return null;
};

/** Returns the first rule that the fields of `goal` break together, or null. */
export const findGoalViolation = (goal) => {
    if (goal.due < goal.startDate) {
        return new RuleViolationError(
            'due_before_start',
            `due ${goal.due} precedes startDate ${goal.startDate}`,
            { due: 'The due date can’t be before the start date.' },
        );
    }
    return hasTarget(goal) ? findTargetViolation(goal) : null;
};

export const goalResource = defineResource({
    name: 'goals',
    label: 'Goal',
    fields: {
        parentId: idSchema.nullish(),
        title: nameSchema,
        ownerId: idSchema.nullish(),
        direction: buildEnumSchema(['increase', 'decrease']),
        baseline: goalValueSchema.nullish(),
        target: goalValueSchema.nullish(),
        current: goalValueSchema.optional(),
        unit: allowBlank(nameSchema),
        startDate: dateSchema.optional(),
        due: dateSchema,
    },
    defaults: { direction: 'increase' },
    readOnlyFields: ['status', 'progress', 'exactProgress', 'elapsedShare', 'ownerName'],
    filters: {
        parentId: filterById('parentId'),
        ownerId: filterById('ownerId'),
        status: filterByEnum('status', GOAL_STATUSES),
    },
    searchFields: ['title', 'ownerName'],
    sortFields: { title: 'text', due: 'date' },
    defaultSort: 'due',
    prefetchCount: 5000,
    deriveFields: (goal, { findRecord, today }) => ({
        ...getInitialGoalValues(goal, today),
        ownerName: goal.ownerId ? findRecord('employees', goal.ownerId)?.name : null,
    }),
});
