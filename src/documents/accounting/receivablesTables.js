// The { columns, rows } of receivables ageing and the tax summary, from their API responses.
import { AGEING_BUCKETS } from '@firmstead/domain/accounting/ageing';
import { formatNumber } from '../../utils/numberFormat';
import {
    buildAmountColumn,
    buildHeadingLine,
    buildLedgerLink,
    buildSection,
    buildTotalLine,
    convertLineToRow,
} from './reportLines';

const AGEING_COLUMNS = AGEING_BUCKETS.map(({ label }) => buildAmountColumn(label));

export const buildAgeingTable = (report) => {
    const link = buildLedgerLink(report.accountId, report);
    const buildCustomerLine = ({ customerId, name, total, amounts }) => ({
        title: name,
        amounts: [total, ...amounts.map((amount) => amount || null)],
        link: { routeName: 'CustomerStatement', params: { customerId, to: report.to } },
    });
    const totalLines = [
        buildTotalLine('Total owed', [report.total, ...report.bucketTotals]),
        report.otherPostings !== 0 && {
            title: 'Entries without an invoice',
            amounts: [report.otherPostings],
        },
        buildTotalLine('Receivables account', [report.accountBalance]),
    ].filter(Boolean);
    const lines = [
        ...report.rows.map(buildCustomerLine),
        ...totalLines.map((line) => ({ ...line, link })),
    ];
    return {
        columns: [{ title: 'Customer' }, buildAmountColumn('Total'), ...AGEING_COLUMNS],
        rows: lines.map(convertLineToRow),
    };
};

const buildTaxRateLines = ({ taxRate, invoicedNet, invoicedTax, creditedNet, creditedTax }) =>
    [
        { title: `Invoiced at ${formatNumber(taxRate)}%`, amounts: [invoicedNet, invoicedTax] },
        {
            title: `Credited or voided at ${formatNumber(taxRate)}%`,
            amounts: [0 - creditedNet, 0 - creditedTax],
        },
    ].filter(({ amounts }) => amounts.some(Boolean));

export const buildTaxSummaryTable = (report) => {
    const link = buildLedgerLink(report.accountId, report);
    const buildAccountLine = (title, amount) => ({ title, amounts: [null, amount], depth: 1 });
    const lines = [
        ...buildSection('Sales', report.rows.flatMap(buildTaxRateLines)),
        buildHeadingLine('Tax payable'),
        buildAccountLine('Owed at the start', report.openingBalance),
        buildAccountLine('Charged on sales', report.totalTax),
        buildAccountLine('Payments and other entries', report.otherPostings),
        buildTotalLine('Owed at the end', [null, report.closingBalance]),
    ];
    return {
        columns: [{ title: 'Item' }, buildAmountColumn('Before tax'), buildAmountColumn('Tax')],
        rows: lines.map((line) => convertLineToRow({ ...line, link })),
    };
};
