// The net profit that the entered budget gives, by month and for the year.
import { useWatch } from 'react-hook-form';

import { calculateNetProfits, sumMonthlyAmounts } from '@firmstead/domain/accounting/budgets';
import { formatAmount } from '@firmstead/domain/money';
import FrozenColumnRow from '../../ui/FrozenColumnRow';
import GridCell from '../../ui/GridCell';
import { getEnteredAmounts } from './useBudgetForm';

const BudgetTotalRow = ({ accounts, months }) => {
    const formAmounts = useWatch({ name: 'amounts' });
    const rows = accounts.map(({ id, type }) => ({
        type,
        amounts: getEnteredAmounts(formAmounts[id]),
    }));
    const netProfits = calculateNetProfits(rows, months.length);

    return (
        <FrozenColumnRow
            isMuted
            frozenCell={
                <GridCell
                    text="Net profit"
                    caption={formatAmount(sumMonthlyAmounts(netProfits))}
                    variant="strong"
                />
            }
            cells={netProfits.map((amount) => (
                <GridCell text={formatAmount(amount)} variant="strong" isNumeric />
            ))}
        />
    );
};

export default BudgetTotalRow;
