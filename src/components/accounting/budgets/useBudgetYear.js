import { useMemo } from 'react';

import { formatFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import { listFiscalMonths } from '@firmstead/domain/accounting/reportPeriods';
import { useCompleteRecordList } from '../../../hooks/useRecordList';
import { useSession } from '../../../hooks/useSession';

/** Returns the { budgets, accounts, months } of `fiscalYear`, its `label`, and their `loadState`. */
export const useBudgetYear = (fiscalYear) => {
    const { fiscalStartMonth } = useSession().organization;
    const { records: budgets, ...budgetLoad } = useCompleteRecordList('budgets', { fiscalYear });
    const { records: accounts, ...accountLoad } = useCompleteRecordList('accounts');
    const months = useMemo(
        () => listFiscalMonths(fiscalYear, fiscalStartMonth),
        [fiscalYear, fiscalStartMonth],
    );
    return {
        fiscalYear,
        label: formatFiscalYear(fiscalYear, fiscalStartMonth),
        budgets,
        accounts,
        months,
        loadState: accountLoad.isLoading || accountLoad.error ? accountLoad : budgetLoad,
    };
};
