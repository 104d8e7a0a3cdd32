import { formatAmount } from '@firmstead/domain/money';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { formatDate } from '../../utils/dateFormat';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';

const InvoicePaymentsSection = ({ invoice }) => {
    const { records: payments, ...loadState } = useCompleteRecordList('payments', {
        invoiceId: invoice.id,
        sort: 'date',
    });
    const { getRecordLink } = useRecordNavigation();

    return (
        <LoadBoundary loadState={loadState}>
            {payments.length > 0 && (
                <ListSection title="Payments">
                    {payments.map((payment) => (
                        <ListRow
                            key={payment.id}
                            icon="bank-transfer-in"
                            title={payment.method ?? 'Payment'}
                            subtitle={`${formatDate(payment.date)} · entry ${payment.entryNumber}`}
                            value={formatAmount(payment.amount)}
                            onPress={getRecordLink('journal', payment.entryId)}
                        />
                    ))}
                </ListSection>
            )}
        </LoadBoundary>
    );
};

export default InvoicePaymentsSection;
