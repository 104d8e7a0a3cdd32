// The grid of accounts by fiscal month, with the actions that fill and save it.
import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOpenDialog } from '../../../context/DialogContext';
import { formatPeriodMonth } from '../../../documents/accounting/periodFormat';
import { buildAmountColumn } from '../../../documents/accounting/reportLines';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import FooterBar from '../../ui/FooterBar';
import Form from '../../ui/Form';
import FrozenColumnList from '../../ui/FrozenColumnList';
import FrozenColumnRow from '../../ui/FrozenColumnRow';
import GridCell from '../../ui/GridCell';
import ListPane from '../../ui/ListPane';
import { buildAccountTreeRows } from '../accounts/accountTreeRows';
import BudgetAccountRow from './BudgetAccountRow';
import BudgetCopyDialog from './BudgetCopyDialog';
import BudgetTotalRow from './BudgetTotalRow';
import { convertToFormAmounts, getRowFieldName, useBudgetForm } from './useBudgetForm';

const MONTH_COLUMN_WIDTH = 138;

const buildColumns = (months, fontScale) => [
    { title: 'Account and year total' },
    ...months.map((month) => ({
        ...buildAmountColumn(formatPeriodMonth(month)),
        width: MONTH_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
    })),
];

const BudgetEditor = (props) => {
    const { months, fiscalYear } = props.year;
    const { form, accounts } = useBudgetForm(props);
    const { fontScale } = useWindowDimensions();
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
    const columns = useMemo(() => buildColumns(months, fontScale), [months, fontScale]);

    return (
        <Form form={form}>
            <ListPane isNarrow>
                <FrozenColumnList
                    columns={columns}
                    rows={rows}
                    renderRow={renderBudgetRow}
                    loadState={props.year.loadState}
                    footer={<BudgetTotalRow accounts={accounts} months={months} />}
                />
            </ListPane>
            <FooterBar
                hint="Tap an account to spread a yearly amount."
                errorMessage={form.errorMessage}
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
        </Form>
    );
};

export default BudgetEditor;
