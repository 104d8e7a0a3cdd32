import fc from 'fast-check';

import { addCalendarDays } from '../dates.js';
import { buildWorkCalendar, getWeekRange, ISO_WEEKDAYS, listWorkingDates } from './workCalendar.js';

test('any 7 consecutive dates hold each weekday of the work week once', () => {
    const workWeekArbitrary = fc.subarray(ISO_WEEKDAYS, { minLength: 1 });
    const property = fc.property(workWeekArbitrary, fc.nat(3650), (workWeek, dayOffset) => {
        const start = addCalendarDays('2020-01-01', dayOffset);
        const calendar = buildWorkCalendar({ workWeek }, []);

        expect(listWorkingDates({ start, end: addCalendarDays(start, 6) }, calendar)).toHaveLength(
            workWeek.length,
        );
    });
    fc.assert(property, { seed: 1 });
});

test('a holiday on a day off removes no working date', () => {
    const calendar = buildWorkCalendar({ workWeek: [1, 2, 3, 4, 5] }, [{ date: '2027-01-09' }]);

    expect(listWorkingDates({ start: '2027-01-08', end: '2027-01-11' }, calendar)).toEqual([
        '2027-01-08',
        '2027-01-11',
    ]);
});

test.each([
    [[1, 2, 3, 4, 5], '2027-01-04'],
    [[1, 2, 3, 4, 7], '2027-01-03'],
    [[1, 2, 3, 4, 6, 7], '2027-01-02'],
    [ISO_WEEKDAYS, '2027-01-04'],
])('with workWeek %j the week of Wednesday 2027-01-06 starts on %s', (workWeek, expectedDate) => {
    expect(getWeekRange('2027-01-06', { workWeek }).from).toBe(expectedDate);
});
