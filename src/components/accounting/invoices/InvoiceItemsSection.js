// An invoice's lines, tax and total.
import { StyleSheet, View } from 'react-native';

import { calculateLineAmount } from '@firmstead/domain/accounting/invoices';
import { formatAmount } from '@firmstead/domain/money';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { spacing } from '../../../theme/tokens';
import { formatNumber } from '../../../utils/numberFormat';
import AppText from '../../ui/AppText';
import ListSection from '../../ui/ListSection';
import TableHeader from '../../ui/TableHeader';
import TableRow from '../../ui/TableRow';
import TotalRow from './TotalRow';

const CHARACTER_WIDTH = 8.6;

// The description is an element, because a table cell truncates text after three lines.
const DESCRIPTION_COLUMN = {
    title: 'Description',
    renderCell: ({ desc }) => <AppText style={styles.description}>{desc}</AppText>,
};

const NUMBER_COLUMNS = [
    { title: 'Qty', width: 64, renderCell: ({ qty }) => formatNumber(qty) },
    { title: 'Unit price', width: 120, renderCell: ({ unitPrice }) => formatAmount(unitPrice) },
    { title: 'Amount', width: 140, renderCell: (line) => formatAmount(calculateLineAmount(line)) },
].map((column) => ({ ...column, isNumeric: true }));

const COLUMNS = [DESCRIPTION_COLUMN, ...NUMBER_COLUMNS];

const fitsNumberColumns = (line) =>
    NUMBER_COLUMNS.every(
        ({ width, renderCell }) => renderCell(line).length * CHARACTER_WIDTH <= width,
    );

const StackedItemRow = ({ line }) => (
    <View style={styles.stackedRow}>
        <AppText>{line.desc}</AppText>
        <View style={styles.figures}>
            <AppText variant="secondary">
                {formatNumber(line.qty)} × {formatAmount(line.unitPrice)}
            </AppText>
            <AppText isNumeric>{formatAmount(calculateLineAmount(line))}</AppText>
        </View>
    </View>
);

const InvoiceItemsSection = ({ invoice }) => {
    const { isDetailNarrow } = useWindowSizeClass();
    const isTable = !isDetailNarrow && invoice.lines.every(fitsNumberColumns);

    return (
        <ListSection title="Items" footnote={invoice.note}>
            {isTable && <TableHeader columns={COLUMNS} />}
            {invoice.lines.map((line, index) =>
                isTable ? (
                    <TableRow key={index} columns={COLUMNS} row={line} />
                ) : (
                    <StackedItemRow key={index} line={line} />
                ),
            )}
            <TotalRow label={`Tax ${formatNumber(invoice.taxRate)}%`} amount={invoice.tax} />
            <TotalRow label="Total" amount={invoice.total} isStrong />
        </ListSection>
    );
};

const styles = StyleSheet.create({
    description: { flexShrink: 1 },
    stackedRow: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    figures: {
        alignItems: 'center',
        columnGap: spacing.md,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
    },
});

export default InvoiceItemsSection;
