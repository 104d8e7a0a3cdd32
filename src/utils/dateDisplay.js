// Calendar dates and instants as text for the user.
import { format } from 'date-fns/format';

import { parseCalendarDate } from '@firmstead/domain/dates';
import { getLocalDate, getLocalTime } from '@firmstead/domain/timeZones';

/** `pattern` is a date-fns pattern; the default gives "8 Jan 2027". */
export const formatDate = (date, pattern = 'd MMM yyyy') =>
    format(parseCalendarDate(date), pattern);

/** Omits the year when it is that of `today`. */
export const formatListDate = (date, today) =>
    date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'd MMM') : formatDate(date);

/** Gives "7:58" or "17:10". */
export const formatTime = (instant, timeZone) => getLocalTime(instant, timeZone).replace(/^0/, '');

/** Gives "at 9:42" for today, and otherwise "on 6 Jan at 9:42". */
export const formatPastInstant = (instant, { timeZone, today }) => {
    const date = getLocalDate(instant, timeZone);
    const timeText = `at ${formatTime(instant, timeZone)}`;
    return date === today ? timeText : `on ${formatListDate(date, today)} ${timeText}`;
};
