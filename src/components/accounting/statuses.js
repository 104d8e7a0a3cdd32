// StatusIndicator's props for invoices, journal entries and obligations.
import { isInvoiceOverdue } from '@firmstead/domain/accounting/invoices';
import {
    deriveObligationStatus,
    isObligationDueSoon,
} from '@firmstead/domain/accounting/obligations';
import { countDaysBetween } from '@firmstead/domain/dates';
import { formatCount } from '@firmstead/domain/text';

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

const OBLIGATION_STATUSES = {
    open: { label: 'Open', tone: 'info' },
    overdue: { label: 'Overdue', tone: 'danger', isHighlighted: true },
    filed: { label: 'Filed', tone: 'success' },
};

export const getInvoiceStatus = (invoice, today) =>
    isInvoiceOverdue(invoice, today)
        ? { label: 'Overdue', tone: 'danger' }
        : INVOICE_STATUSES[invoice.status];

export const getEntryStatus = (entry) => ENTRY_STATUSES[entry.status];

/** Adds `isHighlighted` when the obligation is overdue or due soon. */
export const getObligationStatus = (obligation, today) => {
    if (!isObligationDueSoon(obligation, today)) {
        return OBLIGATION_STATUSES[deriveObligationStatus(obligation, today)];
    }
    const dayCount = countDaysBetween(today, obligation.dueDate);
    const label = dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`;
    return { label, tone: 'warning', isHighlighted: true };
};
