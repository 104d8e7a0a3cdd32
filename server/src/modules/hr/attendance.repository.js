import { addHours } from 'date-fns/addHours';
import sql from 'sql-template-tag';

import { addCalendarDays } from '@firmstead/domain/dates';
import { attendanceResource } from '@firmstead/domain/hr/attendance';
import { MAX_SHIFT_HOURS, MISSED_CLOCK_OUT_HOURS } from '@firmstead/domain/hr/shifts';
import { createRepository } from '../../database/createRepository.js';
import { buildEmployeeName, buildEmployeeSearchCondition } from './employees.repository.js';
import { buildOwnRecordsCondition } from './ownRecords.repository.js';

const buildMissedClockOutCondition = ({ now }) =>
    sql`(clock_out IS NULL AND clock_in <= ${addHours(now, -MISSED_CLOCK_OUT_HOURS)})`;

export const attendanceRepository = createRepository({
    resource: attendanceResource,
    tableName: 'attendance',
    buildColumns: (context) => sql`
        employee_id, date, clock_in, clock_out, on_site, correction_reason, received_late_at,
        ${buildMissedClockOutCondition(context)} AS is_clock_out_missed,
        ${buildEmployeeName('attendance')} AS employee_name`,
    buildSearchCondition: buildEmployeeSearchCondition,
    buildVisibilityCondition: (context) => buildOwnRecordsCondition(context, 'attendance.read'),
});

/**
 * The list is ordered by clock_in, so `from` and `to` alone would scan that whole index. They
 * also become clock_in bounds that are wide enough for any time zone.
 */
export const listShifts = (context, query) =>
    attendanceRepository.listRecords(context, {
        clockInFrom: query.from && `${addCalendarDays(query.from, -1)}T00:00:00Z`,
        clockInTo: query.to && `${addCalendarDays(query.to, 2)}T00:00:00Z`,
        ...query,
    });

/** Returns the employee's shifts that start close enough to `clockIn` to overlap it. */
export const findNearbyShifts = (context, { employeeId, clockIn }) =>
    attendanceRepository.findRecords(
        context,
        sql`employee_id = ${employeeId} AND clock_in
            BETWEEN ${addHours(clockIn, -MAX_SHIFT_HOURS)} AND ${addHours(clockIn, MAX_SHIFT_HOURS)}`,
    );

/** Returns a row for each employee who was employed, present or on leave in the period. */
export const findTimesheetRows = (context, { from, to }) =>
    context.database.queryRows(sql`
        WITH shift_totals AS (
            SELECT employee_id, count(DISTINCT date) AS present_days,
                sum(floor(date_part('epoch', clock_out - clock_in) / 60 + 0.5)) AS worked_minutes,
                count(*) FILTER (WHERE ${buildMissedClockOutCondition(context)}) AS missed_count
            FROM attendance
            WHERE org_id = ${context.organization.id} AND date BETWEEN ${from} AND ${to}
            GROUP BY employee_id
        ), leave_by_type AS (
            SELECT employee_id, type_id, count(*) AS days
            FROM leave_requests, unnest(working_dates) AS working_date
            WHERE org_id = ${context.organization.id} AND status = 'approved'
                AND start <= ${to} AND "end" >= ${from} AND working_date BETWEEN ${from} AND ${to}
            GROUP BY employee_id, type_id
        ), leave_totals AS (
            SELECT employee_id, sum(days) AS days, json_object_agg(type_id, days) AS days_by_type_id
            FROM leave_by_type GROUP BY employee_id
        )
        SELECT id AS employee_id, name, department,
            coalesce(worked_minutes, 0) AS worked_minutes,
            coalesce(present_days, 0) AS present_days,
            coalesce(missed_count, 0) AS missed_clock_out_count,
            coalesce(days, 0) AS leave_days,
            coalesce(days_by_type_id, '{}') AS leave_days_by_type_id
        FROM employees
        LEFT JOIN shift_totals ON shift_totals.employee_id = id
        LEFT JOIN leave_totals ON leave_totals.employee_id = id
        WHERE org_id = ${context.organization.id} AND (
            (hire_date <= ${to} AND (end_date IS NULL OR end_date >= ${from}))
            OR present_days > 0 OR days > 0)
        ORDER BY fold_text(name) COLLATE "C", id`);
