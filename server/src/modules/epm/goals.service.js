// Status depends on the date and on key results, so it is derived whenever a goal is returned.
import { evaluateGoals } from '@firmstead/domain/epm/goalProgress';
import { findGoalViolation, getInitialGoalValues } from '@firmstead/domain/epm/goals';
import { assertValidParent } from '@firmstead/domain/trees';
import { findGoalMeasures, findKeyResultMeasures, goalRepository } from './goals.repository.js';

const evaluateStoredGoals = async (context, goals) => {
    const goalIds = goals.map(({ id }) => id);
    return evaluateGoals(goals, context.today, await findKeyResultMeasures(context, goalIds));
};

const evaluateGoal = async (context, goal) => (await evaluateStoredGoals(context, [goal]))[0];

/** `goal` has `changes` applied. */
const assertValidGoal = async (context, goal, changes) => {
    const violation = findGoalViolation(goal);
    if (violation) {
        throw violation;
    }
    if (changes.parentId) {
        assertValidParent(goal, await findGoalMeasures(context));
    }
};

const findIdsByStatus = (goals, statuses, today) =>
    evaluateGoals(goals, today)
        .filter(({ status }) => statuses.includes(status))
        .map(({ id }) => id);

export const listGoals = async (context, { status: statuses, ...query }) => {
    const ids =
        statuses && findIdsByStatus(await findGoalMeasures(context), statuses, context.today);
    const page = await goalRepository.listRecords(context, { ...query, ids });
    return { ...page, items: await evaluateStoredGoals(context, page.items) };
};

export const getGoal = async (context, id) =>
    evaluateGoal(context, await goalRepository.getRecord(context, id));

export const createGoal = async (context, input) => {
    const goal = { ...input, ...getInitialGoalValues(input, context.today) };
    await assertValidGoal(context, goal, input);
    return evaluateGoal(context, await goalRepository.insertRecord(context, goal));
};

export const updateGoal = async (context, goal, changes) => {
    await assertValidGoal(context, { ...goal, ...changes }, changes);
    return evaluateGoal(context, await goalRepository.updateRecord(context, goal, changes));
};
