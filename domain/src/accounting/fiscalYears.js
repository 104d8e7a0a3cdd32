// A fiscal year is named by the calendar year in which it starts.
import { addCalendarDays, addCalendarMonths } from '../dates.js';

const getMonthNumber = (date) => Number(date.slice(5, 7));

export const getFiscalYear = (date, fiscalStartMonth) => {
    const year = Number(date.slice(0, 4));
    return getMonthNumber(date) >= fiscalStartMonth ? year : year - 1;
};

/** Returns the index of `date` in a budget's `monthly` array. */
export const getFiscalMonthIndex = (date, fiscalStartMonth) =>
    (getMonthNumber(date) - fiscalStartMonth + 12) % 12;

export const getFiscalYearRange = (fiscalYear, fiscalStartMonth) => {
    const from = `${fiscalYear}-${String(fiscalStartMonth).padStart(2, '0')}-01`;
    return { from, to: addCalendarDays(addCalendarMonths(from, 12), -1) };
};

export const getFiscalYearStart = (date, fiscalStartMonth) =>
    getFiscalYearRange(getFiscalYear(date, fiscalStartMonth), fiscalStartMonth).from;

export const formatFiscalYear = (fiscalYear, fiscalStartMonth) =>
    fiscalStartMonth === 1
        ? `FY ${fiscalYear}`
        : `FY ${fiscalYear}–${String(fiscalYear + 1).slice(2)}`;
