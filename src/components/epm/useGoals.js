// Status is derived on the device, so it follows the date and pending values while offline.
import { useMemo } from 'react';

import { evaluateGoals, reevaluateGoal } from '@firmstead/domain/epm/goalProgress';
import { hasPermission } from '@firmstead/domain/permissions';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList, useStoredRecords } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';

/** Returns the stored goals, evaluated for today. Loads nothing. */
export const useStoredGoals = () => {
    const { today } = useSession();
    const goals = useStoredRecords('goals');
    // Other members lack the key results that colleagues own, and so keep the server's progress.
    const canReadAll = usePermission('goals.read');
    return useMemo(
        () =>
            canReadAll
                ? evaluateGoals(goals, today)
                : goals.map((goal) => reevaluateGoal(goal, today)),
        [canReadAll, goals, today],
    );
};

/** Loads every goal that the member may read. Returns the evaluated `goals` and the load state. */
export const useGoals = () => {
    const { membership } = useSession();
    const isEnabled = hasPermission(membership, 'goals.read');
    const { records, ...loadState } = useCompleteRecordList('goals', {}, { isEnabled });
    return { ...loadState, goals: useStoredGoals() };
};

/** Returns `openGoals(params)`, which opens Goals, or My goals for a member without that screen. */
export const useOpenGoals = () => {
    const { canOpenRoute, openRoute } = useRecordNavigation();
    return (params) => openRoute(canOpenRoute('Goals') ? 'Goals' : 'MyGoals', params);
};
