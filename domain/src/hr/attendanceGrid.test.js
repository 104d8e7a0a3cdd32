import { buildAttendanceRows } from './attendanceGrid.js';
import { buildWorkCalendar } from './workCalendar.js';

const EMPLOYEE = { id: 'arif', hireDate: '2027-01-04', endDate: null };

const DATA = {
    employees: [EMPLOYEE],
    shifts: [
        {
            employeeId: 'arif',
            date: '2027-01-04',
            clockIn: '2027-01-04T08:00:00Z',
            clockOut: '2027-01-04T16:30:00Z',
        },
    ],
    approvedLeave: [{ employeeId: 'arif', status: 'approved', workingDates: ['2027-01-05'] }],
    calendar: buildWorkCalendar({ workWeek: [1, 2, 3, 4, 5] }, [{ date: '2027-01-06' }]),
};

const PERIOD = { from: '2027-01-01', to: '2027-01-12', today: '2027-01-11' };

test.each([
    ['a day before hireDate', '2027-01-01', 'not_due'],
    ['a day with a shift', '2027-01-04', 'present'],
    ['a day of approved leave', '2027-01-05', 'on_leave'],
    ['a holiday', '2027-01-06', 'holiday'],
    ['a past working day without a shift', '2027-01-07', 'absent'],
    ['a Saturday', '2027-01-09', 'not_due'],
    ['a future working day', '2027-01-12', 'not_due'],
])('%s (%s) has status %s', (_description, date, expectedStatus) => {
    const [{ days }] = buildAttendanceRows(PERIOD, DATA);

    expect(days.find((day) => day.date === date).status).toBe(expectedStatus);
});

test('a row sums the minutes of its shifts', () => {
    expect(buildAttendanceRows(PERIOD, DATA)[0].workedMinutes).toBe(510);
});

test('an employee who left before the period has no row', () => {
    const employees = [{ id: 'omar', hireDate: '2020-01-01', endDate: '2026-12-31' }];

    expect(buildAttendanceRows(PERIOD, { ...DATA, employees })).toEqual([]);
});

test('no day is absent without hasAllShifts', () => {
    const [{ days }] = buildAttendanceRows(PERIOD, { ...DATA, hasAllShifts: false });

    expect(days.map(({ status }) => status)).not.toContain('absent');
});
