// Evaluated goals in the user's words.
import { AT_RISK_MARGIN_POINTS } from '@firmstead/domain/epm/goalProgress';
import { hasTarget } from '@firmstead/domain/epm/goals';
import { formatNumber } from '../../utils/numberFormat';

export const GOAL_STATUSES = {
    on_track: { label: 'On track', tone: 'success' },
    at_risk: { label: 'At risk', tone: 'warning' },
    off_track: { label: 'Off track', tone: 'danger' },
    done: { label: 'Done', tone: 'info' },
};

const MARKER_TEXT = 'The mark shows where progress should be today.';

const EXPLANATIONS_BY_STATUS = {
    on_track: `${MARKER_TEXT} This goal isn’t behind, so it’s on track.`,
    at_risk: `${MARKER_TEXT} This goal is behind by ${AT_RISK_MARGIN_POINTS} points or less, so it’s at risk.`,
    off_track: `${MARKER_TEXT} This goal is behind by more than ${AT_RISK_MARGIN_POINTS} points, so it’s off track.`,
};

/** Returns undefined for a done goal, whose progress bar has no marker. */
export const explainGoalStatus = (goal) => EXPLANATIONS_BY_STATUS[goal.status];

export const formatGoalValue = (value, unit) =>
    [formatNumber(value), unit].filter(Boolean).join(unit === '%' ? '' : ' ');

/** Only a complete `share` shows as 100%. */
export const formatShare = (share) =>
    `${share < 1 ? Math.min(Math.max(Math.round(share * 100), 0), 99) : 100}%`;

export const describeGoalProgress = (goal) => {
    const { direction, baseline, current, target, unit } = goal;
    if (!hasTarget(goal)) {
        return `${formatShare(goal.progress)} across its key results`;
    }
    return direction === 'decrease'
        ? `${formatGoalValue(current, unit)}, from ${formatNumber(baseline)} down to ${formatNumber(target)}`
        : `${formatNumber(current)} of ${formatGoalValue(target, unit)}`;
};
