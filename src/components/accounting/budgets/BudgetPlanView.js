// The budgeted accounts by fiscal month. Other props go to ReportLayout.
import { buildBudgetTable } from '../../../documents/accounting/budgetTables';
import { useSession } from '../../../hooks/useSession';
import SyncBadge from '../../sync/SyncBadge';
import ReportLayout from '../reports/ReportLayout';
import { useBudgetYear } from './useBudgetYear';

const BudgetPlanView = ({ fiscalYear, renderControls, actions, ...layoutProps }) => {
    const { currency } = useSession().organization;
    const year = useBudgetYear(fiscalYear);
    const unsentBudget = year.budgets.find(({ syncStatus }) => syncStatus);
    const table = year.budgets.length > 0 && {
        title: 'Budget',
        subtitle: `${year.label}, in ${currency}`,
        ...buildBudgetTable(year),
    };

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
