// A GET /forecast response as one row per month, for the chart, the tables and the export.
import { calculateVariance } from '@firmstead/domain/accounting/budgets';
import { createAmountCell } from '@firmstead/domain/csv';
import { indexByField } from '@firmstead/domain/objects';
import { formatDate } from '../../utils/dateDisplay';

const AMOUNT_TITLES_BY_FIELD = {
    actual: 'Actual',
    forecast: 'Forecast',
    budget: 'Budget',
    variance: 'Difference',
};

export const formatMonth = (month, pattern = 'MMMM yyyy') => formatDate(`${month}-01`, pattern);

/** A row has `month` and either `actual` or `forecast`; with a `budget`, also `variance` and `outcome`. */
export const buildForecastRows = ({ accountType: type, actuals, forecast, budget: budgets }) => {
    const budgetsByMonth = indexByField(budgets, 'month');
    const compareWithBudget = ({ month, amount }) => {
        const budget = budgetsByMonth.get(month)?.amount;
        return budget === undefined
            ? { month }
            : { month, budget, ...calculateVariance({ type, actual: amount, budget }) };
    };
    return [
        ...actuals.map((point) => ({ ...compareWithBudget(point), actual: point.amount })),
        ...forecast.map((point) => ({ ...compareWithBudget(point), forecast: point.amount })),
    ];
};

/** Returns the table that documents/tableDocument.js describes. */
export const buildForecastTable = (rows, groupName) => ({
    title: 'Forecast',
    subtitle: `${groupName}, ${formatMonth(rows[0].month)} to ${formatMonth(rows.at(-1).month)}`,
    columns: [
        { title: 'Month' },
        ...Object.values(AMOUNT_TITLES_BY_FIELD).map((title) => ({ title, isNumeric: true })),
    ],
    rows: rows.map((row) => ({
        cells: [
            formatMonth(row.month),
            ...Object.keys(AMOUNT_TITLES_BY_FIELD).map((field) => createAmountCell(row[field])),
        ],
    })),
});
