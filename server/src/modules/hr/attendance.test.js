import {
    createTestEmployee,
    describeOutcome,
    listItems,
    readBody,
} from '../../../../test/support/clients.js';
import { createApprovedLeave, createShift, setUpHrFixture } from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

const buildThursdayTime = (time) => new Date(`2027-01-07T${time}:00+06:00`).toISOString();

const buildThursdayShift = (startTime, endTime) => ({
    clockIn: buildThursdayTime(startTime),
    clockOut: endTime && buildThursdayTime(endTime),
});

const updateShift = (client, shift, changes) => client.patch(`/attendance/${shift.id}`, changes);

describe('clock-in', () => {
    test('defaults to the member’s employee, the current day and onSite unknown', async () => {
        expect(await createShift(fixture.member, {})).toMatchObject({
            employeeId: fixture.member.employee.id,
            date: '2027-01-08',
            clockOut: null,
            onSite: 'unknown',
        });
    });

    test('is accepted with onSite no', async () => {
        expect((await createShift(fixture.member, { onSite: 'no' })).onSite).toBe('no');
    });

    test('returns 422 for a body with coordinates', async () => {
        const response = await fixture.member.post('/attendance', {
            latitude: 23.8,
            longitude: 90.4,
        });

        expect(describeOutcome(response)).toBe('422 validation_failed');
    });

    test('returns 422 while a shift has been open for less than 16 hours', async () => {
        await createShift(fixture.member, buildThursdayShift('18:30'));

        expect(describeOutcome(await fixture.member.post('/attendance', {}))).toBe(
            '422 shift_overlap',
        );
    });

    test('returns 422 for a clockIn on a later day', async () => {
        const response = await fixture.member.post('/attendance', {
            clockIn: '2027-01-09T10:00:00+06:00',
        });

        expect(describeOutcome(response)).toBe('422 shift_in_future');
    });

    test('returns 422 without employeeId for an unlinked admin', async () => {
        expect(describeOutcome(await fixture.admin.post('/attendance', {}))).toBe(
            '422 employee_required',
        );
    });

    test('returns 422 after the employee’s endDate', async () => {
        const employee = await createTestEmployee(fixture.admin, { endDate: '2027-01-07' });

        const response = await fixture.admin.post('/attendance', { employeeId: employee.id });

        expect(describeOutcome(response)).toBe('422 shift_after_employment');
    });
});

describe('clock-out', () => {
    test('is accepted when it arrives a day after its clockOut time', async () => {
        const shift = await createShift(fixture.member, buildThursdayShift('08:00'));

        const response = await updateShift(fixture.member, shift, {
            clockOut: buildThursdayTime('17:00'),
        });

        expect(response.body).toMatchObject({
            clockOut: buildThursdayTime('17:00'),
            isClockOutMissed: false,
        });
    });

    test('returns 422 when clockOut precedes clockIn', async () => {
        const shift = await createShift(fixture.member, buildThursdayShift('08:00'));

        const response = await updateShift(fixture.member, shift, {
            clockOut: buildThursdayTime('07:59'),
        });

        expect(describeOutcome(response)).toBe('422 invalid_shift_duration');
    });

    test('returns 403 for an employee 16 hours after clockIn', async () => {
        const shift = await createShift(fixture.member, buildThursdayShift('06:00'));

        const response = await updateShift(fixture.member, shift, {
            clockOut: buildThursdayTime('22:00'),
        });

        expect(response.status).toBe(403);
    });
});

describe('a correction', () => {
    let shift;

    beforeEach(async () => {
        shift = await createShift(fixture.member, buildThursdayShift('08:00', '12:00'));
    });

    test('returns 422 without correctionReason', async () => {
        const response = await updateShift(fixture.admin, shift, {
            clockOut: buildThursdayTime('13:00'),
        });

        expect(describeOutcome(response)).toBe('422 correction_reason_required');
    });

    test('of clockIn moves the shift to that local day', async () => {
        const response = await updateShift(fixture.admin, shift, {
            clockIn: '2027-01-06T23:00:00+06:00',
            correctionReason: 'Night pour',
        });

        expect(response.body).toMatchObject({ date: '2027-01-06', correctionReason: 'Night pour' });
    });

    test('returns 422 when it overlaps another shift', async () => {
        await createShift(fixture.member, buildThursdayShift('13:00', '17:00'));

        const response = await updateShift(fixture.admin, shift, {
            clockOut: buildThursdayTime('13:01'),
            correctionReason: 'No lunch',
        });

        expect(describeOutcome(response)).toBe('422 shift_overlap');
    });

    test.each([
        { onSite: 'yes' },
        { clockIn: buildThursdayTime('07:00') },
        { clockOut: buildThursdayTime('18:00') },
        { clockOut: null },
    ])('to %j returns 403 for the employee', async (changes) => {
        const response = await updateShift(fixture.member, shift, {
            ...changes,
            correctionReason: 'Mistake',
        });

        expect(response.status).toBe(403);
    });
});

test('employeeIds lists only the shifts of those employees', async () => {
    const shift = await createShift(fixture.member, {});
    await createShift(fixture.admin, { employeeId: (await createTestEmployee(fixture.admin)).id });

    expect(
        await listItems(fixture.admin, '/attendance', { employeeIds: fixture.member.employee.id }),
    ).toEqual([shift]);
});

describe('the timesheet', () => {
    const getRows = async (from, to) =>
        (await readBody(fixture.admin.get('/timesheet', { from, to }))).rows;

    test('counts two shifts of one day as one day present', async () => {
        await createShift(fixture.member, buildThursdayShift('08:00', '12:00'));
        await createShift(fixture.member, buildThursdayShift('13:00', '17:30'));

        expect(await getRows('2027-01-01', '2027-01-31')).toMatchObject([
            { workedMinutes: 510, presentDays: 1 },
        ]);
    });

    test('counts only the leave days inside the period', async () => {
        await createApprovedLeave(fixture, { start: '2027-01-28', end: '2027-02-03' });

        expect(await getRows('2027-01-01', '2027-01-31')).toMatchObject([
            { leaveDays: 2, leaveDaysByTypeId: { [fixture.annualLeave.id]: 2 } },
        ]);
    });

    test('returns 422 when to precedes from', async () => {
        expect(
            (await fixture.admin.get('/timesheet', { from: '2027-02-01', to: '2027-01-31' }))
                .status,
        ).toBe(422);
    });
});

describe('receivedLateAt', () => {
    const RECEIPT_TIME = expect.stringMatching(/^2027-01-08T04:0/);

    test.each([
        ['09:50', null],
        ['09:00', RECEIPT_TIME],
    ])('of a member’s own clock-in for %s that arrives at 10:00', async (time, expected) => {
        const shift = await createShift(fixture.member, { clockIn: `2027-01-08T${time}:00+06:00` });

        expect(shift.receivedLateAt).toEqual(expected);
    });

    test('is null for a past shift that a manager records', async () => {
        const shift = await createShift(fixture.admin, {
            employeeId: fixture.member.employee.id,
            ...buildThursdayShift('09:00'),
        });

        expect(shift.receivedLateAt).toBeNull();
    });

    test('is set by a member’s backdated clock-out', async () => {
        const shift = await createShift(fixture.admin, {
            employeeId: fixture.member.employee.id,
            ...buildThursdayShift('09:00'),
        });

        const response = await updateShift(fixture.member, shift, {
            clockOut: buildThursdayTime('20:00'),
        });

        expect(response.body.receivedLateAt).toEqual(RECEIPT_TIME);
    });
});
