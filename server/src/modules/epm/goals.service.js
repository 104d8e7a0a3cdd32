// Status depends on the date and on key results, so it is derived whenever a goal is returned.
import { evaluateGoals } from '@firmstead/domain/epm/goalProgress';
import { findGoalViolation, getInitialGoalValues } from '@firmstead/domain/epm/goals';
import { assertValidParent } from '@firmstead/domain/trees';
import { findGoalMeasures, goalRepository } from './goals.repository.js';

const evaluateGoal = async (context, goal) =>
    evaluateGoals([goal], context.today, await findGoalMeasures(context))[0];

const assertValidGoal = async (context, goal) => {
    const violation = findGoalViolation(goal);
    if (violation) {
        throw violation;
    }
    if (goal.parentId) {
        assertValidParent(goal, await findGoalMeasures(context));
    }
};

const findIdsByStatus = (goals, statuses, today) =>
    evaluateGoals(goals, today)
        .filter(({ status }) => statuses.includes(status))
        .map(({ id }) => id);

export const listGoals = async (context, { status: statuses, ...query }) => {
    const allGoals = await findGoalMeasures(context);
    const ids = statuses && findIdsByStatus(allGoals, statuses, context.today);
    const page = await goalRepository.listRecords(context, { ...query, ids });
    return { ...page, items: evaluateGoals(page.items, context.today, allGoals) };
};

export const getGoal = async (context, id) =>
    evaluateGoal(context, await goalRepository.getRecord(context, id));

export const createGoal = async (context, input) => {
    const goal = { ...input, ...getInitialGoalValues(input, context.today) };
    await assertValidGoal(context, goal);
    return evaluateGoal(context, await goalRepository.insertRecord(context, goal));
};

export const updateGoal = async (context, goal, changes) => {
    await assertValidGoal(context, { ...goal, ...changes });
    return evaluateGoal(context, await goalRepository.updateRecord(context, goal, changes));
};
