// What differs between the screens for payments and for credit notes.
// `invoiceField` is the invoice's sum of them.
import { CREDIT_NOTE_KIND_LABELS } from '@firmstead/domain/accounting/creditNotes';

export const PAYMENT_TYPE = {
    resourceName: 'payments',
    invoiceField: 'paidAmount',
    title: 'Payments',
    icon: 'bank-transfer-in',
    addLabel: 'Record payment',
    emptyHint: 'Record what customers pay on their invoices.',
    getLabel: ({ method }) => method ?? 'Payment',
    getStatus: ({ reversalDate }) => reversalDate && { label: 'Reversed', tone: 'warning' },
};

export const CREDIT_NOTE_TYPE = {
    resourceName: 'credit-notes',
    invoiceField: 'creditedAmount',
    title: 'Credit notes',
    icon: 'file-undo-outline',
    addLabel: 'Add credit note',
    emptyHint: 'Reduce what a customer owes on an invoice.',
    getLabel: ({ kind, number }) => `${CREDIT_NOTE_KIND_LABELS[kind]} ${number}`,
};
