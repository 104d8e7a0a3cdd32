// Which dates are working days. A calendar is { workWeek, holidaysByDate }.
import { getISODay } from 'date-fns/getISODay';

import { addCalendarDays, countDaysBetween, parseCalendarDate } from '../dates.js';
import { defineResource } from '../defineResource.js';
import { dateSchema, nameSchema } from '../fields.js';
import { filterByMaximum, filterByMinimum } from '../filters.js';
import { indexByField } from '../objects.js';

/** Monday is 1 and Sunday is 7. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const getWeekday = (date) => getISODay(parseCalendarDate(date));

export const getCalendarYear = (date) => Number(date.slice(0, 4));

export const buildWorkCalendar = ({ workWeek }, holidays) => ({
    workWeek,
    holidaysByDate: indexByField(holidays, 'date'),
});

/** Includes both `start` and `end`. */
export const listDates = (start, end) =>
    Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
        addCalendarDays(start, index),
    );

export const isInWorkWeek = (date, { workWeek }) => workWeek.includes(getWeekday(date));

export const isWorkingDay = (date, calendar) =>
    isInWorkWeek(date, calendar) && !calendar.holidaysByDate.has(date);

export const listWorkingDates = ({ start, end }, calendar) =>
    listDates(start, end).filter((date) => isWorkingDay(date, calendar));

/** Returns the week of `date`. It starts on the first working weekday that follows a day off. */
export const getWeekRange = (date, { workWeek }) => {
    const firstWeekday =
        ISO_WEEKDAYS.find(
            (weekday, index) =>
                workWeek.includes(weekday) && !workWeek.includes(ISO_WEEKDAYS.at(index - 1)),
        ) ?? 1;
    const from = addCalendarDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
    return { from, to: addCalendarDays(from, 6) };
};

export const holidayResource = defineResource({
    name: 'holidays',
    label: 'Holiday',
    fields: { name: nameSchema, date: dateSchema },
    filters: { from: filterByMinimum('date'), to: filterByMaximum('date') },
    searchFields: ['name'],
    sortFields: { date: 'date' },
    defaultSort: 'date',
});
