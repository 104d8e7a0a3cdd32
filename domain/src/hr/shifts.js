// A shift is one attendance record. It belongs to its local clock-in day, and lasts its elapsed time.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays } from '../dates.js';
import { RuleViolationError } from '../errors.js';
import { buildTimestamp } from '../timeZones.js';

export const MISSED_CLOCK_OUT_HOURS = 16;
export const MAX_SHIFT_HOURS = 24;

// Allows for a device clock that is wrong, and for recording today's shift before it ends.
const MAX_HOURS_AHEAD = 12;

// Allows for a slow connection, and for a device clock that is slightly behind.
const MAX_PUNCTUAL_DELAY_MINUTES = 15;

const calculateElapsedMs = (start, end) => new Date(end) - new Date(start);

const calculateElapsedHours = (start, end) => calculateElapsedMs(start, end) / millisecondsInHour;

export const calculateElapsedMinutes = (start, end) =>
    Math.max(0, Math.round(calculateElapsedMs(start, end) / millisecondsInMinute));

/** Whether `clockIn` or `clockOut` reaches the server too late for its clock to confirm them. */
export const isReceivedLate = ({ clockIn, clockOut }, now) =>
    [clockIn, clockOut].some(
        (time) => time && calculateElapsedMinutes(time, now) > MAX_PUNCTUAL_DELAY_MINUTES,
    );

/** A shift without a clock-out counts no time. */
export const sumWorkedMinutes = (shifts) =>
    shifts
        .filter(({ clockOut }) => clockOut)
        .reduce(
            (total, shift) => total + calculateElapsedMinutes(shift.clockIn, shift.clockOut),
            0,
        );

export const isShiftOpen = ({ clockIn, clockOut }, now) =>
    !clockOut && calculateElapsedHours(clockIn, now) < MISSED_CLOCK_OUT_HOURS;

export const isClockOutMissed = (shift, now) => !shift.clockOut && !isShiftOpen(shift, now);

/**
 * Whether `changes` only close a shift that was open at `changes.clockOut`, however late an
 * offline write arrives. Any other change is a correction.
 */
export const isPlainClockOut = (shift, { clockOut, ...otherChanges }) =>
    Boolean(clockOut) && isShiftOpen(shift, clockOut) && Object.keys(otherChanges).length === 0;

/** Times are 'HH:mm'. A `clockOutTime` before `clockInTime` is on the next day. */
export const buildShiftTimestamps = ({ date, clockInTime, clockOutTime }, timeZone) => {
    const clockOutDate = clockOutTime < clockInTime ? addCalendarDays(date, 1) : date;
    return {
        clockIn: buildTimestamp(date, clockInTime, timeZone),
        clockOut: clockOutTime ? buildTimestamp(clockOutDate, clockOutTime, timeZone) : null,
    };
};

export const assertValidShiftTimes = (shift, now) => {
    const { clockIn, clockOut } = shift;
    const futureField = ['clockIn', 'clockOut'].find(
        (name) => shift[name] && calculateElapsedHours(now, shift[name]) > MAX_HOURS_AHEAD,
    );
    if (futureField) {
        throw new RuleViolationError(
            'shift_in_future',
            `${futureField} ${shift[futureField]} is more than ${MAX_HOURS_AHEAD} hours ahead`,
            { [futureField]: 'That time is in the future. Check the date.' },
        );
    }
    const hourCount = calculateElapsedHours(clockIn, clockOut ?? clockIn);
    if (hourCount < 0 || hourCount > MAX_SHIFT_HOURS) {
        throw new RuleViolationError(
            'invalid_shift_duration',
            `clockOut ${clockOut} is not within ${MAX_SHIFT_HOURS} hours after clockIn ${clockIn}`,
            { clockOut: `A shift must end within ${MAX_SHIFT_HOURS} hours after it starts.` },
        );
    }
};

const containsInstant = (shift, instant) =>
    shift.clockIn <= instant &&
    (shift.clockOut ? instant < shift.clockOut : isShiftOpen(shift, instant));

// An open shift may yet end before a later, closed one: its clock-out can still be in a write queue.
const overlapsShift = (shift, other) =>
    containsInstant(other, shift.clockIn) ||
    (containsInstant(shift, other.clockIn) && Boolean(shift.clockOut || !other.clockOut));

export const assertNoShiftOverlap = (shift, employeeShifts) => {
    const other = employeeShifts.find(
        (candidate) => candidate.id !== shift.id && overlapsShift(shift, candidate),
    );
    if (other) {
        throw new RuleViolationError(
            'shift_overlap',
            `the shift with clockIn ${shift.clockIn} overlaps shift ${other.id}`,
            {
                clockIn: other.clockOut
                    ? 'That overlaps another shift.'
                    : 'Another shift is still open. It needs a clock-out first.',
            },
        );
    }
};
