// An unpaid invoice arrives as one untaxed line for the amount still owed, against opening equity.
import {
    assertValidDraftInvoice,
    buildInvoiceParties,
    calculateInvoiceTotals,
    getDefaultDueDate,
} from '../accounting/invoices.js';
import { assertEntryPostable } from '../accounting/journal.js';
import { groupByKey, pickFields, sumField } from '../objects.js';
import { quoteCell } from './importReport.js';
import { buildOpeningEntry } from './openingBalances.js';
import { buildMatchKey, createLookup } from './recordMatching.js';

const PREVIEW_FIELDS = ['number', 'buyerName', 'issueDate', 'dueDate', 'total'];
const CLOSED_STATUS_PATTERN = /^(paid|void(ed)?|draft|cancell?ed|deleted)$/i;

// The numbers that issuing generates: at least 5 digits, padded with zeros only up to 5.
const OWN_NUMBER_PATTERN = /^INV-(\d{5}|[1-9]\d{5,})$/;
// Leaves the counter room below Number.MAX_SAFE_INTEGER.
const MAX_SEQUENCE_NUMBER = 1e15;

const getSequenceNumber = (number) => Number(number.match(OWN_NUMBER_PATTERN)?.[1] ?? 0);

const getOwedAmount = ({ balance, total, paidAmount = 0 }) => balance ?? total - paidAmount;

const omitSettledRows = (rows, report) => {
    const isSettled = (row) => getOwedAmount(row) === 0 || CLOSED_STATUS_PATTERN.test(row.status);
    for (const { rowNumber, number } of rows.filter(isSettled)) {
        report.addWarning(
            rowNumber,
            null,
            `Nothing is owed on ${quoteCell(number)}, so it’s left out.`,
        );
    }
    return rows.filter((row) => !isSettled(row));
};

const validateNumbers = (rows, storedNumbers, report) => {
    const takenNumbers = new Set(storedNumbers);
    for (const [firstRow, ...repeatedRows] of groupByKey(rows, ({ number }) => number).values()) {
        const { rowNumber, number } = firstRow;
        if (takenNumbers.has(number)) {
            report.addError(
                rowNumber,
                'number',
                `You already have an invoice ${quoteCell(number)}. Remove this row, or change its number.`,
            );
        } else if (getSequenceNumber(number) > MAX_SEQUENCE_NUMBER) {
            report.addError(rowNumber, 'number', `${quoteCell(number)}: Use at most 15 digits.`);
        }
        for (const row of repeatedRows) {
            report.addError(
                row.rowNumber,
                'number',
                `Row ${rowNumber} has the same number. Keep one row for each invoice.`,
            );
        }
    }
};

const planNewCustomers = ({ rows, state, report, createId }) => {
    const findStoredCustomers = createLookup(state.customers, 'name');
    const unknownRows = rows.filter(({ customer }) => findStoredCustomers(customer).length === 0);
    const groups = groupByKey(unknownRows, ({ customer }) => buildMatchKey(customer));
    return [...groups.values()].map(([{ rowNumber, customer }]) => {
        report.addWarning(
            rowNumber,
            'customer',
            `${quoteCell(customer)} is added as a new customer.`,
        );
        return { id: createId(), name: customer };
    });
};

const findRowCustomer = (row, findCustomers, report) => {
    const matches = findCustomers(row.customer);
    if (matches.length > 1) {
        const message = `Several customers are called ${quoteCell(row.customer)}. Rename one of them first.`;
        report.addError(row.rowNumber, 'customer', message);
    }
    return matches[0];
};

const buildInvoice = (row, customer, { organization, today }) => {
    const issueDate = row.issueDate ?? (row.dueDate < today ? row.dueDate : today);
    const lines = [
        {
            desc: row.description ?? 'Balance brought forward',
            qty: 1,
            unitPrice: getOwedAmount(row),
        },
    ];
    return {
        customerId: customer.id,
        number: row.number,
        status: 'issued',
        issueDate,
        dueDate: row.dueDate ?? getDefaultDueDate(issueDate),
        taxRate: 0,
        lines,
        ...calculateInvoiceTotals({ lines, taxRate: 0 }),
        ...buildInvoiceParties(organization, customer),
    };
};

const buildEntry = ({ id, number, issueDate, buyerName, total }, systemAccountIds) =>
    buildOpeningEntry(
        {
            date: issueDate,
            memo: `Imported invoice ${number} to ${buyerName}`,
            sourceId: id,
            invoiceId: id,
        },
        [{ accountId: systemAccountIds.receivables, netDebit: total }],
        systemAccountIds,
    );

export const planInvoices = ({ rows: allRows, state, report, createId }) => {
    const rows = omitSettledRows(allRows, report);
    validateNumbers(rows, state.takenNumbers, report);
    const customers = planNewCustomers({ rows, state, report, createId });
    const findCustomers = createLookup([...state.customers, ...customers], 'name');

    const invoices = rows.map((row) => ({
        id: createId(),
        ...buildInvoice(row, findRowCustomer(row, findCustomers, report), state),
    }));
    const entries = invoices.map((invoice) => buildEntry(invoice, state.systemAccountIds));
    rows.forEach(({ rowNumber, balance }, index) => {
        if (invoices[index].total < 0) {
            const message =
                'The amount owed is negative. Take a credit off the invoice that it belongs to.';
            report.addError(rowNumber, balance ? 'balance' : 'total', message);
        }
        report.checkRule(rowNumber, () => assertValidDraftInvoice(invoices[index]));
        report.checkRule(
            rowNumber,
            () => assertEntryPostable(entries[index], state.organization.lockDate),
            'issueDate',
        );
    });

    return {
        recordCount: invoices.length,
        totalAmount: sumField(invoices, 'total'),
        previewRows: invoices.map((invoice) => pickFields(invoice, PREVIEW_FIELDS)),
        lookupKeys: rows.map(({ number }) => number),
        changes: {
            customers,
            invoices,
            entries,
            maxSequenceNumber: rows.reduce(
                (maximum, { number }) => Math.max(maximum, getSequenceNumber(number)),
                0,
            ),
        },
    };
};
