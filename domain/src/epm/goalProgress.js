// Goal progress and status. Comparisons use exact fractions: 0.5 - 0.35 exceeds 0.15 as a float.
import Fraction from 'fraction.js';

import { countDaysBetween } from '../dates.js';
import { addFields, groupByField } from '../objects.js';
import { flattenTree } from '../trees.js';
import { getStartingValue, hasTarget } from './goals.js';

const ZERO = new Fraction(0);
const ONE = new Fraction(1);
export const AT_RISK_MARGIN_POINTS = 15;
const AT_RISK_MARGIN = new Fraction(AT_RISK_MARGIN_POINTS, 100);

// Bounds the denominator of a sum of many key results. Rounding up keeps a tie on its threshold.
const KEY_RESULT_DECIMAL_PLACES = 30;

// Goal values have at most 4 decimals. Fraction is exact for two integers, but approximates a float.
const VALUE_SCALE = 10_000;

const convertToFraction = (value) => new Fraction(Math.round(value * VALUE_SCALE), VALUE_SCALE);

const capAtOne = (fraction) => (fraction.gt(ONE) ? ONE : fraction);

const calculateMeasuredProgress = (goal) => {
    const startingValue = convertToFraction(getStartingValue(goal));
    const change = convertToFraction(goal.current).sub(startingValue);
    const targetChange = convertToFraction(goal.target).sub(startingValue);
    // Zero occurs only when a pending write overlays another user's change to the same goal.
    return targetChange.equals(ZERO) ? ZERO : change.div(targetChange);
};

const calculateProgress = (goal, childrenByParentId) => {
    if (hasTarget(goal)) {
        return calculateMeasuredProgress(goal);
    }
    const keyResults = childrenByParentId.get(goal.id) ?? [];
    return keyResults
        .map((keyResult) => capAtOne(calculateProgress(keyResult, childrenByParentId)))
        .map((progress) => progress.ceil(KEY_RESULT_DECIMAL_PLACES))
        .reduce((mean, progress) => mean.add(progress.div(keyResults.length)), ZERO);
};

const calculateElapsedShare = ({ startDate, due }, today) => {
    if (today >= due) {
        return ONE;
    }
    if (today <= startDate) {
        return ZERO;
    }
    return new Fraction(countDaysBetween(startDate, today), countDaysBetween(startDate, due));
};

const getGoalStatus = (progress, elapsedShare) => {
    if (progress.gte(ONE)) {
        return 'done';
    }
    if (progress.gte(elapsedShare)) {
        return 'on_track';
    }
    return elapsedShare.sub(progress).lte(AT_RISK_MARGIN) ? 'at_risk' : 'off_track';
};

const addEvaluation = (goal, progress, today) => {
    const elapsedShare = calculateElapsedShare(goal, today);
    return addFields(goal, {
        status: getGoalStatus(progress, elapsedShare),
        progress: progress.valueOf(),
        exactProgress: progress.toFraction(),
        elapsedShare: elapsedShare.valueOf(),
    });
};

/**
 * Adds `status`, `progress`, `exactProgress` (text such as '3/5') and `elapsedShare` to `goals`.
 * `allGoals` must include their key results.
 */
export const evaluateGoals = (goals, today, allGoals = goals) => {
    // flattenTree omits a parentId cycle, which a pending write can form until it is rejected.
    const childrenByParentId = groupByField(flattenTree(allGoals), 'parentId');
    return goals.map((goal) =>
        addEvaluation(goal, calculateProgress(goal, childrenByParentId), today),
    );
};

/** Evaluates a goal from the server for `today`, without its key results. */
export const reevaluateGoal = (goal, today) =>
    addEvaluation(goal, new Fraction(goal.exactProgress), today);

/** The value that an evaluated goal with a target needs today to be on track. */
export const calculateExpectedValue = (goal) =>
    getStartingValue(goal) + (goal.target - getStartingValue(goal)) * goal.elapsedShare;

/** The figures of the "Goals on track" tile, from evaluated goals. */
export const countGoalsOnTrack = (goals) => ({
    goalsOnTrack: goals.filter(({ status }) => status === 'on_track').length,
    goalCount: goals.length,
});
