// An invoice's lines, tax and total.
import { calculateLineAmount } from '@firmstead/domain/accounting/invoices';
import { formatAmount } from '@firmstead/domain/money';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { formatNumber } from '../../../utils/numberFormat';
import ListRow from '../../ui/ListRow';
import ListSection from '../../ui/ListSection';
import TableHeader from '../../ui/TableHeader';
import TableRow from '../../ui/TableRow';
import TotalRow from './TotalRow';

const COLUMNS = [
    { title: 'Description', renderCell: ({ desc }) => desc },
    { title: 'Qty', width: 64, isNumeric: true, renderCell: ({ qty }) => formatNumber(qty) },
    {
        title: 'Unit price',
        width: 120,
        isNumeric: true,
        renderCell: ({ unitPrice }) => formatAmount(unitPrice),
    },
    {
        title: 'Amount',
        width: 140,
        isNumeric: true,
        renderCell: (line) => formatAmount(calculateLineAmount(line)),
    },
];

const InvoiceItemsSection = ({ invoice }) => {
    const { isCompact } = useWindowSizeClass();
    const renderLine = (line, index) =>
        isCompact ? (
            <ListRow
                key={index}
                title={line.desc}
                subtitle={`${formatNumber(line.qty)} × ${formatAmount(line.unitPrice)}`}
                value={formatAmount(calculateLineAmount(line))}
            />
        ) : (
            <TableRow key={index} columns={COLUMNS} row={line} />
        );

    return (
        <ListSection title="Items" footnote={invoice.note}>
            {!isCompact && <TableHeader columns={COLUMNS} />}
            {invoice.lines.map(renderLine)}
            <TotalRow label={`Tax ${formatNumber(invoice.taxRate)}%`} amount={invoice.tax} />
            <TotalRow label="Total" amount={invoice.total} isStrong />
        </ListSection>
    );
};

export default InvoiceItemsSection;
