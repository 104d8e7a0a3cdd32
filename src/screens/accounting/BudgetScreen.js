// A fiscal year's budget, or its variance. The route's optional params are `view` and `fiscalYear`.
import { formatFiscalYear, getFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import BudgetPlanView from '../../components/accounting/budgets/BudgetPlanView';
import BudgetVarianceView from '../../components/accounting/budgets/BudgetVarianceView';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import FieldRow from '../../components/ui/FieldRow';
import SegmentedControl from '../../components/ui/SegmentedControl';
import SelectInput from '../../components/ui/SelectInput';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';

const VIEWS = [
    { value: 'budget', label: 'Budget' },
    { value: 'variance', label: 'Variance' },
];
const FUTURE_YEAR_COUNT = 2;
const SELECTABLE_YEAR_COUNT = 12;

const buildYearOptions = (currentYear, fiscalStartMonth) =>
    Array.from({ length: SELECTABLE_YEAR_COUNT }, (_, index) => {
        const value = currentYear + FUTURE_YEAR_COUNT - index;
        return { value, label: formatFiscalYear(value, fiscalStartMonth) };
    });

const BudgetScreen = ({ navigation, route }) => {
    const { organization, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('budgets.update');
    const currentYear = getFiscalYear(today, organization.fiscalStartMonth);
    const { view = 'budget', fiscalYear = currentYear } = route.params ?? {};
    const editBudget =
        canEdit && (() => openRecordForm('budgets', { initialValues: { fiscalYear } }));

    const renderControls = (extraFields) => (
        <>
            <SegmentedControl
                options={VIEWS}
                value={view}
                onChange={(value) => navigation.setParams({ view: value })}
            />
            <FieldRow minFieldWidth={240} flexWeights={[1, 8]}>
                <SelectInput
                    label="Fiscal year"
                    isLabelHidden={isCompact}
                    options={buildYearOptions(currentYear, organization.fiscalStartMonth)}
                    value={fiscalYear}
                    onChange={(value) => navigation.setParams({ fiscalYear: value })}
                />
                {extraFields}
            </FieldRow>
        </>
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
                    message="Plan this year’s income and expenses, then compare them with the books."
                    actionLabel="Add budget"
                    onAction={editBudget}
                />
            }
        />
    );
};

export default BudgetScreen;
