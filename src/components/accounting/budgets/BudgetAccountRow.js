// One account's 12 inputs. Only AccountCell watches the row, so typing re-renders it and one input.
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getAccountTitle } from '@firmstead/domain/accounting/accounts';
import { sumMonthlyAmounts } from '@firmstead/domain/accounting/budgets';
import { formatAmount } from '@firmstead/domain/money';
import { useOpenDialog } from '../../../context/DialogContext';
import { formatPeriodMonth } from '../../../documents/accounting/periodFormat';
import { spacing } from '../../../theme/tokens';
import AmountInputField from '../../ui/AmountInputField';
import FrozenColumnRow from '../../ui/FrozenColumnRow';
import GridCell from '../../ui/GridCell';
import BudgetSpreadDialog from './BudgetSpreadDialog';
import { getEnteredAmounts, getRowFieldName } from './useBudgetForm';

const AccountCell = ({ account, onFill }) => {
    const openDialog = useOpenDialog();
    const formAmounts = useWatch({ name: getRowFieldName(account.id) });
    const yearlyAmount = sumMonthlyAmounts(getEnteredAmounts(formAmounts));
    const openSpreadDialog = () =>
        openDialog(BudgetSpreadDialog, {
            account,
            yearlyAmount,
            onSpread: (monthly) => onFill(account.id, monthly),
        });

    return (
        <GridCell
            text={getAccountTitle(account)}
            caption={formatAmount(yearlyAmount)}
            label={`${account.name}, year: ${formatAmount(yearlyAmount)}`}
            indent={account.depth * spacing.sm}
            onPress={openSpreadDialog}
        />
    );
};

const BudgetAccountRow = ({ account, months, onFill }) => (
    <FrozenColumnRow
        frozenCell={<AccountCell account={account} onFill={onFill} />}
        cells={months.map((month, index) => (
            <AmountInputField
                name={`${getRowFieldName(account.id)}.${index}`}
                label={`${account.name}, ${formatPeriodMonth(month)}`}
                isLabelHidden
                isSigned
                style={styles.input}
            />
        ))}
    />
);

const styles = StyleSheet.create({
    input: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs },
});

export default memo(BudgetAccountRow);
