// StatusIndicator's props for invoices and journal entries.
import { isInvoiceOverdue } from '@firmstead/domain/accounting/invoices';

const INVOICE_STATUSES = {
    draft: { label: 'Draft', tone: 'neutral' },
    issued: { label: 'Issued', tone: 'info' },
    partial: { label: 'Partial', tone: 'warning' },
    paid: { label: 'Paid', tone: 'success' },
    void: { label: 'Void', tone: 'neutral' },
};

const ENTRY_STATUSES = {
    draft: { label: 'Draft', tone: 'neutral' },
    posted: { label: 'Posted', tone: 'success' },
    reversed: { label: 'Reversed', tone: 'warning' },
};

export const getInvoiceStatus = (invoice, today) =>
    isInvoiceOverdue(invoice, today)
        ? { label: 'Overdue', tone: 'danger' }
        : INVOICE_STATUSES[invoice.status];

export const getEntryStatus = (entry) => ENTRY_STATUSES[entry.status];
