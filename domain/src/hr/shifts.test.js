import { assertNoShiftOverlap, buildShiftTimestamps, isClockOutMissed } from './shifts.js';

const buildShift = (id, [clockInTime, clockOutTime]) => ({
    id,
    ...buildShiftTimestamps({ date: '2027-01-07', clockInTime, clockOutTime }, 'UTC'),
});

const checkOverlap = (times, storedTimes) =>
    assertNoShiftOverlap(buildShift('new', times), [buildShift('stored', storedTimes)]);

test.each([
    ['2027-01-07T21:59:59Z', false],
    ['2027-01-07T22:00:00Z', true],
])('at %s isClockOutMissed of a 06:00 clock-in is %s', (now, expectedResult) => {
    expect(isClockOutMissed(buildShift('open', ['06:00']), now)).toBe(expectedResult);
});

test.each([
    [
        ['11:00', '14:00'],
        ['08:00', '12:00'],
    ],
    [
        ['07:00', '18:00'],
        ['08:00', '12:00'],
    ],
    [['09:00'], ['08:00', '12:00']],
    [['09:00'], ['08:00']],
    [['07:00'], ['08:00']],
])('shift %j overlaps stored shift %j', (times, storedTimes) => {
    expect(() => checkOverlap(times, storedTimes)).toThrow('overlaps shift stored');
});

test.each([
    [
        ['12:00', '14:00'],
        ['08:00', '12:00'],
    ],
    [['06:00', '08:00'], ['08:00']],
    [['08:00'], ['13:00', '17:00']],
])('shift %j does not overlap stored shift %j', (times, storedTimes) => {
    expect(() => checkOverlap(times, storedTimes)).not.toThrow();
});
