// Asks which unpaid invoice a new payment or credit note is for, and then opens its `FormDialog`.
import { UNPAID_INVOICE_STATUSES } from '@firmstead/domain/accounting/invoices';
import { useOpenDialog } from '../../../context/DialogContext';
import { useStoredRecords } from '../../../hooks/useRecordList';
import RecordSelectDialog from '../../records/RecordSelectDialog';
import CreditNoteFormDialog from './CreditNoteFormDialog';
import PaymentFormDialog from './PaymentFormDialog';

const UNPAID_INVOICES = { status: UNPAID_INVOICE_STATUSES };

const SettlementInvoiceDialog = ({ FormDialog, onClose }) => {
    const invoices = useStoredRecords('invoices', UNPAID_INVOICES);
    const openDialog = useOpenDialog();
    const openForm = (invoiceId) =>
        openDialog(FormDialog, { invoice: invoices.find(({ id }) => id === invoiceId) });

    return (
        <RecordSelectDialog
            title="Which unpaid invoice is it for?"
            resourceName="invoices"
            query={UNPAID_INVOICES}
            onSelect={openForm}
            onClose={onClose}
        />
    );
};

export const NewPaymentDialog = ({ onClose }) => (
    <SettlementInvoiceDialog FormDialog={PaymentFormDialog} onClose={onClose} />
);

export const NewCreditNoteDialog = ({ onClose }) => (
    <SettlementInvoiceDialog FormDialog={CreditNoteFormDialog} onClose={onClose} />
);
