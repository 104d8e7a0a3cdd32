import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import { allowBlank, idSchema, nameSchema } from '../fields.js';
import { formatAmount } from '../money.js';
import { SETTLEMENT_FIELDS, SETTLEMENT_FILTERS } from './settlements.js';

export const assertPaymentReversible = (payment) => {
    if (payment.reversalDate) {
        throw new RuleViolationError(
            'payment_already_reversed',
            `payment ${payment.id} has reversalDate ${payment.reversalDate}`,
            { id: 'This payment has already been reversed.' },
        );
    }
};

export const paymentResource = defineResource({
    name: 'payments',
    label: 'Payment',
    fields: {
        ...SETTLEMENT_FIELDS,
        method: allowBlank(nameSchema),
        depositAccountId: idSchema.nullish(),
    },
    filters: SETTLEMENT_FILTERS,
    searchFields: ['method', 'customerName'],
    sortFields: { date: 'date' },
    defaultSort: '-date',
    getTitle: (payment) => `Payment of ${formatAmount(payment.amount)}`,
});
