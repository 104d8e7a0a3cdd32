// The entries that issuing and voiding an invoice posted.
import { useRecordList } from '../../../hooks/useRecordList';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import ListRow from '../../ui/ListRow';
import ListSection from '../../ui/ListSection';

const InvoiceEntriesSection = ({ invoice }) => {
    const { records: entries } = useRecordList('journal', { sourceId: invoice.id, sort: 'date' });
    const { getRecordLink } = useRecordNavigation();

    return (
        entries.length > 0 && (
            <ListSection title="Journal">
                {entries.map((entry) => (
                    <ListRow
                        key={entry.id}
                        icon="book-open-outline"
                        title={entry.number}
                        subtitle={`Posted when this invoice was ${entry.reversalOf ? 'voided' : 'issued'}`}
                        onPress={getRecordLink('journal', entry.id)}
                    />
                ))}
            </ListSection>
        )
    );
};

export default InvoiceEntriesSection;
