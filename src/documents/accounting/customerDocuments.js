// The HTML of the documents that a firm sends to a customer: invoice, credit note and statement.
import { AGEING_BUCKETS } from '@firmstead/domain/accounting/ageing';
import { calculateLineAmount } from '@firmstead/domain/accounting/invoices';
import { createAmountCell } from '@firmstead/domain/csv';
import { formatAmount } from '@firmstead/domain/money';
import { formatDate } from '../../utils/dateDisplay';
import { formatNumber } from '../../utils/numberFormat';
import { html } from '../html';
import { renderPage, renderPartyDetails } from '../pageLayout';
import { renderTable } from '../tableDocument';
import { describePeriod } from './periodFormat';
import { buildAmountColumn } from './reportLines';
import {
    buildRunningBalanceTable,
    convertStatementRowToMovement,
    STATEMENT_SIDE_TITLES,
} from './runningBalanceTable';

const INVOICE_TITLES = { draft: 'Draft invoice', void: 'Void invoice' };

const DESCRIPTION_COLUMN = { title: 'Description' };

const renderPair = (label, value, className) =>
    html`<div class="pair ${className}">
        <span>${label}</span><span class="numeric">${value}</span>
    </div>`;

const renderAmount = (label, amount, className) =>
    renderPair(label, formatAmount(amount), className);

const renderTaxAmounts = ({ net, tax, taxRate }) => [
    renderAmount('Subtotal', net),
    renderAmount(`Tax ${formatNumber(taxRate)}%`, tax),
];

const renderCustomerPage = ({ recipientLabel, recipient, facts, table, note, totals, ...page }) =>
    renderPage({
        ...page,
        body: html`
            <section class="columns">
                <div>
                    <p class="secondary">${recipientLabel}</p>
                    <h2>${recipient.name}</h2>
                    ${renderPartyDetails(recipient)}
                </div>
                <div>${facts}</div>
            </section>
            ${renderTable(table)}
            <section class="columns">
                <div class="secondary">${note}</div>
                <div>${totals}</div>
            </section>
        `,
    });

const getInvoiceParties = (invoice) => ({
    issuer: {
        name: invoice.sellerName,
        address: invoice.sellerAddress,
        taxNumber: invoice.sellerTaxNumber,
    },
    recipient: {
        name: invoice.buyerName,
        address: invoice.buyerAddress,
        taxNumber: invoice.buyerTaxNumber,
    },
});

const convertInvoiceLineToRow = (line) => ({
    cells: [
        line.desc,
        line.qty,
        createAmountCell(line.unitPrice),
        createAmountCell(calculateLineAmount(line)),
    ],
});

export const renderInvoiceDocument = (invoice, currency) => {
    const { status, issueDate, voidDate, paidAmount, creditedAmount } = invoice;
    const amountDue = status === 'draft' ? invoice.total : invoice.balance;
    return renderCustomerPage({
        ...getInvoiceParties(invoice),
        title: INVOICE_TITLES[status] ?? 'Invoice',
        subtitle: invoice.number,
        recipientLabel: 'Billed to',
        facts: [
            issueDate && renderPair('Issue date', formatDate(issueDate)),
            renderPair('Due date', formatDate(invoice.dueDate)),
            voidDate && renderPair('Voided on', formatDate(voidDate)),
            renderAmount(`Total, ${currency}`, invoice.total),
        ],
        table: {
            columns: [
                DESCRIPTION_COLUMN,
                ...['Quantity', 'Unit price', 'Amount'].map(buildAmountColumn),
            ],
            rows: invoice.lines.map(convertInvoiceLineToRow),
        },
        note: html`<p>${invoice.note}</p>`,
        totals: [
            renderTaxAmounts(invoice),
            renderAmount('Total', invoice.total),
            paidAmount > 0 && renderAmount('Paid', -paidAmount),
            creditedAmount > 0 && renderAmount('Credited', -creditedAmount),
            renderAmount(`Amount due, ${currency}`, amountDue, 'highlight'),
        ],
    });
};

export const renderCreditNoteDocument = (creditNote, invoice, currency) => {
    const { amount, tax } = creditNote;
    const description = creditNote.reason ?? `Credit for ${invoice.number}`;
    return renderCustomerPage({
        ...getInvoiceParties(invoice),
        title: 'Credit note',
        subtitle: creditNote.number,
        recipientLabel: 'Credited to',
        facts: [
            renderPair('Date', formatDate(creditNote.date)),
            renderPair('Invoice', invoice.number),
            renderPair('Invoice date', formatDate(invoice.issueDate)),
        ],
        table: {
            columns: [DESCRIPTION_COLUMN, buildAmountColumn('Amount')],
            rows: [{ cells: [description, createAmountCell(amount - tax)] }],
        },
        totals: [
            renderTaxAmounts({ net: amount - tax, tax, taxRate: invoice.taxRate }),
            renderAmount(`Total credit, ${currency}`, amount, 'highlight'),
        ],
    });
};

export const buildStatementTable = (statement) =>
    buildRunningBalanceTable(
        statement,
        statement.rows.map(convertStatementRowToMovement),
        STATEMENT_SIDE_TITLES,
    );

export const renderStatementDocument = (statement, organization) =>
    renderCustomerPage({
        issuer: organization,
        title: 'Statement',
        subtitle: describePeriod(statement),
        recipientLabel: 'Account of',
        recipient: statement.customer,
        facts: [
            renderAmount('Opening balance', statement.openingBalance),
            renderAmount('Closing balance', statement.closingBalance),
        ],
        table: buildStatementTable(statement),
        note: [
            html`<div class="pair"><b>Balance by time overdue</b></div>`,
            AGEING_BUCKETS.map(({ label }, index) =>
                renderAmount(label, statement.bucketTotals[index]),
            ),
        ],
        totals: renderAmount(
            `Balance, ${organization.currency}`,
            statement.closingBalance,
            'highlight',
        ),
    });
