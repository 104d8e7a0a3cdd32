// Calendar dates are 'YYYY-MM-DD' strings. They have no time zone, and compare with < and >.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns midnight of `date` in the runtime's time zone, for date-fns and date pickers. */
export const parseCalendarDate = (date) => parseISO(date);

/** The inverse of parseCalendarDate: reads `dateObject` with local getters. */
export const serializeCalendarDate = (dateObject) => lightFormat(dateObject, 'yyyy-MM-dd');

/** Returns text such as "8 January 2027", for messages to the user. */
export const formatLongDate = (date) => format(parseCalendarDate(date), 'd MMMM yyyy');

export const addCalendarDays = (date, dayCount) =>
    serializeCalendarDate(addDays(parseCalendarDate(date), dayCount));

export const addCalendarMonths = (date, monthCount) =>
    serializeCalendarDate(addMonths(parseCalendarDate(date), monthCount));

/** Returns `endDate` minus `startDate`: consecutive dates give 1. Date.parse reads a date as UTC. */
export const countDaysBetween = (startDate, endDate) =>
    (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

export const getMonthEnd = (date) => serializeCalendarDate(endOfMonth(parseCalendarDate(date)));

export const getLaterDate = (firstDate, secondDate) =>
    firstDate > secondDate ? firstDate : secondDate;
