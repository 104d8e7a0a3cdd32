// Hours, days present and leave per employee for a period.
import * as z from 'zod';

import { countDaysBetween } from '../dates.js';
import { dateSchema } from '../fields.js';

const MAX_PERIOD_DAYS = 366;

export const timesheetQuerySchema = z
    .strictObject({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_PERIOD_DAYS, {
        path: ['to'],
        error: 'Choose an end date within a year after the start date.',
    });

/** Hours are decimal, and each leave type has a column, so payroll can tell paid from unpaid. */
export const buildTimesheetTable = ({ from, to, leaveTypes, rows }) => [
    [
        'Employee',
        'Department',
        'From',
        'To',
        'Hours',
        'Days present',
        'Missed clock-outs',
        'Leave days',
        ...leaveTypes.map(({ name }) => name),
    ],
    ...rows.map((row) => [
        row.name,
        row.department,
        from,
        to,
        Number((row.workedMinutes / 60).toFixed(2)),
        row.presentDays,
        row.missedClockOutCount,
        row.leaveDays,
        ...leaveTypes.map(({ id }) => row.leaveDaysByTypeId[id] ?? 0),
    ]),
];
