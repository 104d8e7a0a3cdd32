// The budgeted accounts by fiscal month. Other props go to ReportLayout.
import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { buildBudgetTable } from '../../../documents/accounting/budgetTables';
import { useSession } from '../../../hooks/useSession';
import SyncBadge from '../../sync/SyncBadge';
import ReportLayout from '../reports/ReportLayout';
import { useBudgetYear } from './useBudgetYear';

const indexAmountsByAccount = (budgets) =>
    Object.fromEntries(budgets.map(({ accountId, monthly }) => [accountId, monthly]));

/** Returns the same array until an amount changes, so that a confirmed write rebuilds no table. */
const useBudgetsWithStableAmounts = (budgets) => {
    const [stableBudgets, setStableBudgets] = useState(budgets);
    if (!isEqual(indexAmountsByAccount(stableBudgets), indexAmountsByAccount(budgets))) {
        setStableBudgets(budgets);
    }
    return stableBudgets;
};

const BudgetPlanView = ({ fiscalYear, renderControls, actions, ...layoutProps }) => {
    const { currency } = useSession().organization;
    const year = useBudgetYear(fiscalYear);
    const unsentBudget = year.budgets.find(({ syncStatus }) => syncStatus);
    const budgets = useBudgetsWithStableAmounts(year.budgets);
    const { accounts, months, label } = year;
    const table = useMemo(
        () =>
            budgets.length > 0 && {
                title: 'Budget',
                subtitle: `${label}, in ${currency}`,
                ...buildBudgetTable({ budgets, accounts, months }),
            },
        [budgets, accounts, months, label, currency],
    );

    return (
        <ReportLayout
            actions={
                <>
                    {unsentBudget && <SyncBadge record={unsentBudget} />}
                    {actions}
                </>
            }
            controls={renderControls()}
            table={table}
            loadState={year.loadState}
            {...layoutProps}
        />
    );
};

export default BudgetPlanView;
