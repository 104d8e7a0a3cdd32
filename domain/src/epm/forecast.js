// The straight-line forecast of an account group. A series is [{ month: 'YYYY-MM', amount }].
import Big from 'big.js';
import * as z from 'zod';

import { getFiscalMonthIndex, getFiscalYear } from '../accounting/fiscalYears.js';
import { addCalendarMonths } from '../dates.js';
import { buildEnumSchema, dateSchema, idSchema } from '../fields.js';
import { roundToMinorUnits } from '../money.js';
import { groupByField, indexByField } from '../objects.js';

export const MIN_POSTED_MONTH_COUNT = 3;
export const MAX_HISTORY_MONTH_COUNT = 12;
export const DEFAULT_FORECAST_MONTH_COUNT = 6;
export const MAX_FORECAST_MONTH_COUNT = 12;

const MONTHS_MESSAGE = `Choose 1 to ${MAX_FORECAST_MONTH_COUNT} months.`;

export const forecastQuerySchema = z
    .strictObject({
        accountType: buildEnumSchema(['income', 'expense']).optional(),
        accountId: idSchema.optional(),
        months: z.coerce
            .number(MONTHS_MESSAGE)
            .int(MONTHS_MESSAGE)
            .min(1, MONTHS_MESSAGE)
            .max(MAX_FORECAST_MONTH_COUNT, MONTHS_MESSAGE)
            .default(DEFAULT_FORECAST_MONTH_COUNT),
        asOf: dateSchema.optional(),
    })
    .refine(({ accountType, accountId }) => Boolean(accountType) !== Boolean(accountId), {
        path: ['accountType'],
        error: 'Choose either an account type or one account.',
    });

/** Returns `monthCount` consecutive months. The first is `monthOffset` months from that of `date`. */
const listMonths = (date, monthOffset, monthCount) =>
    Array.from({ length: monthCount }, (_, index) =>
        addCalendarMonths(date, monthOffset + index).slice(0, 7),
    );

const sumExactly = (values) => values.reduce((total, value) => total.plus(value), new Big(0));

/** Continues two or more `amounts` along their least-squares line, and rounds each result once. */
export const extrapolateAmounts = (amounts, resultCount) => {
    const count = amounts.length;
    // With x measured from the middle index, the line is Σy / count + x · Σxy / Σx².
    const getX = (index) => new Big(index).minus((count - 1) / 2);
    const sumY = sumExactly(amounts);
    const sumXY = sumExactly(amounts.map((amount, index) => getX(index).times(amount)));
    const sumXX = sumExactly(amounts.map((_, index) => getX(index).pow(2)));

    return Array.from({ length: resultCount }, (_, index) => {
        const numerator = sumY.times(sumXX).plus(
            getX(count + index)
                .times(sumXY)
                .times(count),
        );
        return roundToMinorUnits(numerator.div(sumXX.times(count)));
    });
};

/**
 * `postedMonths` is the series of the months that have postings. The forecast starts with the
 * month of `asOf`, and fits the completed months before it.
 */
export const buildForecast = (postedMonths, { asOf, monthCount }) => {
    const postingsByMonth = indexByField(postedMonths, 'month');
    const completedMonths = listMonths(asOf, -MAX_HISTORY_MONTH_COUNT, MAX_HISTORY_MONTH_COUNT);
    const monthsWithPostings = completedMonths.filter((month) => postingsByMonth.has(month));
    const actuals = completedMonths
        .filter((month) => monthsWithPostings.some((postedMonth) => postedMonth <= month))
        .map((month) => ({ month, amount: postingsByMonth.get(month)?.amount ?? 0 }));
    const history = { postedMonthCount: monthsWithPostings.length, actuals };

    if (monthsWithPostings.length < MIN_POSTED_MONTH_COUNT) {
        return { ...history, hasEnoughHistory: false, forecast: [] };
    }
    const amounts = extrapolateAmounts(
        actuals.map(({ amount }) => amount),
        monthCount,
    );
    const forecast = listMonths(asOf, 0, monthCount).map((month, index) => ({
        month,
        amount: amounts[index],
    }));
    return { ...history, hasEnoughHistory: true, forecast };
};

/** Sums `budgets` for each of `months`, and omits the months of a fiscal year that has none. */
export const buildBudgetSeries = (budgets, months, fiscalStartMonth) => {
    const budgetsByFiscalYear = groupByField(budgets, 'fiscalYear');
    return months.flatMap((month) => {
        const date = `${month}-01`;
        const yearBudgets = budgetsByFiscalYear.get(getFiscalYear(date, fiscalStartMonth));
        if (!yearBudgets) {
            return [];
        }
        const monthIndex = getFiscalMonthIndex(date, fiscalStartMonth);
        const amount = yearBudgets.reduce((total, { monthly }) => total + monthly[monthIndex], 0);
        return [{ month, amount }];
    });
};
