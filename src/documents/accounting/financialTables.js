// The { columns, rows } of the four financial statements, from their API responses.
import { CASH_FLOW_CATEGORY_LABELS } from '@firmstead/domain/accounting/accounts';
import { addCalendarDays, getLaterDate } from '@firmstead/domain/dates';
import { MIN_DATE } from '@firmstead/domain/limits';
import { formatPeriodMonth } from './periodFormat';
import {
    ACCOUNT_COLUMN,
    buildAccountLines,
    buildAccountTypeSection,
    buildAmountColumn,
    buildPeriodColumn,
    buildSection,
    buildTotalLine,
    convertLineToRow,
} from './reportLines';

const CASH_FLOW_SECTIONS = Object.entries(CASH_FLOW_CATEGORY_LABELS);

const addAmounts = (rows, getAmounts = ({ amount }) => [amount]) =>
    rows.map((row) => ({ ...row, amounts: getAmounts(row) }));

const omitZeroAmounts = (line) => ({
    ...line,
    amounts: line.amounts.map((amount) => amount || null),
});

export const buildTrialBalanceTable = (report) => {
    const rows = addAmounts(report.rows, ({ debit, credit }) => [debit, credit]);
    const lines = [
        ...buildAccountLines(rows, report).map(omitZeroAmounts),
        buildTotalLine('Total', [report.totalDebit, report.totalCredit]),
    ];
    return {
        columns: [ACCOUNT_COLUMN, buildAmountColumn('Debit'), buildAmountColumn('Credit')],
        rows: lines.map(convertLineToRow),
    };
};

const buildProfitAndLossColumns = ({ comparison, comparisons }) =>
    comparison === 'previous-year'
        ? [buildAmountColumn('This period'), buildPeriodColumn('Previous year', comparisons[0])]
        : [
              buildAmountColumn('Total'),
              ...comparisons.map((month) => buildPeriodColumn(formatPeriodMonth(month), month)),
          ];

export const buildProfitAndLossTable = (report) => {
    const rows = addAmounts(report.rows, (row) => [row.amount, ...row.comparisonAmounts]);
    const netProfits = [report, ...report.comparisons].map(({ netProfit }) => netProfit);
    const lines = [
        ...buildAccountTypeSection('income', rows, report),
        ...buildAccountTypeSection('expense', rows, report),
        buildTotalLine('Net profit', netProfits),
    ];
    return {
        columns: [ACCOUNT_COLUMN, ...buildProfitAndLossColumns(report)],
        rows: lines.map(convertLineToRow),
    };
};

const buildEarningsLine = (title, amount, period) => ({
    title,
    amounts: [amount],
    link: { routeName: 'Reports', params: { report: 'profit-and-loss', ...period } },
});

export const buildBalanceSheetTable = (report) => {
    const { to, fiscalYearStart, totalLiabilities, totalEquity } = report;
    const rows = addAmounts(report.rows);
    const earningsLines = [
        buildEarningsLine('Retained earnings', report.retainedEarnings, {
            from: MIN_DATE,
            to: addCalendarDays(fiscalYearStart, -1),
        }),
        buildEarningsLine('Current year earnings', report.currentYearEarnings, {
            from: fiscalYearStart,
            to,
        }),
    ];
    const lines = [
        ...buildAccountTypeSection('asset', rows, report),
        ...buildAccountTypeSection('liability', rows, report),
        ...buildAccountTypeSection('equity', rows, report, earningsLines),
        buildTotalLine('Total liabilities and equity', [totalLiabilities + totalEquity]),
    ];
    return {
        columns: [ACCOUNT_COLUMN, buildAmountColumn('Balance')],
        rows: lines.map(convertLineToRow),
    };
};

const buildCashLine = (title, amount, to) => ({
    ...buildTotalLine(title, [amount]),
    link: { routeName: 'Reports', params: { report: 'balance-sheet', to } },
});

export const buildCashFlowTable = (report) => {
    const buildCategorySection = ([category, label]) => {
        const rows = addAmounts(report.rows.filter((row) => row.category === category));
        return buildSection(
            `${label} activities`,
            buildAccountLines(rows, report),
            `Net cash from ${label.toLowerCase()}`,
        );
    };
    const openingDate = getLaterDate(addCalendarDays(report.from, -1), MIN_DATE);
    const netChange = report.netOperating + report.netInvesting + report.netFinancing;
    const lines = [
        buildCashLine('Opening cash', report.openingCash, openingDate),
        ...CASH_FLOW_SECTIONS.flatMap(buildCategorySection),
        buildTotalLine('Net change in cash', [netChange]),
        buildCashLine('Closing cash', report.closingCash, report.to),
    ];
    return {
        columns: [ACCOUNT_COLUMN, buildAmountColumn('Amount')],
        rows: lines.map(convertLineToRow),
    };
};
