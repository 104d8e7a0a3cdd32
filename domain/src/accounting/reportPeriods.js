// A period is an inclusive range of calendar dates: { from, to }.
import { addCalendarDays, addCalendarMonths, getMonthEnd, getMonthStart } from '../dates.js';
import { RuleViolationError } from '../errors.js';
import { MIN_DATE } from '../limits.js';
import { getFiscalMonthIndex, getFiscalYearRange, getFiscalYearStart } from './fiscalYears.js';

const MAX_COMPARED_MONTH_COUNT = 24;

export const COMPARISONS = ['months', 'previous-year'];

const getPrecedingPeriod = (startDate, monthCount) => ({
    from: addCalendarMonths(startDate, -monthCount),
    to: addCalendarDays(startDate, -1),
});

/** Returns the period of each preset. Quarters and years are fiscal; current ones end `today`. */
export const getPresetPeriods = (today, fiscalStartMonth) => {
    const monthStart = getMonthStart(today);
    const monthsIntoQuarter = getFiscalMonthIndex(today, fiscalStartMonth) % 3;
    const quarterStart = addCalendarMonths(monthStart, -monthsIntoQuarter);
    const yearStart = getFiscalYearStart(today, fiscalStartMonth);
    return {
        thisMonth: { from: monthStart, to: today },
        lastMonth: getPrecedingPeriod(monthStart, 1),
        thisQuarter: { from: quarterStart, to: today },
        lastQuarter: getPrecedingPeriod(quarterStart, 3),
        thisYear: { from: yearStart, to: today },
        lastYear: getPrecedingPeriod(yearStart, 12),
        allTime: { from: MIN_DATE, to: today },
    };
};

/** `to` defaults to `today`, and `from` to the start of the fiscal year that contains `to`. */
export const resolvePeriod = (query, today, fiscalStartMonth) => {
    const { to = today, from = getFiscalYearStart(to, fiscalStartMonth) } = query;
    if (from > to) {
        throw new RuleViolationError('invalid_period', `from ${from} is after to ${to}`, {
            from: 'The start date can’t be after the end date.',
        });
    }
    return { from, to };
};

/** The first and last periods are partial when `from` or `to` falls inside a month. */
const splitPeriodByMonth = ({ from, to }) => {
    const periods = [];
    for (let start = from; start <= to; start = addCalendarMonths(getMonthStart(start), 1)) {
        const monthEnd = getMonthEnd(start);
        periods.push({ from: start, to: monthEnd < to ? monthEnd : to });
    }
    return periods;
};

export const listFiscalMonths = (fiscalYear, fiscalStartMonth) =>
    splitPeriodByMonth(getFiscalYearRange(fiscalYear, fiscalStartMonth));

/** A period that ends with February also ends with it in a leap year. */
const getPreviousYearPeriod = ({ from, to }) => {
    const previousTo = addCalendarMonths(to, -12);
    return {
        from: addCalendarMonths(from, -12),
        to: to === getMonthEnd(to) ? getMonthEnd(previousTo) : previousTo,
    };
};

/** Returns the periods to show beside `period`. `comparison` is one of COMPARISONS, or undefined. */
export const listComparisonPeriods = (period, comparison) => {
    if (comparison !== 'months') {
        return comparison ? [getPreviousYearPeriod(period)] : [];
    }
    const months = splitPeriodByMonth(period);
    if (months.length > MAX_COMPARED_MONTH_COUNT) {
        throw new RuleViolationError(
            'too_many_months',
            `month count ${months.length} exceeds ${MAX_COMPARED_MONTH_COUNT}`,
            { from: `Choose at most ${MAX_COMPARED_MONTH_COUNT} months to see them side by side.` },
        );
    }
    return months;
};
