// The { columns, rows } of a fiscal year's budget, and of its variance.
import { ACCOUNT_TYPES } from '@firmstead/domain/accounting/accounts';
import {
    calculateNetProfits,
    calculateVariance,
    sumMonthlyAmounts,
} from '@firmstead/domain/accounting/budgets';
import { createAmountCell } from '@firmstead/domain/csv';
import { indexByField } from '@firmstead/domain/objects';
import { formatPeriodMonth } from './periodFormat';
import {
    ACCOUNT_COLUMN,
    buildAccountTypeSection,
    buildAmountColumn,
    buildPeriodColumn,
    buildTotalLine,
    convertLineToRow,
} from './reportLines';

const OUTCOMES = {
    favourable: { label: 'Favourable', tone: 'success' },
    unfavourable: { label: 'Unfavourable', tone: 'danger' },
};

const VARIANCE_COLUMNS = [
    ACCOUNT_COLUMN,
    buildAmountColumn('Actual'),
    buildAmountColumn('Budget'),
    { ...buildAmountColumn('Variance'), hasTone: true },
    { ...buildAmountColumn('Outcome'), hasTone: true },
];

/** Each line has the account `type` by which its variance is judged. */
const buildBudgetLines = (rows, report, columnCount) => [
    ...ACCOUNT_TYPES.flatMap((type) =>
        buildAccountTypeSection(type, rows, report).map((line) => ({ ...line, type })),
    ),
    { ...buildTotalLine('Net profit', calculateNetProfits(rows, columnCount)), type: 'income' },
];

/** Built from stored records, so that it includes pending writes. */
export const buildBudgetTable = ({ budgets, accounts, months }) => {
    const budgetsByAccountId = indexByField(budgets, 'accountId');
    const parentAccounts = accounts.map((account) => ({
        ...account,
        accountId: account.id,
        parentId: account.parentId ?? null,
    }));
    const rows = parentAccounts
        .filter(({ id }) => budgetsByAccountId.has(id))
        .map((account) => {
            const { monthly } = budgetsByAccountId.get(account.id);
            return { ...account, amounts: [sumMonthlyAmounts(monthly), ...monthly] };
        });
    const report = { from: months[0].from, to: months.at(-1).to, parentAccounts };
    const amountColumns = [
        buildAmountColumn('Year'),
        ...months.map((month) => buildPeriodColumn(formatPeriodMonth(month), month)),
    ];
    return {
        columns: [ACCOUNT_COLUMN, ...amountColumns],
        rows: buildBudgetLines(rows, report, amountColumns.length).map(convertLineToRow),
    };
};

const convertVarianceLineToRow = (line) => {
    const row = convertLineToRow(line);
    if (line.kind === 'heading') {
        return row;
    }
    const [actual, budget] = line.amounts;
    const { variance, outcome } = calculateVariance({ type: line.type, actual, budget });
    const { label = variance === 0 ? 'On budget' : '', tone } = OUTCOMES[outcome] ?? {};
    return { ...row, tone, cells: [...row.cells, createAmountCell(variance), label] };
};

/** Sums the months of the variance `report` that lie within `period`. */
export const buildVarianceTable = (report, period) => {
    const isInPeriod = (_, index) =>
        report.months[index].from >= period.from && report.months[index].to <= period.to;
    const rows = report.rows.map((row) => ({
        ...row,
        amounts: [row.actual, row.budget].map((monthly) =>
            sumMonthlyAmounts(monthly.filter(isInPeriod)),
        ),
    }));
    return {
        columns: VARIANCE_COLUMNS,
        rows: buildBudgetLines(rows, { ...report, ...period }, 2).map(convertVarianceLineToRow),
    };
};

/** Moves the variance and outcome columns of `table` ahead of actual and budget. */
export const moveVarianceColumnsFirst = (table) => {
    const reorderItems = ([title, ...values]) => [title, ...values.slice(2), ...values.slice(0, 2)];
    return {
        ...table,
        columns: reorderItems(table.columns),
        rows: table.rows.map((row) => ({ ...row, cells: reorderItems(row.cells) })),
    };
};
