import { formatAmount } from '@firmstead/domain/money';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatListDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';
import { getInvoiceStatus } from '../accounting/statuses';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';

const InvoiceRow = ({ record: invoice, onPress }) => {
    const { today } = useSession();
    const { getRecordLink } = useRecordNavigation();
    const dateTexts = [
        invoice.number && `Issued ${formatListDate(invoice.issueDate, today)}`,
        (!invoice.number || invoice.balance > 0) && `Due ${formatListDate(invoice.dueDate, today)}`,
    ];
    return (
        <ListRow
            icon="file-document-outline"
            title={invoice.number ?? 'Draft invoice'}
            subtitle={joinDetails(dateTexts)}
            value={formatAmount(invoice.total)}
            status={getInvoiceStatus(invoice, today)}
            badge={<SyncBadge record={invoice} />}
            onPress={onPress ?? getRecordLink('invoices', invoice.id)}
        />
    );
};

export default InvoiceRow;
