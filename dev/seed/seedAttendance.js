// Every employee's shifts, with random absences, off-site clock-ins and missed clock-outs.
import { addMinutes } from 'date-fns/addMinutes';

import { addCalendarDays } from '@firmstead/domain/dates';
import { buildAttendanceRows } from '@firmstead/domain/hr/attendanceGrid';
import { buildTimestamp } from '@firmstead/domain/timeZones';
import { attendanceRepository } from '../../server/src/modules/hr/attendance.repository.js';
import { loadWorkCalendar } from '../../server/src/modules/hr/holidays.repository.js';
import { leaveRequestRepository } from '../../server/src/modules/hr/leave.repository.js';

const ABSENCE_RATE = 0.015;
// Only the site crew misses clock-outs, and HR has corrected the older ones.
const MISSED_CLOCK_OUT_RATE = 0.1;
const MISSED_CLOCK_OUT_MAX_AGE_DAYS = 7;
const ON_SITE_VALUES = [...Array(14).fill('yes'), 'no', 'unknown'];

const buildShift = ({ organization, today }, random, { employee, date }) => {
    const earliestStart = buildTimestamp(date, '07:45', organization.timeZone);
    const clockIn = addMinutes(earliestStart, random.getInteger(0, 35));
    const clockOut = addMinutes(clockIn, random.getInteger(520, 565));
    const isClockOutMissed =
        employee.department === 'Site crew' &&
        date >= addCalendarDays(today, -MISSED_CLOCK_OUT_MAX_AGE_DAYS) &&
        random.getNumber() < MISSED_CLOCK_OUT_RATE;
    return {
        employeeId: employee.id,
        date,
        clockIn,
        clockOut: isClockOutMissed || clockOut > Date.now() ? null : clockOut,
        onSite: random.pickItem(ON_SITE_VALUES),
    };
};

const seedShifts = async (context, { today, startDate, employees, employeesByRole, random }) => {
    const leaveRequests = await leaveRequestRepository.findRecords(context);
    // Without shifts, each day on which an employee was due at work has status 'absent'.
    const rows = buildAttendanceRows(
        { from: startDate, to: today, today },
        {
            employees,
            shifts: [],
            approvedLeave: leaveRequests.filter(({ status }) => status === 'approved'),
            calendar: await loadWorkCalendar(context),
        },
    );
    for (const { employee, days } of rows) {
        const shifts = days
            .filter(({ status }) => status === 'absent' && random.getNumber() >= ABSENCE_RATE)
            // The employee login has today's clock-in still to do.
            .filter(({ date }) => employee !== employeesByRole.employee || date < today)
            .map(({ date }) => buildShift(context, random, { employee, date }))
            .filter(({ clockIn }) => clockIn <= Date.now());
        await attendanceRepository.insertRecords(context, shifts);
    }
};

export const seedAttendance = (demo) =>
    demo.runAsRole('hr', demo.today, (context) => seedShifts(context, demo));
