// Edits a whole fiscal year's budget. It takes the params of any record form.
import BudgetEditor from '../../components/accounting/budgets/BudgetEditor';
import { useBudgetYear } from '../../components/accounting/budgets/useBudgetYear';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenLayout from '../../components/ui/ScreenLayout';

const BudgetFormScreen = ({ route }) => {
    const { initialValues, record, failedWrite } = route.params;
    const initialBudget = { ...record, ...initialValues, ...failedWrite?.body };
    const year = useBudgetYear(initialBudget.fiscalYear);

    return (
        <ScreenLayout title={`Budget for ${year.label}`}>
            <LoadBoundary loadState={year.loadState}>
                <BudgetEditor year={year} initialBudget={initialBudget} failedWrite={failedWrite} />
            </LoadBoundary>
        </ScreenLayout>
    );
};

export default BudgetFormScreen;
