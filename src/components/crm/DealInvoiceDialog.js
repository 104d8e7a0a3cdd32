// Offers a draft invoice for a won deal, below the invoices that the deal already has.
import { getDefaultDueDate } from '@firmstead/domain/accounting/invoices';
import { buildDealInvoice } from '@firmstead/domain/crm/deals';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import RecordFormDialog from '../records/RecordFormDialog';
import AmountInputField from '../ui/AmountInputField';
import DateInputField from '../ui/DateInputField';
import FieldRow from '../ui/FieldRow';
import NumberInputField from '../ui/NumberInputField';
import TextInputField from '../ui/TextInputField';
import { hasAnyInvoice } from './dealDisplay';
import DealInvoicesSection from './DealInvoicesSection';

const DealInvoiceDialog = ({ deal, onClose }) => {
    const { organization, today } = useSession();
    const { getRecordLink } = useRecordNavigation();
    const canIssue = usePermission('invoices.post');
    const invoices = useCompleteRecordList('invoices', { dealId: deal.id });
    const nextStep = canIssue
        ? 'You can issue the draft next.'
        : 'An accountant will find the draft and issue it.';

    const openInvoice = (invoice) => getRecordLink('invoices', invoice.id)();
    const closeAndOpenInvoice = (invoice) => {
        onClose();
        openInvoice(invoice);
    };

    return (
        <RecordFormDialog
            resourceName="invoices"
            title={
                hasAnyInvoice(deal, invoices.records)
                    ? 'Create another invoice?'
                    : 'Create an invoice?'
            }
            message={`“${deal.title}” for ${deal.customerName} is won. ${nextStep}`}
            cancelLabel="Not now"
            submitLabel="Save draft"
            confirmation="Draft invoice saved"
            emptyValues={{ ...buildDealInvoice(deal), dueDate: getDefaultDueDate(today) }}
            onSaved={canIssue ? openInvoice : undefined}
            onClose={onClose}
        >
            <DealInvoicesSection
                title="Already invoiced"
                deal={deal}
                list={invoices}
                onOpen={closeAndOpenInvoice}
            />
            <TextInputField name="lines.0.desc" label="Description" />
            <FieldRow>
                <AmountInputField
                    name="lines.0.unitPrice"
                    label={`Amount, ${organization.currency}`}
                    hint="Before tax."
                />
                <NumberInputField name="taxRate" label="Tax rate, %" />
            </FieldRow>
            <DateInputField name="dueDate" label="Due date" />
        </RecordFormDialog>
    );
};

export default DealInvoiceDialog;
