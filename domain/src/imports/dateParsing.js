// Reads calendar dates as spreadsheets save them. A time of day after the date is ignored.
import { isExists } from 'date-fns/isExists';

import { convertToLatinDigits } from '../numberParsing.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

const MONTH_NAMES =
    'january february march april may june july august september october november december'.split(
        ' ',
    );
const MAX_DATE_TEXT_LENGTH = 60;
const MAX_YEARS_AHEAD = 10;
const TIME_PATTERN = /(t|,? +)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

const splitDateParts = (text) =>
    convertToLatinDigits(text)
        .toLowerCase()
        .replace(TIME_PATTERN, '')
        .replace(WEEKDAY_PATTERN, '')
        .replace(/(\d)(st|nd|rd|th)\b/, '$1')
        .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
        .split(/[\s,./-]+/)
        .filter(Boolean);

const findMonthNumber = (part) =>
    part.length >= 3 ? MONTH_NAMES.findIndex((name) => name.startsWith(part)) + 1 : 0;

/** A leading four-digit year or a month's name fixes the order, whatever the file's is. */
const findEvidentOrder = ([firstPart, secondPart]) => {
    if (/^\d{4}$/.test(firstPart)) {
        return 'ymd';
    }
    if (findMonthNumber(firstPart)) {
        return 'mdy';
    }
    return findMonthNumber(secondPart) ? 'dmy' : null;
};

const expandYear = (yearText, today) => {
    if (yearText.length === 4) {
        return Number(yearText);
    }
    const year = 2000 + Number(yearText);
    return year > Number(today.slice(0, 4)) + MAX_YEARS_AHEAD ? year - 100 : year;
};

/** Returns 'YYYY-MM-DD' or null. A two-digit year is at most MAX_YEARS_AHEAD after `today`. */
export const parseDateText = (text, { dateOrder, today }) => {
    const parts = text.length > MAX_DATE_TEXT_LENGTH ? [] : splitDateParts(text);
    if (parts.length !== 3) {
        return null;
    }
    const order = findEvidentOrder(parts) ?? dateOrder;
    const [yearText, monthText, dayText] = [...'ymd'].map((unit) => parts[order.indexOf(unit)]);
    if (!/^(\d{2}){1,2}$/.test(yearText) || !/^\d{1,2}$/.test(dayText)) {
        return null;
    }
    const year = expandYear(yearText, today);
    const month = findMonthNumber(monthText) || Number(monthText);
    return isExists(year, month - 1, Number(dayText))
        ? `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
        : null;
};
