// Combines shifts, approved leave and the calendar into one status per employee and day.
import { groupByField } from '../objects.js';
import { isEmployedDuring } from './employees.js';
import { getLeaveDates } from './leaveBalances.js';
import { sumWorkedMinutes } from './shifts.js';
import { isWorkingDay, listDates } from './workCalendar.js';

const getDayStatus = ({ date, shifts, leaveRequest, holiday, isAttendanceDue }, employee) => {
    if (shifts.length > 0) {
        return 'present';
    }
    if (!isEmployedDuring(employee, date, date)) {
        return 'not_due';
    }
    if (leaveRequest) {
        return 'on_leave';
    }
    if (holiday) {
        return 'holiday';
    }
    return isAttendanceDue ? 'absent' : 'not_due';
};

/**
 * Returns { id, employee, days, workedMinutes } for each employee who was employed or present from
 * `from` to `to`. A day is { date, status, shifts, leaveRequest, holiday }, and its status one of
 * 'present', 'on_leave', 'holiday', 'absent' and 'not_due'. Without `hasAllShifts`, a missing shift
 * is no evidence of absence.
 */
export const buildAttendanceRows = (
    { from, to, today },
    { employees, shifts, approvedLeave, calendar, hasAllShifts = true },
) => {
    const shiftsByEmployeeId = groupByField(shifts, 'employeeId');
    const leaveByEmployeeId = groupByField(approvedLeave, 'employeeId');
    const calendarDays = listDates(from, to).map((date) => ({
        date,
        holiday: calendar.holidaysByDate.get(date),
        isAttendanceDue: hasAllShifts && date <= today && isWorkingDay(date, calendar),
    }));

    const buildRow = (employee) => {
        const employeeShifts = shiftsByEmployeeId.get(employee.id) ?? [];
        const employeeLeave = leaveByEmployeeId.get(employee.id) ?? [];
        const days = calendarDays
            .map((day) => ({
                ...day,
                shifts: employeeShifts.filter(({ date }) => date === day.date),
                leaveRequest: employeeLeave.find((request) =>
                    getLeaveDates(request, calendar).includes(day.date),
                ),
            }))
            .map((day) => ({ ...day, status: getDayStatus(day, employee) }));
        return { id: employee.id, employee, days, workedMinutes: sumWorkedMinutes(employeeShifts) };
    };
    return employees
        .filter(
            (employee) =>
                isEmployedDuring(employee, from, to) || shiftsByEmployeeId.has(employee.id),
        )
        .map(buildRow);
};

export const summarizeAttendanceDays = (days) => {
    const countDays = (status) => days.filter((day) => day.status === status).length;
    return {
        presentCount: countDays('present'),
        onSiteCount: days.filter(({ shifts }) => shifts.some(({ onSite }) => onSite === 'yes'))
            .length,
        onLeaveCount: countDays('on_leave'),
        absentCount: countDays('absent'),
    };
};
