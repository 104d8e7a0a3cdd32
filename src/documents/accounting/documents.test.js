import { buildInvoiceParties } from '@firmstead/domain/accounting/invoices';
import { buildCsv } from '@firmstead/domain/csv';
import { convertTableToCsvRows } from '../tableDocument';
import {
    renderCreditNoteDocument,
    renderInvoiceDocument,
    renderStatementDocument,
} from './customerDocuments';
import { buildCashFlowTable } from './financialTables';
import { buildTaxSummaryTable } from './receivablesTables';

const MARKUP = '<script>=1+1';
const PERIOD = { from: '2026-03-01', to: '2026-03-31' };
const PARTY = { name: MARKUP, address: MARKUP, taxNumber: MARKUP, currency: 'BDT' };

const INVOICE = {
    ...buildInvoiceParties(PARTY, PARTY),
    number: 'INV-00001',
    status: 'partial',
    issueDate: PERIOD.from,
    dueDate: PERIOD.to,
    note: MARKUP,
    lines: [{ desc: MARKUP, qty: 2, unitPrice: 5000 }],
    taxRate: 10,
    net: 10000,
    tax: 1000,
    total: 11000,
    paidAmount: 6000,
    creditedAmount: 2200,
    balance: 2800,
};

const CREDIT_NOTE = { number: 'CN-00001', date: PERIOD.to, amount: 2200, tax: 200, reason: MARKUP };

const STATEMENT = {
    ...PERIOD,
    customer: PARTY,
    openingBalance: 11000,
    rows: [{ type: 'payment', date: PERIOD.to, reference: MARKUP, amount: -6000, balance: 5000 }],
    closingBalance: 5000,
    bucketTotals: [5000, 0, 0, 0, 0],
};

const extractText = (markup) => markup.replace(/(<[^>]+>|\s)+/g, ' ');

const listCsvLines = (table) => buildCsv(convertTableToCsvRows(table)).trim().split('\r\n');

test.each([
    ['invoice', () => renderInvoiceDocument(INVOICE, 'BDT')],
    ['credit note', () => renderCreditNoteDocument(CREDIT_NOTE, INVOICE, 'BDT')],
    ['statement', () => renderStatementDocument(STATEMENT, PARTY)],
])('the %s escapes markup in every text field', (_, renderDocument) => {
    expect(renderDocument()).not.toContain('<script');
});

test('the invoice subtracts payments and credits from its total', () => {
    expect(extractText(renderInvoiceDocument(INVOICE, 'BDT'))).toContain(
        'Total 110.00 Paid -60.00 Credited -22.00 Amount due, BDT 28.00',
    );
});

test('the credit note splits its amount into subtotal and tax', () => {
    expect(extractText(renderCreditNoteDocument(CREDIT_NOTE, INVOICE, 'BDT'))).toContain(
        'Subtotal 20.00 Tax 10% 2.00 Total credit, BDT 22.00',
    );
});

test('the cash flow table totals each category that has rows', () => {
    const table = buildCashFlowTable({
        ...PERIOD,
        rows: [
            {
                accountId: 'rent',
                code: '6200',
                name: 'Rent',
                parentId: null,
                category: 'operating',
                amount: -10000,
            },
        ],
        parentAccounts: [],
        openingCash: 30000,
        netOperating: -10000,
        netInvesting: 0,
        netFinancing: 0,
        closingCash: 20000,
    });

    expect(listCsvLines(table)).toEqual([
        'Account,Amount',
        'Opening cash,300.00',
        'Operating activities,',
        '6200 · Rent,-100.00',
        'Net cash from operating,-100.00',
        'Net change in cash,-100.00',
        'Closing cash,200.00',
    ]);
});

test('the tax summary table subtracts credits from sales', () => {
    const rows = [
        { taxRate: 10, invoicedNet: 10000, invoicedTax: 1000, creditedNet: 2000, creditedTax: 200 },
    ];

    expect(listCsvLines(buildTaxSummaryTable({ ...PERIOD, rows }))).toContain(
        'Total sales,80.00,8.00',
    );
});
