// The items of the invoice form. Only the totals watch the numbers, so typing re-renders one field.
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { calculateInvoiceTotals } from '@firmstead/domain/accounting/invoices';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { spacing } from '../../../theme/tokens';
import ListSection from '../../ui/ListSection';
import TableHeader from '../../ui/TableHeader';
import TextLink from '../../ui/TextLink';
import { buildLineEditorColumns } from '../LineEditorLayout';
import InvoiceLineFields from './InvoiceLineFields';
import TotalRow from './TotalRow';

export const EMPTY_INVOICE_LINE = { desc: '', qty: 1, unitPrice: null };

const COLUMNS = buildLineEditorColumns('Description', 'Quantity', 'Unit price');

const getEnteredNumber = (value) => (Number.isFinite(value) ? value : 0);

const EnteredTotals = () => {
    const [lines, taxRate] = useWatch({ name: ['lines', 'taxRate'] });
    const { net, tax, total } = calculateInvoiceTotals({
        lines: lines.map((line) => ({
            qty: getEnteredNumber(line.qty),
            unitPrice: getEnteredNumber(line.unitPrice),
        })),
        taxRate: getEnteredNumber(taxRate),
    });
    return (
        <>
            <TotalRow label="Subtotal" amount={net} />
            <TotalRow label="Tax" amount={tax} />
            <TotalRow label="Total" amount={total} isStrong />
        </>
    );
};

const InvoiceLinesEditor = () => {
    const { isNarrow } = useWindowSizeClass();
    const { fields, append, remove } = useFieldArray({ name: 'lines' });

    return (
        <ListSection title="Items" footnote="Enter a negative price for a discount.">
            {!isNarrow && <TableHeader columns={COLUMNS} />}
            {fields.map(({ id }, index) => (
                <InvoiceLineFields key={id} index={index} onRemove={fields.length > 1 && remove} />
            ))}
            <View style={styles.addLink}>
                <TextLink
                    label="+ Add item"
                    variant="strong"
                    onPress={() => append(EMPTY_INVOICE_LINE)}
                />
            </View>
            <EnteredTotals />
        </ListSection>
    );
};

const styles = StyleSheet.create({
    addLink: { alignItems: 'flex-start', padding: spacing.lg },
});

export default InvoiceLinesEditor;
