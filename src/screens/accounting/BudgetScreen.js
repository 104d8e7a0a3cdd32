// A fiscal year's budget, or its variance. The route's optional params are `view` and `fiscalYear`.
import { getFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import BudgetControls from '../../components/accounting/budgets/BudgetControls';
import BudgetPlanView from '../../components/accounting/budgets/BudgetPlanView';
import BudgetVarianceView from '../../components/accounting/budgets/BudgetVarianceView';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';

const BudgetScreen = ({ navigation, route }) => {
    const { organization, today } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('budgets.update');
    const currentYear = getFiscalYear(today, organization.fiscalStartMonth);
    const { view = 'budget', fiscalYear = currentYear } = route.params ?? {};
    const editBudget =
        canEdit && (() => openRecordForm('budgets', { initialValues: { fiscalYear } }));

    const renderControls = (extraFields) => (
        <BudgetControls view={view} fiscalYear={fiscalYear} onChange={navigation.setParams}>
            {extraFields}
        </BudgetControls>
    );

    const BudgetView = view === 'variance' ? BudgetVarianceView : BudgetPlanView;
    return (
        <BudgetView
            key={fiscalYear}
            title="Budgets"
            fiscalYear={fiscalYear}
            renderControls={renderControls}
            actions={
                editBudget && (
                    <ToolbarAction
                        icon="pencil-outline"
                        label="Edit budget"
                        variant="primary"
                        onPress={editBudget}
                    />
                )
            }
            emptyMessage={
                <EmptyListMessage
                    message={
                        editBudget
                            ? 'Plan this year’s income and expenses, then compare them with the books.'
                            : 'This year has no budget yet.'
                    }
                    actionLabel="Add budget"
                    onAction={editBudget}
                />
            }
        />
    );
};

export default BudgetScreen;
