// What differs between the screens for payments and for credit notes.
// `invoiceField` is the invoice's sum of them.
import { CREDIT_NOTE_KIND_LABELS } from '@firmstead/domain/accounting/creditNotes';

export const PAYMENT_TYPE = {
    resourceName: 'payments',
    invoiceField: 'paidAmount',
    title: 'Payments',
    icon: 'bank-transfer-in',
    emptyHint: 'Open an issued invoice to record a payment.',
    getLabel: ({ method }) => method ?? 'Payment',
    getStatus: ({ reversalDate }) => reversalDate && { label: 'Reversed', tone: 'warning' },
};

export const CREDIT_NOTE_TYPE = {
    resourceName: 'credit-notes',
    invoiceField: 'creditedAmount',
    title: 'Credit notes',
    icon: 'file-undo-outline',
    emptyHint: 'Open an unpaid invoice to credit it or write it off.',
    getLabel: ({ kind, number }) => `${CREDIT_NOTE_KIND_LABELS[kind]} ${number}`,
};
