// The records that a payment or a credit note refers to.
import { usePermission } from '../../../hooks/usePermission';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import RecordLinkRow from '../../records/RecordLinkRow';
import ListRow from '../../ui/ListRow';
import ListSection from '../../ui/ListSection';

const SettlementLinksSection = ({ settlement }) => {
    const { getRecordLink } = useRecordNavigation();
    const canReadLedger = usePermission('journal.read');
    return (
        <ListSection title="Related">
            <ListRow
                icon="domain"
                title={settlement.customerName}
                subtitle="Customer"
                onPress={getRecordLink('customers', settlement.customerId)}
            />
            <ListRow
                icon="file-document-outline"
                title={settlement.invoiceNumber}
                subtitle="Invoice"
                onPress={getRecordLink('invoices', settlement.invoiceId)}
            />
            {canReadLedger && (
                <ListRow
                    icon="book-open-outline"
                    title={settlement.entryNumber}
                    subtitle="Journal entry"
                    onPress={getRecordLink('journal', settlement.entryId)}
                />
            )}
            {canReadLedger && settlement.depositAccountId && (
                <RecordLinkRow
                    resourceName="accounts"
                    id={settlement.depositAccountId}
                    icon="bank-outline"
                    subtitle="Paid into"
                />
            )}
        </ListSection>
    );
};

export default SettlementLinksSection;
