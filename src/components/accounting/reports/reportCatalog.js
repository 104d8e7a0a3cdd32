// The reports of the Reports screen. `value` is the API path under /reports. `hasData(response)`
// defaults to having rows.
import {
    buildBalanceSheetTable,
    buildCashFlowTable,
    buildProfitAndLossTable,
    buildTrialBalanceTable,
} from '../../../documents/accounting/financialTables';
import { formatReportSubtitle } from '../../../documents/accounting/periodFormat';
import {
    buildAgeingTable,
    buildTaxSummaryTable,
} from '../../../documents/accounting/receivablesTables';

export const REPORTS = [
    {
        value: 'trial-balance',
        label: 'Trial balance',
        isEndDateOnly: true,
        buildTable: buildTrialBalanceTable,
    },
    {
        value: 'profit-and-loss',
        label: 'Profit and loss',
        hasComparison: true,
        buildTable: buildProfitAndLossTable,
    },
    {
        value: 'balance-sheet',
        label: 'Balance sheet',
        isEndDateOnly: true,
        buildTable: buildBalanceSheetTable,
    },
    {
        value: 'cash-flow',
        label: 'Cash flow',
        buildTable: buildCashFlowTable,
        hasData: ({ rows, closingCash }) => rows.length > 0 || closingCash !== 0,
    },
    {
        value: 'receivables-ageing',
        label: 'Receivables ageing',
        isEndDateOnly: true,
        buildTable: buildAgeingTable,
        hasData: ({ rows, accountBalance }) => rows.length > 0 || accountBalance !== 0,
    },
    {
        value: 'tax-summary',
        label: 'Tax summary',
        buildTable: buildTaxSummaryTable,
        hasData: ({ rows, openingBalance, closingBalance }) =>
            rows.length > 0 || openingBalance !== 0 || closingBalance !== 0,
    },
];

/** Returns the table of `report` for the API's `response`, or null when it has nothing to show. */
export const buildReportTable = (report, response, currency) => {
    const { label, buildTable, hasData = ({ rows }) => rows.length > 0 } = report;
    if (!hasData(response)) {
        return null;
    }
    return {
        title: label,
        subtitle: formatReportSubtitle(response, currency),
        ...buildTable(response),
    };
};
