import { formatAmount } from '@firmstead/domain/money';
import { useOpenDialog } from '../../context/DialogContext';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateFormat';
import RecordDetailLayout from '../records/RecordDetailLayout';
import AppText from '../ui/AppText';
import MetricPanel from '../ui/MetricPanel';
import TextLink from '../ui/TextLink';
import InvoiceEntriesSection from './InvoiceEntriesSection';
import InvoiceFooter from './InvoiceFooter';
import InvoiceItemsSection from './InvoiceItemsSection';
import InvoicePaymentsSection from './InvoicePaymentsSection';
import ReversalDialog from './ReversalDialog';
import { getInvoiceStatus } from './statuses';

const InvoiceDetailPane = ({ record: invoice, loadState, onClose }) => {
    const { organization, today } = useSession();
    const { getRecordLink, openRecordForm } = useRecordNavigation();
    const openDialog = useOpenDialog();
    const canEdit = usePermission('invoices.update');
    const canPost = usePermission('invoices.post');
    const canReadJournal = usePermission('journal.read');
    const deleteItem = useDeleteMenuItem('invoices', invoice, onClose);
    const isDraft = invoice.status === 'draft';

    const voidItem = {
        label: 'Void invoice',
        icon: 'cancel',
        isDestructive: true,
        disabledReason: invoice.balance !== invoice.total && 'It has payments or credits',
        onPress: () =>
            openDialog(ReversalDialog, {
                title: `Void ${invoice.number}?`,
                message: `${invoice.customerName} will no longer owe it. It keeps its number, and its entry is reversed.`,
                submitLabel: 'Void invoice',
                originalDate: invoice.issueDate,
                command: {
                    url: `/invoices/${invoice.id}/void`,
                    resourceName: 'invoices',
                    confirmation: 'Invoice voided',
                },
            }),
    };

    const subtitle = (
        <>
            <TextLink
                label={invoice.customerName}
                onPress={getRecordLink('customers', invoice.customerId)}
            />
            {!isDraft && (
                <AppText variant="secondary">· issued {formatDate(invoice.issueDate)}</AppText>
            )}
            <AppText variant="secondary">· due {formatDate(invoice.dueDate)}</AppText>
        </>
    );
    const metrics = [
        { label: `Total, ${organization.currency}`, value: formatAmount(invoice.total) },
        !isDraft && { label: 'Paid', value: formatAmount(invoice.paidAmount) },
        !isDraft && { label: 'Balance', value: formatAmount(invoice.balance) },
    ];

    return (
        <RecordDetailLayout
            resourceName="invoices"
            record={invoice}
            loadState={loadState}
            title={invoice.number ?? 'Draft invoice'}
            subtitle={subtitle}
            status={getInvoiceStatus(invoice, today)}
            onEdit={isDraft && canEdit && (() => openRecordForm('invoices', { record: invoice }))}
            menuItems={isDraft ? [deleteItem] : [canPost && invoice.status !== 'void' && voidItem]}
            footer={<InvoiceFooter invoice={invoice} />}
        >
            <MetricPanel metrics={metrics.filter(Boolean)} />
            <InvoiceItemsSection invoice={invoice} />
            {!isDraft && <InvoicePaymentsSection invoice={invoice} />}
            {!isDraft && canReadJournal && <InvoiceEntriesSection invoice={invoice} />}
        </RecordDetailLayout>
    );
};

export default InvoiceDetailPane;
