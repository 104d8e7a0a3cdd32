/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { buildShiftTimestamps } from '@firmstead/domain/hr/shifts';
import { describeOutcome, listItems, readBody } from '../../../../test/support/clients.js';
import {
    createApprovedLeave,
    createHrFixture,
    createPendingLeave,
    createShift,
    getAnnualBalance,
    setLeaveStatus,
} from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();

const getTimesheetRow = async (admin, from, to) =>
    (await readBody(admin.get('/timesheet', { from, to }))).rows[0];

describe.each([
    ['Asia/Dhaka', -360],
    ['America/Los_Angeles', 480],
])('with the process in %s', (processTimeZone, expectedOffsetMinutes) => {
    beforeAll(() => global.setProcessTimeZone(processTimeZone));

    test('local dates use that time zone', () => {
        expect(new Date(2027, 0, 8).getTimezoneOffset()).toBe(expectedOffsetMinutes);
    });

    test('counts Monday to Wednesday as 3 days', async () => {
        const fixture = await createHrFixture(api);

        const request = await createPendingLeave(fixture, {
            start: '2027-01-11',
            end: '2027-01-13',
        });

        expect(request).toMatchObject({
            days: 3,
            workingDates: ['2027-01-11', '2027-01-12', '2027-01-13'],
        });
    });

    test('counts Friday to Monday across a daylight saving change as 2 days', async () => {
        const fixture = await createHrFixture(api);

        const request = await createPendingLeave(fixture, {
            start: '2027-03-12',
            end: '2027-03-15',
        });

        expect(request.workingDates).toEqual(['2027-03-12', '2027-03-15']);
    });

    test('takes 28 December 2026 to 5 January 2027 as 4 days of 2026 and 3 of 2027', async () => {
        const fixture = await createHrFixture(api, { annualDays: 20 });

        await createApprovedLeave(fixture, { start: '2026-12-28', end: '2027-01-05' });

        expect((await getAnnualBalance(fixture, 2026)).remainingDays).toBe(16);
        expect((await getAnnualBalance(fixture, 2027)).remainingDays).toBe(17);
    });

    test('rejects the second approval of two 3-day requests with 5 days left', async () => {
        const fixture = await createHrFixture(api, { annualDays: 5 });
        const secondRequest = await createPendingLeave(fixture, {
            start: '2027-01-18',
            end: '2027-01-20',
        });
        await createApprovedLeave(fixture, { start: '2027-01-11', end: '2027-01-13' });

        const response = await setLeaveStatus(fixture.admin, secondRequest, 'approved');

        expect(describeOutcome(response)).toBe('422 leave_exceeds_balance');
    });

    test('lists a 05:30 clock-in on 1 July in Dhaka under 1 July', async () => {
        const { member } = await createHrFixture(api, { timeZone: 'Asia/Dhaka' });

        const shift = await createShift(member, { clockIn: '2026-06-30T23:30:00Z' });

        expect(
            await listItems(member, '/attendance', { from: '2026-07-01', to: '2026-07-01' }),
        ).toEqual([shift]);
    });

    test('measures 22:00 to 06:00 from 31 October 2026 in New York as 9 hours of that day', async () => {
        const { admin, member } = await createHrFixture(api, { timeZone: 'America/New_York' });
        const localTimes = { date: '2026-10-31', clockInTime: '22:00', clockOutTime: '06:00' };

        await createShift(member, buildShiftTimestamps(localTimes, 'America/New_York'));

        expect(await getTimesheetRow(admin, '2026-10-31', '2026-10-31')).toMatchObject({
            workedMinutes: 9 * 60,
            presentDays: 1,
        });
    });

    describe('a shift that has been open for 16 hours', () => {
        let fixture;
        let shift;

        beforeEach(async () => {
            fixture = await createHrFixture(api);
            shift = await createShift(fixture.member, { clockIn: '2027-01-07T18:00:00+06:00' });
        });

        test('is flagged', async () => {
            expect(
                await listItems(fixture.admin, '/attendance', { isClockOutMissed: true }),
            ).toEqual([shift]);
        });

        test('counts no hours', async () => {
            expect(await getTimesheetRow(fixture.admin, '2027-01-07', '2027-01-07')).toMatchObject({
                workedMinutes: 0,
                missedClockOutCount: 1,
            });
        });

        test('does not block a clock-in', async () => {
            expect((await fixture.member.post('/attendance', {})).status).toBe(201);
        });
    });

    describe.each([
        ['2027-01-15T23:59:00+06:00', 'active', 200],
        ['2027-01-16T00:00:00+06:00', 'terminated', 403],
    ])('at %s an employee with endDate 2027-01-15', (now, expectedStatus, expectedHttpStatus) => {
        let fixture;
        let path;

        beforeEach(async () => {
            fixture = await createHrFixture(api);
            path = `/employees/${fixture.member.employee.id}`;
            await readBody(fixture.admin.patch(path, { endDate: '2027-01-15' }));
            api.setNow(now);
        });

        test(`has status ${expectedStatus}`, async () => {
            expect((await fixture.admin.get(path)).body.status).toBe(expectedStatus);
        });

        test(`gets ${expectedHttpStatus} for their own record`, async () => {
            expect((await fixture.member.get(path)).status).toBe(expectedHttpStatus);
        });
    });
});
