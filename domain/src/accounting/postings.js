// Builds the journal entries that business events post. `systemAccountIds` is keyed by systemRole.
import { getLaterDate } from '../dates.js';
import { RuleViolationError } from '../errors.js';
import { CREDIT_NOTE_KIND_LABELS } from './creditNotes.js';

export const buildDebitLine = (accountId, amount) => ({ accountId, debit: amount, credit: 0 });

export const buildCreditLine = (accountId, amount) => ({ accountId, debit: 0, credit: amount });

/** A debit line, or a credit line when `netDebit` is negative. */
export const buildNetDebitLine = (accountId, netDebit) => ({
    accountId,
    debit: Math.max(netDebit, 0),
    credit: Math.max(-netDebit, 0),
});

const getIncomeAccountId = (invoice, systemAccountIds) =>
    invoice.incomeAccountId ?? systemAccountIds.income;

export const buildInvoiceEntry = (invoice, systemAccountIds) => ({
    date: invoice.issueDate,
    memo: `Invoice ${invoice.number} to ${invoice.customerName}`,
    sourceType: 'invoice',
    sourceId: invoice.id,
    invoiceId: invoice.id,
    lines: [
        buildDebitLine(systemAccountIds.receivables, invoice.total),
        buildCreditLine(getIncomeAccountId(invoice, systemAccountIds), invoice.net),
        buildCreditLine(systemAccountIds.tax_payable, invoice.tax),
    ],
});

export const buildPaymentEntry = (payment, systemAccountIds) => ({
    date: payment.date,
    memo: `Payment for ${payment.invoiceNumber}`,
    sourceType: 'payment',
    sourceId: payment.id,
    invoiceId: payment.invoiceId,
    lines: [
        buildDebitLine(payment.depositAccountId, payment.amount),
        buildCreditLine(systemAccountIds.receivables, payment.amount),
    ],
});

export const buildCreditNoteEntry = (creditNote, invoice, systemAccountIds) => {
    const { id, kind, number, date, amount, tax } = creditNote;
    const debitAccountId =
        kind === 'write_off'
            ? systemAccountIds.bad_debt
            : getIncomeAccountId(invoice, systemAccountIds);
    return {
        date,
        memo: `${CREDIT_NOTE_KIND_LABELS[kind]} ${number} for ${invoice.number}`,
        sourceType: 'credit_note',
        sourceId: id,
        invoiceId: invoice.id,
        lines: [
            buildDebitLine(debitAccountId, amount - tax),
            buildDebitLine(systemAccountIds.tax_payable, tax),
            buildCreditLine(systemAccountIds.receivables, amount),
        ],
    };
};

/** Without a `date`, the reversal is dated today, or with `entry` if that is in the future. */
export const buildReversalEntry = (entry, { date, today }) => {
    if (date && date < entry.date) {
        throw new RuleViolationError(
            'reversal_before_entry',
            `date ${date} precedes entry date ${entry.date}`,
            {
                date: 'A reversal can’t be dated before the original.',
            },
        );
    }
    return {
        date: date ?? getLaterDate(today, entry.date),
        memo: `Reversal of ${entry.number}`,
        sourceType: entry.sourceType,
        sourceId: entry.sourceId,
        invoiceId: entry.invoiceId,
        reversalOf: entry.id,
        lines: entry.lines.map((line) => ({ ...line, debit: line.credit, credit: line.debit })),
    };
};
