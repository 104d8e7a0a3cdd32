import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import { allowBlank, dateSchema, idSchema, nameSchema, positiveAmountSchema } from '../fields.js';
import { filterById, filterByMaximum, filterByMinimum } from '../filters.js';
import { formatAmount } from '../money.js';

export const assertPaymentAllowed = (invoice, { amount, date }) => {
    if (invoice.status === 'draft' || invoice.status === 'void') {
        throw new RuleViolationError(
            'invoice_not_issued',
            `invoice status is ${invoice.status}, expected issued or partial`,
            {
                invoiceId: 'Only an issued invoice can be paid.',
            },
        );
    }
    if (amount > invoice.balance) {
        throw new RuleViolationError(
            'payment_exceeds_balance',
            `amount ${amount} exceeds invoice balance ${invoice.balance}`,
            {
                amount:
                    invoice.balance === 0
                        ? 'This invoice is already paid in full.'
                        : `That’s more than the ${formatAmount(invoice.balance)} still owed.`,
            },
        );
    }
    if (date < invoice.issueDate) {
        throw new RuleViolationError(
            'date_before_invoice',
            `date ${date} precedes issueDate ${invoice.issueDate}`,
            {
                date: 'That’s before the invoice was issued.',
            },
        );
    }
};

export const paymentResource = defineResource({
    name: 'payments',
    label: 'Payment',
    fields: {
        invoiceId: idSchema,
        amount: positiveAmountSchema,
        date: dateSchema.optional(),
        method: allowBlank(nameSchema),
        depositAccountId: idSchema.nullish(),
    },
    filters: {
        invoiceId: filterById('invoiceId'),
        customerId: filterById('customerId'),
        from: filterByMinimum('date'),
        to: filterByMaximum('date'),
    },
    searchFields: ['method'],
    sortFields: { date: 'date' },
    defaultSort: '-date',
    getTitle: (payment) => `Payment of ${formatAmount(payment.amount)}`,
});
