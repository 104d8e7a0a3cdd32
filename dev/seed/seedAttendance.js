// Recent shifts, with the odd absence, site visit and missed clock-out.
import { addMinutes } from 'date-fns/addMinutes';

import { addCalendarDays, addCalendarMonths, getMonthStart } from '@firmstead/domain/dates';
import { buildAttendanceRows } from '@firmstead/domain/hr/attendanceGrid';
import { buildTimestamp } from '@firmstead/domain/timeZones';
import { attendanceRepository } from '../../server/src/modules/hr/attendance.repository.js';
import { loadWorkCalendar } from '../../server/src/modules/hr/holidays.repository.js';
import { leaveRequestRepository } from '../../server/src/modules/hr/leave.repository.js';

const HISTORY_MONTH_COUNT = 4;
const ABSENCE_RATE = 0.03;
const MISSED_CLOCK_OUT_RATE = 0.03;
// Older missed clock-outs would have been corrected by now.
const MISSED_CLOCK_OUT_MAX_AGE_DAYS = 7;
const ON_SITE_VALUES = [...Array(14).fill('yes'), 'no', 'unknown'];

const buildShift = ({ organization, today }, random, { employee, date }) => {
    const earliestStart = buildTimestamp(date, '07:45', organization.timeZone);
    const clockIn = addMinutes(earliestStart, random.getInteger(0, 35));
    const clockOut = addMinutes(clockIn, random.getInteger(520, 565));
    const isClockOutMissed =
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

export const seedAttendance = async ({ runAsRole, today, employees, employeesByRole, random }) => {
    await runAsRole('hr', today, async (context) => {
        const from = addCalendarMonths(getMonthStart(today), -HISTORY_MONTH_COUNT);
        const leaveRequests = await leaveRequestRepository.findRecords(context);
        const rows = buildAttendanceRows(
            { from, to: today, today },
            {
                employees,
                shifts: [],
                approvedLeave: leaveRequests.filter(({ status }) => status === 'approved'),
                calendar: await loadWorkCalendar(context),
            },
        );
        const shifts = rows
            .flatMap(({ employee, days }) => days.map((day) => ({ ...day, employee })))
            .filter(({ status }) => status === 'absent' && random.getNumber() >= ABSENCE_RATE)
            // The employee login has today's clock-in still to do.
            .filter(({ employee, date }) => employee !== employeesByRole.employee || date < today)
            .map((day) => buildShift(context, random, day))
            .filter(({ clockIn }) => clockIn <= Date.now());
        await attendanceRepository.insertRecords(context, shifts);
    });
};
