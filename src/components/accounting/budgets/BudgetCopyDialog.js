// Passes the budget or the actuals of `sourceYear` to `onCopy`, as [{ accountId, monthly }].
import { indexByField } from '@firmstead/domain/objects';
import { formatCount } from '@firmstead/domain/text';
import { useComputedResponse } from '../../../hooks/useComputedResponse';
import { useCompleteRecordList } from '../../../hooks/useRecordList';
import { describeRequestError } from '../../../utils/errorMessages';
import DialogLayout from '../../ui/DialogLayout';
import ListRow from '../../ui/ListRow';
import ListSection from '../../ui/ListSection';

const describeSource = ({ isLoading, error }, accountCount) => {
    if (error) {
        return describeRequestError(error);
    }
    if (isLoading) {
        return 'Loading';
    }
    return accountCount > 0 ? formatCount(accountCount, 'account') : 'Nothing to copy';
};

const BudgetCopyDialog = ({ sourceYear, accounts, onCopy, onClose }) => {
    const budgetList = useCompleteRecordList('budgets', { fiscalYear: sourceYear });
    const variance = useComputedResponse('/reports/budget-variance', { fiscalYear: sourceYear });
    const accountsById = indexByField(accounts, 'id');
    const actuals = (variance.data?.rows ?? []).map(({ accountId, actual }) => ({
        accountId,
        monthly: actual,
    }));

    const renderSource = (title, sourceBudgets, loadState) => {
        const budgets = sourceBudgets.filter(
            ({ accountId, monthly }) => accountsById.has(accountId) && monthly.some(Boolean),
        );
        return (
            <ListRow
                title={title}
                subtitle={describeSource(loadState, budgets.length)}
                isDisabled={budgets.length === 0}
                onPress={() => {
                    onCopy(budgets);
                    onClose();
                }}
            />
        );
    };

    return (
        <DialogLayout
            title="Copy last year"
            message="The copied accounts replace what the grid has for them. Nothing is saved until you save the budget."
            actions={[{ label: 'Cancel', variant: 'secondary', onPress: onClose }]}
            onDismiss={onClose}
        >
            <ListSection>
                {renderSource('Last year’s budget', budgetList.records, budgetList)}
                {renderSource('Last year’s actuals', actuals, variance)}
            </ListSection>
        </DialogLayout>
    );
};

export default BudgetCopyDialog;
