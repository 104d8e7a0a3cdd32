// The grid of accounts by fiscal month, with the actions that fill and save it.
import { useCallback, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useOpenDialog } from '../../../context/DialogContext';
import { formatPeriodMonth } from '../../../documents/accounting/periodFormat';
import { buildAmountColumn } from '../../../documents/accounting/reportLines';
import { useFontScale } from '../../../hooks/useFontScale';
import FrozenColumnList from '../../ui/FrozenColumnList';
import FrozenColumnRow from '../../ui/FrozenColumnRow';
import GridCell from '../../ui/GridCell';
import ListPane from '../../ui/ListPane';
import ScreenForm from '../../ui/ScreenForm';
import ScreenFormFooter from '../../ui/ScreenFormFooter';
import { buildAccountTreeRows } from '../accounts/accountTreeRows';
import { isLargeAmount } from '../amountColumn';
import BudgetAccountRow from './BudgetAccountRow';
import BudgetCopyDialog from './BudgetCopyDialog';
import BudgetTotalRow from './BudgetTotalRow';
import { convertToFormAmounts, getRowFieldName, useBudgetForm } from './useBudgetForm';

const MONTH_COLUMN_WIDTH = 138;
const WIDE_MONTH_COLUMN_WIDTH = 182;
const WIDE_ACCOUNT_COLUMN_WIDTH = 208;

const useColumns = (form, months) => {
    const fontScale = useFontScale();
    // With `compute`, a keystroke re-renders the grid only when the result changes.
    const hasLargeAmount = useWatch({
        control: form.methods.control,
        name: 'amounts',
        compute: (amounts) => Object.values(amounts).flat().some(isLargeAmount),
    });
    return useMemo(() => {
        const minWidth = hasLargeAmount ? WIDE_ACCOUNT_COLUMN_WIDTH : 0;
        const width = (hasLargeAmount ? WIDE_MONTH_COLUMN_WIDTH : MONTH_COLUMN_WIDTH) * fontScale;
        return [
            { title: 'Account and year total', minWidth },
            ...months.map((month) => ({ ...buildAmountColumn(formatPeriodMonth(month)), width })),
        ];
    }, [months, hasLargeAmount, fontScale]);
};

const BudgetEditor = (props) => {
    const { months, fiscalYear } = props.year;
    const { form, accounts } = useBudgetForm(props);
    const columns = useColumns(form, months);
    const openDialog = useOpenDialog();
    const { setValue } = form.methods;

    const fillRow = useCallback(
        (accountId, monthly) =>
            setValue(getRowFieldName(accountId), convertToFormAmounts(monthly), {
                shouldDirty: true,
            }),
        [setValue],
    );
    const copyBudgets = (budgets) =>
        budgets.forEach(({ accountId, monthly }) => fillRow(accountId, monthly));

    // The key stops the list from recycling a focused input into another account's row.
    const renderBudgetRow = (row) =>
        row.heading ? (
            <FrozenColumnRow frozenCell={<GridCell text={row.heading} variant="strong" />} />
        ) : (
            <BudgetAccountRow key={row.id} account={row} months={months} onFill={fillRow} />
        );
    const rows = useMemo(() => buildAccountTreeRows(accounts), [accounts]);

    return (
        <ScreenForm form={form}>
            <ListPane isNarrow>
                <FrozenColumnList
                    columns={columns}
                    rows={rows}
                    renderRow={renderBudgetRow}
                    loadState={props.year.loadState}
                    footer={<BudgetTotalRow accounts={accounts} months={months} />}
                />
            </ListPane>
            <ScreenFormFooter
                form={form}
                hint="Tap an account to spread a yearly amount."
                actions={[
                    {
                        label: 'Copy last year',
                        variant: 'secondary',
                        onPress: () =>
                            openDialog(BudgetCopyDialog, {
                                sourceYear: fiscalYear - 1,
                                accounts,
                                onCopy: copyBudgets,
                            }),
                    },
                    { label: 'Save budget', isBusy: form.isSubmitting, onPress: form.submitForm },
                ]}
            />
        </ScreenForm>
    );
};

export default BudgetEditor;
