import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import {
    assertNoShiftOverlap,
    assertValidShiftTimes,
    isPlainClockOut,
    isReceivedLate,
} from '@firmstead/domain/hr/shifts';
import { getLocalDate } from '@firmstead/domain/timeZones';
import {
    attendanceRepository,
    findNearbyShifts,
    findTimesheetRows,
} from './attendance.repository.js';
import { findLeaveTypes } from './leaveTypes.repository.js';
import { assertRolePermission, getTargetEmployee } from './ownRecords.service.js';

const assertShiftAllowed = async (context, shift, { endDate }) => {
    assertValidShiftTimes(shift, context.now);
    if (endDate && shift.date > endDate) {
        throw new RuleViolationError(
            'shift_after_employment',
            `date ${shift.date} is after the employee's endDate ${endDate}`,
            { clockIn: 'That’s after the last day of employment.' },
        );
    }
    assertNoShiftOverlap(shift, await findNearbyShifts(context, shift));
};

const assertCorrectionAllowed = (context, { correctionReason }) => {
    assertRolePermission(context, 'attendance.update', {
        clockOut: 'Ask HR to correct this shift.',
    });
    if (!correctionReason) {
        throw new RuleViolationError(
            'correction_reason_required',
            'correctionReason is required for any change other than a clock-out',
            { correctionReason: 'Say why this shift is being corrected.' },
        );
    }
};

/** The server cannot tell an offline tap from a backdated one, so it marks both for HR. */
const buildLateMark = ({ membership, now }, employee, times) =>
    employee.id === membership.employeeId && isReceivedLate(times, now)
        ? { receivedLateAt: now.toISOString() }
        : {};

export const createShift = async (context, input) => {
    const employee = await getTargetEmployee(context, input, 'attendance.create');
    const clockIn = input.clockIn ?? context.now.toISOString();
    const date = getLocalDate(clockIn, context.organization.timeZone);
    const shift = { ...input, employeeId: employee.id, clockIn, date };

    await assertShiftAllowed(context, shift, employee);
    if (shift.clockOut && !isPlainClockOut({ clockIn }, { clockOut: shift.clockOut })) {
        assertRolePermission(context, 'attendance.create', {
            clockOut: 'Ask HR to record a shift this long.',
        });
    }
    return attendanceRepository.insertRecord(context, {
        ...shift,
        ...buildLateMark(context, employee, shift),
    });
};

export const updateShift = async (context, shift, input) => {
    const employee = await getTargetEmployee(context, shift, 'attendance.update');
    const changes = getChangedFields(shift, input);
    if (Object.keys(changes).length === 0) {
        return shift;
    }
    if (!isPlainClockOut(shift, changes)) {
        assertCorrectionAllowed(context, { ...shift, ...changes });
    }
    const date = changes.clockIn
        ? getLocalDate(changes.clockIn, context.organization.timeZone)
        : shift.date;
    await assertShiftAllowed(context, { ...shift, ...changes, date }, employee);
    return attendanceRepository.updateRecord(context, shift, {
        ...changes,
        date,
        ...buildLateMark(context, employee, changes),
    });
};

export const getTimesheet = async (context, period) => ({
    ...period,
    leaveTypes: (await findLeaveTypes(context)).map(({ id, name }) => ({ id, name })),
    rows: await findTimesheetRows(context, period),
});
