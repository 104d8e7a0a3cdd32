// Goal progress and status. Comparisons use exact fractions: 0.5 - 0.35 exceeds 0.15 as a float.
import Fraction from 'fraction.js';

import { countDaysBetween } from '../dates.js';
import { groupByField } from '../objects.js';

const ZERO = new Fraction(0);
const ONE = new Fraction(1);
const AT_RISK_MARGIN = new Fraction(15, 100);

// Goal values have at most 4 decimals. Fraction parses text exactly, but approximates a float.
const convertToFraction = (value) => new Fraction(value.toFixed(4));

const capAtOne = (fraction) => (fraction.gt(ONE) ? ONE : fraction);

const calculateMeasuredProgress = (goal) => {
    const baseline = goal.direction === 'decrease' ? convertToFraction(goal.baseline) : ZERO;
    const change = convertToFraction(goal.current).sub(baseline);
    return change.div(convertToFraction(goal.target).sub(baseline));
};

const calculateProgress = (goal, childrenByParentId) => {
    if (typeof goal.target === 'number') {
        return calculateMeasuredProgress(goal);
    }
    const keyResults = childrenByParentId.get(goal.id) ?? [];
    return keyResults
        .map((keyResult) => capAtOne(calculateProgress(keyResult, childrenByParentId)))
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

/** Adds `status`, `progress` and `elapsedShare`. `goals` must include each objective's key results. */
export const evaluateGoals = (goals, today) => {
    const childrenByParentId = groupByField(goals, 'parentId');
    return goals.map((goal) => {
        const progress = calculateProgress(goal, childrenByParentId);
        const elapsedShare = calculateElapsedShare(goal, today);
        return {
            ...goal,
            status: getGoalStatus(progress, elapsedShare),
            progress: progress.valueOf(),
            elapsedShare: elapsedShare.valueOf(),
        };
    });
};
