// An account with its debit and credit: in two columns, or in a narrow pane as "Dr" and "Cr".
import { formatAmount } from '@firmstead/domain/money';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { formatNonZeroAmount } from '../../../utils/numberFormat';
import ListRow from '../../ui/ListRow';
import TableHeader from '../../ui/TableHeader';
import TableRow from '../../ui/TableRow';
import { AMOUNT_COLUMN } from '../amountColumn';

const COLUMNS = [
    { title: 'Account', renderCell: ({ title }) => title },
    { ...AMOUNT_COLUMN, title: 'Debit', renderCell: ({ debit }) => formatNonZeroAmount(debit) },
    { ...AMOUNT_COLUMN, title: 'Credit', renderCell: ({ credit }) => formatNonZeroAmount(credit) },
];

const formatSides = (debit, credit) =>
    [debit && `${formatAmount(debit)} Dr`, credit && `${formatAmount(credit)} Cr`]
        .filter(Boolean)
        .join('\n') || formatAmount(0);

export const DebitCreditHeader = () => {
    const { isDetailNarrow } = useWindowSizeClass();
    return <TableHeader columns={isDetailNarrow ? COLUMNS.slice(0, 1) : COLUMNS} />;
};

const DebitCreditRow = ({ title, debit, credit, isTotal, onPress }) => {
    const { isDetailNarrow } = useWindowSizeClass();
    const label = `${title}: debit ${formatAmount(debit)}, credit ${formatAmount(credit)}`;
    return isDetailNarrow ? (
        <ListRow
            label={label}
            title={title}
            value={formatSides(debit, credit)}
            hasChevron={false}
            onPress={onPress}
        />
    ) : (
        <TableRow
            label={label}
            columns={COLUMNS}
            row={{ title, debit, credit }}
            textVariant={isTotal ? 'strong' : 'body'}
            onPress={onPress}
        />
    );
};

export default DebitCreditRow;
