// The rules that payments, credit notes and write-offs share.
import { RuleViolationError } from '../errors.js';
import { dateSchema, idSchema, positiveAmountSchema } from '../fields.js';
import { filterById, filterByMaximum, filterByMinimum } from '../filters.js';
import { formatAmount } from '../money.js';

export const SETTLEMENT_FIELDS = {
    invoiceId: idSchema,
    amount: positiveAmountSchema,
    date: dateSchema.optional(),
};

export const SETTLEMENT_FILTERS = {
    invoiceId: filterById('invoiceId'),
    customerId: filterById('customerId'),
    from: filterByMinimum('date'),
    to: filterByMaximum('date'),
};

/** `settlementType` is 'payment' or 'credit', and prefixes the error code for an excess amount. */
export const assertSettlementAllowed = (invoice, { amount, date }, settlementType) => {
    if (invoice.status === 'draft' || invoice.status === 'void') {
        throw new RuleViolationError(
            'invoice_not_issued',
            `invoice status is ${invoice.status}, expected issued or partial`,
            { invoiceId: 'Only an issued invoice can be paid or credited.' },
        );
    }
    if (amount > invoice.balance) {
        throw new RuleViolationError(
            `${settlementType}_exceeds_balance`,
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
            { date: 'That’s before the invoice was issued.' },
        );
    }
};
