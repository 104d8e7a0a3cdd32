import Big from 'big.js';
import * as z from 'zod';

import { addCalendarDays } from '../dates.js';
import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    allowBlank,
    amountSchema,
    buildDecimalSchema,
    dateSchema,
    idSchema,
    textSchema,
} from '../fields.js';
import { filterByEnum, filterById, filterByMaximum, filterByMinimum } from '../filters.js';
import { MAX_AMOUNT, MAX_LINE_COUNT, MAX_QUANTITY } from '../limits.js';
import { formatAmount, roundToMinorUnits } from '../money.js';

const DEFAULT_PAYMENT_TERM_DAYS = 30;
export const UNPAID_INVOICE_STATUSES = ['issued', 'partial'];

export const getDefaultDueDate = (issueDate) =>
    addCalendarDays(issueDate, DEFAULT_PAYMENT_TERM_DAYS);

const multiplyLine = (line) => new Big(line.qty).times(line.unitPrice);

/** For display only: totals add the unrounded products. */
export const calculateLineAmount = (line) => roundToMinorUnits(multiplyLine(line));

/** Rounds once, on the total. `net` is the rounded subtotal, and `tax` is the remainder. */
export const calculateInvoiceTotals = ({ lines, taxRate }) => {
    const subtotal = lines.reduce((sum, line) => sum.plus(multiplyLine(line)), new Big(0));
    const total = roundToMinorUnits(subtotal.times(new Big(taxRate).div(100).plus(1)));
    const net = roundToMinorUnits(subtotal);
    return { net, tax: total - net, total };
};

/** Returns the status of an issued invoice from what has been paid and credited. */
export const getSettlementStatus = ({ total, paidAmount, creditedAmount }) => {
    if (paidAmount + creditedAmount === total) {
        return 'paid';
    }
    return paidAmount > 0 ? 'partial' : 'issued';
};

export const isInvoiceOverdue = (invoice, today) =>
    UNPAID_INVOICE_STATUSES.includes(invoice.status) && invoice.dueDate < today;

/** The fields that keep both parties on an invoice as they were at issue. */
export const buildInvoiceParties = (organization, customer) => ({
    sellerName: organization.name,
    sellerAddress: organization.address,
    sellerTaxNumber: organization.taxNumber,
    buyerName: customer.name,
    buyerAddress: customer.address,
    buyerTaxNumber: customer.taxNumber,
});

export const assertInvoiceIsDraft = (invoice) => {
    if (invoice.status !== 'draft') {
        throw new RuleViolationError(
            'invoice_not_draft',
            `invoice status is ${invoice.status}, expected draft`,
            {
                status: 'This invoice has been issued, so it can’t be changed.',
            },
        );
    }
};

export const assertValidDraftInvoice = (invoice) => {
    if (Math.abs(invoice.total) > MAX_AMOUNT) {
        throw new RuleViolationError(
            'total_too_large',
            `total ${invoice.total} exceeds ${MAX_AMOUNT}`,
            {
                lines: 'The total is too large.',
            },
        );
    }
    if (invoice.issueDate && invoice.dueDate < invoice.issueDate) {
        throw new RuleViolationError(
            'due_before_issue',
            `dueDate ${invoice.dueDate} precedes issueDate ${invoice.issueDate}`,
            {
                dueDate: 'The due date can’t be before the issue date.',
            },
        );
    }
};

export const assertInvoiceIssuable = (invoice) => {
    assertInvoiceIsDraft(invoice);
    if (invoice.total <= 0) {
        throw new RuleViolationError(
            'total_not_positive',
            `total ${invoice.total} must be positive`,
            {
                lines: 'The total must be above zero to issue.',
            },
        );
    }
};

export const assertInvoiceVoidable = (invoice) => {
    if (invoice.paidAmount > 0 || invoice.creditedAmount > 0) {
        throw new RuleViolationError(
            'invoice_has_settlements',
            `paidAmount ${invoice.paidAmount} and creditedAmount ${invoice.creditedAmount} must be 0`,
            { status: 'An invoice with payments or credits can’t be voided.' },
        );
    }
    if (invoice.status !== 'issued') {
        throw new RuleViolationError(
            'invoice_not_issued',
            `invoice status is ${invoice.status}, expected issued`,
            {
                status: 'Only an issued invoice can be voided.',
            },
        );
    }
};

const invoiceLineSchema = z.strictObject({
    desc: textSchema,
    qty: buildDecimalSchema(4)
        .min(-MAX_QUANTITY, 'That’s too large.')
        .max(MAX_QUANTITY, 'That’s too large.'),
    unitPrice: amountSchema,
});

export const invoiceResource = defineResource({
    name: 'invoices',
    label: 'Invoice',
    fields: {
        customerId: idSchema,
        lines: z
            .array(invoiceLineSchema, 'Add an item.')
            .min(1, 'Add an item.')
            .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} items.`),
        taxRate: buildDecimalSchema(3).min(0, 'Enter 0 to 100.').max(100, 'Enter 0 to 100.'),
        issueDate: dateSchema.nullish(),
        dueDate: dateSchema.optional(),
        dealId: idSchema.nullish(),
        incomeAccountId: idSchema.nullish(),
        note: allowBlank(textSchema),
    },
    defaults: { taxRate: 0, status: 'draft', paidAmount: 0, creditedAmount: 0, balance: 0 },
    readOnlyFields: ['status', 'number', 'total', 'balance'],
    filters: {
        status: filterByEnum('status', ['draft', 'issued', 'partial', 'paid', 'void']),
        customerId: filterById('customerId'),
        dealId: filterById('dealId'),
        from: filterByMinimum('issueDate'),
        to: filterByMaximum('issueDate'),
        dueTo: filterByMaximum('dueDate'),
    },
    searchFields: ['number', 'customerName'],
    sortFields: { dueDate: 'date', total: 'number' },
    getTitle: ({ number, customerName }) =>
        number ?? (customerName ? `Draft for ${customerName}` : 'Draft'),
    getDescription: ({ customerName, balance }) => `${customerName} owes ${formatAmount(balance)}`,
    deriveFields: (invoice, { findRecord, today }) => ({
        dueDate: invoice.dueDate ?? getDefaultDueDate(invoice.issueDate ?? today),
        ...calculateInvoiceTotals(invoice),
        customerName: findRecord('customers', invoice.customerId)?.name,
    }),
});
