import { formatAmount } from '@firmstead/domain/money';
import { usePermission } from '../../../hooks/usePermission';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useSession } from '../../../hooks/useSession';
import { formatDate } from '../../../utils/dateDisplay';
import { joinDetails } from '../../../utils/textFormat';
import RecordDetailLayout from '../../records/RecordDetailLayout';
import AppText from '../../ui/AppText';
import MetricPanel from '../../ui/MetricPanel';
import TextLink from '../../ui/TextLink';
import { CREDIT_NOTE_TYPE, PAYMENT_TYPE } from '../settlements/settlementTypes';
import { getInvoiceStatus } from '../statuses';
import InvoiceEntriesSection from './InvoiceEntriesSection';
import InvoiceFooter from './InvoiceFooter';
import InvoiceItemsSection from './InvoiceItemsSection';
import InvoiceSettlementsSection from './InvoiceSettlementsSection';
import { useInvoiceMenuItems } from './useInvoiceMenuItems';

const describeDates = ({ status, issueDate, dueDate }) =>
    joinDetails([
        issueDate && `${status === 'draft' ? 'dated' : 'issued'} ${formatDate(issueDate)}`,
        `due ${formatDate(dueDate)}`,
    ]);

const InvoiceDetailPane = ({ record: invoice, loadState, onClose }) => {
    const { organization, today } = useSession();
    const { getRecordLink, openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('invoices.update');
    const canReadJournal = usePermission('journal.read');
    const menuItems = useInvoiceMenuItems(invoice, onClose);
    const isDraft = invoice.status === 'draft';

    const subtitle = (
        <>
            <TextLink
                label={invoice.customerName}
                hasSeparator
                onPress={getRecordLink('customers', invoice.customerId)}
            />

            <AppText variant="secondary">{describeDates(invoice)}</AppText>
        </>
    );
    const metrics = [
        { label: `Total, ${organization.currency}`, value: formatAmount(invoice.total) },
        !isDraft && { label: 'Paid', value: formatAmount(invoice.paidAmount) },
        invoice.creditedAmount > 0 && {
            label: 'Credited',
            value: formatAmount(invoice.creditedAmount),
        },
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
            menuItems={menuItems}
            footer={<InvoiceFooter invoice={invoice} />}
        >
            <MetricPanel metrics={metrics.filter(Boolean)} />
            <InvoiceItemsSection invoice={invoice} />
            {!isDraft && (
                <>
                    <InvoiceSettlementsSection invoice={invoice} settlementType={PAYMENT_TYPE} />
                    <InvoiceSettlementsSection
                        invoice={invoice}
                        settlementType={CREDIT_NOTE_TYPE}
                    />
                </>
            )}
            {!isDraft && canReadJournal && <InvoiceEntriesSection invoice={invoice} />}
        </RecordDetailLayout>
    );
};

export default InvoiceDetailPane;
