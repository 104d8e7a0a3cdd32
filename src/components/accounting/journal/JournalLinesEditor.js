// The lines of the journal form. Only the totals watch the amounts, so typing re-renders one field.
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { calculateEntryTotals } from '@firmstead/domain/accounting/journal';
import { formatAmount } from '@firmstead/domain/money';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { spacing } from '../../../theme/tokens';
import AppText from '../../ui/AppText';
import ListSection from '../../ui/ListSection';
import TableHeader from '../../ui/TableHeader';
import TextLink from '../../ui/TextLink';
import LineEditorLayout, { buildLineEditorColumns } from '../LineEditorLayout';
import JournalLineFields from './JournalLineFields';
import { useEnteredJournalLines } from './useEnteredJournalLines';

export const EMPTY_JOURNAL_LINE = { accountId: null, debit: null, credit: null };

const COLUMNS = buildLineEditorColumns('Account', 'Debit', 'Credit');

const ColumnTotal = ({ totalName }) => {
    const totals = calculateEntryTotals(useEnteredJournalLines());
    return (
        <AppText
            variant="strong"
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.total}
        >
            {formatAmount(totals[totalName])}
        </AppText>
    );
};

const JournalLinesEditor = () => {
    const { isNarrow } = useWindowSizeClass();
    const { fields, append, remove } = useFieldArray({ name: 'lines' });

    return (
        <ListSection title="Lines">
            {!isNarrow && <TableHeader columns={COLUMNS} />}
            {fields.map(({ id }, index) => (
                <JournalLineFields key={id} index={index} onRemove={fields.length > 2 && remove} />
            ))}
            <LineEditorLayout
                mainField={
                    <View style={styles.addLink}>
                        <TextLink
                            label="+ Add line"
                            variant="strong"
                            onPress={() => append(EMPTY_JOURNAL_LINE, { shouldFocus: false })}
                        />
                    </View>
                }
                firstNumberField={<ColumnTotal totalName="totalDebit" />}
                secondNumberField={<ColumnTotal totalName="totalCredit" />}
            />
        </ListSection>
    );
};

const styles = StyleSheet.create({
    addLink: { alignItems: 'flex-start', paddingVertical: spacing.sm },
    total: { paddingRight: spacing.md, paddingVertical: spacing.sm, textAlign: 'right' },
});

export default JournalLinesEditor;
