import { OPEN_DEALS_QUERY } from '@firmstead/domain/crm/deals';
import { countGoalsOnTrack } from '@firmstead/domain/epm/goalProgress';
import { ACTIVE_EMPLOYEES_QUERY } from '@firmstead/domain/hr/employees';
import { pickFields } from '@firmstead/domain/objects';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { usePendingTotals } from '../../hooks/usePendingTotals';

/**
 * Returns the load state and the `figures` that the member's role may see, with pending writes
 * applied. `goalList` is the result of useGoals.
 */
export const useDashboard = (goalList) => {
    const { data = {}, ...loadState } = useComputedResponse('/dashboard');
    const { openDealCount = 0, openDealsValue = 0, headcount = 0 } = data;
    const [deals, employees] = usePendingTotals([
        {
            resourceName: 'deals',
            query: OPEN_DEALS_QUERY,
            amountField: 'value',
            count: openDealCount,
            amount: openDealsValue,
        },
        { resourceName: 'employees', query: ACTIVE_EMPLOYEES_QUERY, count: headcount, amount: 0 },
    ]);

    const figures = {
        ...data,
        openDealCount: deals.count,
        openDealsValue: deals.amount,
        headcount: employees.count,
        ...(goalList.isLoaded && countGoalsOnTrack(goalList.goals)),
    };
    return { ...loadState, figures: pickFields(figures, Object.keys(data)) };
};
