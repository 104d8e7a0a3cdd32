import {
    createTestEmployee,
    createTestMember,
    describeOutcome,
    listItems,
    readBody,
} from '../../../../test/support/clients.js';
import {
    createApprovedLeave,
    createLinkedMember,
    createPendingLeave,
    getAnnualBalance,
    requestLeave,
    setLeaveStatus,
    setUpHrFixture,
} from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

const createHoliday = (date) =>
    readBody(fixture.admin.post('/holidays', { name: 'Founding day', date }));

describe('a request that exceeds the balance', () => {
    let response;

    beforeEach(async () => {
        response = await requestLeave(fixture.member, fixture.annualLeave, {
            start: '2027-02-01',
            end: '2027-03-01',
        });
    });

    test('gets 422 with its days and the balance', () => {
        expect(response.status).toBe(422);
        expect(response.body.error.fieldErrors).toEqual({
            end: 'That’s 21 working days, but the balance is 20 days.',
        });
    });

    test('creates no record', async () => {
        expect(await listItems(fixture.admin, '/leave-requests')).toEqual([]);
    });
});

describe('a request', () => {
    test.each([
        ['2027-01-13', '2027-01-11', '422 leave_end_before_start'],
        ['2027-01-09', '2027-01-10', '422 leave_without_working_days'],
        ['2027-01-11', '2199-01-11', '422 leave_too_long'],
    ])('from %s to %s gets %s', async (start, end, expectedOutcome) => {
        expect(
            describeOutcome(
                await requestLeave(fixture.member, fixture.annualLeave, { start, end }),
            ),
        ).toBe(expectedOutcome);
    });

    test('that shares one day with approved leave gets 422', async () => {
        await createApprovedLeave(fixture, { start: '2027-01-11', end: '2027-01-13' });

        const response = await requestLeave(fixture.member, fixture.annualLeave, {
            start: '2027-01-13',
            end: '2027-01-14',
        });

        expect(describeOutcome(response)).toBe('422 leave_overlap');
    });

    test('that ends after the employee’s endDate gets 422', async () => {
        const employee = await createTestEmployee(fixture.admin, { endDate: '2027-01-12' });

        const response = await requestLeave(fixture.admin, fixture.annualLeave, {
            employeeId: employee.id,
            end: '2027-01-13',
        });

        expect(describeOutcome(response)).toBe('422 leave_after_employment');
    });

    test('of a type without annualDays has no cap', async () => {
        const type = await readBody(fixture.admin.post('/leave-types', { name: 'Sabbatical' }));

        const response = await requestLeave(fixture.member, type, {
            start: '2027-01-01',
            end: '2027-12-31',
        });

        expect(response.body.days).toBe(261);
    });

    test('counts the organization’s work week', async () => {
        await readBody(
            fixture.admin.patch(`/organizations/${fixture.admin.organization.id}`, {
                workWeek: [7, 1, 2, 3, 4],
            }),
        );

        const request = await createPendingLeave(fixture, {
            start: '2027-01-14',
            end: '2027-01-17',
        });

        expect(request.workingDates).toEqual(['2027-01-14', '2027-01-17']);
    });

    test('is recounted when the employee edits its dates', async () => {
        const request = await createPendingLeave(fixture, {
            start: '2027-01-11',
            end: '2027-01-13',
        });

        const response = await fixture.member.patch(`/leave-requests/${request.id}`, {
            end: '2027-01-15',
        });

        expect(response.body.days).toBe(5);
    });
});

describe('approval', () => {
    test('excludes a holiday that was added after the request', async () => {
        const request = await createPendingLeave(fixture);
        await createHoliday('2027-01-12');

        expect((await setLeaveStatus(fixture.admin, request, 'approved')).body.days).toBe(2);
    });

    test('fixes the count against later holidays', async () => {
        await createApprovedLeave(fixture);
        await createHoliday('2027-01-12');

        expect((await getAnnualBalance(fixture)).approvedDays).toBe(3);
    });

    test('gets 422 when overlapping leave was approved after the request', async () => {
        const request = await createPendingLeave(fixture);
        await createApprovedLeave(fixture);

        expect(describeOutcome(await setLeaveStatus(fixture.admin, request, 'approved'))).toBe(
            '422 leave_overlap',
        );
    });

    test('of four simultaneous 8-day requests against 20 days succeeds for two', async () => {
        const approvers = [fixture.admin, await createTestMember(fixture.admin, { role: 'hr' })];
        const requests = await Promise.all(
            [
                { start: '2027-02-01', end: '2027-02-10' },
                { start: '2027-02-15', end: '2027-02-24' },
                { start: '2027-03-01', end: '2027-03-10' },
                { start: '2027-03-15', end: '2027-03-24' },
            ].map((dates) => createPendingLeave(fixture, dates)),
        );

        const responses = await Promise.all(
            requests.map((request, index) =>
                setLeaveStatus(approvers[index % 2], request, 'approved'),
            ),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 422, 422]);
        expect((await getAnnualBalance(fixture)).remainingDays).toBe(4);
    });

    test.each(['rejected', 'cancelled'])('of a %s request gets 422', async (status) => {
        const request = await readBody(
            setLeaveStatus(fixture.admin, await createPendingLeave(fixture), status),
        );

        expect(describeOutcome(await setLeaveStatus(fixture.admin, request, 'approved'))).toBe(
            '422 invalid_leave_transition',
        );
    });

    test('of a manager’s own request gets 403 while another manager exists', async () => {
        const hrManager = await createLinkedMember(fixture.admin, { role: 'hr' });
        const request = await createPendingLeave({ ...fixture, member: hrManager });

        expect((await setLeaveStatus(hrManager, request, 'approved')).status).toBe(403);
    });

    test('of the only manager’s own request succeeds', async () => {
        const employee = await createTestEmployee(fixture.admin);
        await readBody(
            fixture.admin.patch(`/memberships/${fixture.admin.membership.id}`, {
                employeeId: employee.id,
            }),
        );
        const request = await createPendingLeave({ ...fixture, member: fixture.admin });

        expect((await setLeaveStatus(fixture.admin, request, 'approved')).status).toBe(200);
    });
});

test('a rejection stores its reason for the employee', async () => {
    const request = await createPendingLeave(fixture);

    await fixture.admin.patch(`/leave-requests/${request.id}`, {
        status: 'rejected',
        rejectionReason: 'Handover week',
    });

    expect(await listItems(fixture.member, '/leave-requests')).toMatchObject([
        { status: 'rejected', rejectionReason: 'Handover week' },
    ]);
});

describe('approved leave', () => {
    test('returns its days when the employee cancels before it starts', async () => {
        await readBody(
            setLeaveStatus(fixture.member, await createApprovedLeave(fixture), 'cancelled'),
        );

        expect((await getAnnualBalance(fixture)).remainingDays).toBe(20);
    });

    test('cannot be cancelled by the employee once it has started', async () => {
        const request = await createApprovedLeave(fixture, { start: '2027-01-08' });

        expect((await setLeaveStatus(fixture.member, request, 'cancelled')).status).toBe(403);
    });

    test('cannot be extended by the employee', async () => {
        const request = await createApprovedLeave(fixture);

        expect(
            (await fixture.member.patch(`/leave-requests/${request.id}`, { end: '2027-01-15' }))
                .status,
        ).toBe(403);
    });

    test('does not count against itself when a manager moves it', async () => {
        const request = await createApprovedLeave(fixture, {
            start: '2027-02-01',
            end: '2027-02-26',
        });

        const response = await fixture.admin.patch(`/leave-requests/${request.id}`, {
            start: '2027-02-02',
            end: '2027-03-01',
        });

        expect(response.body).toMatchObject({ status: 'approved', days: 20 });
    });
});

describe('a balance', () => {
    const createAdjustment = (fields) =>
        fixture.admin.post('/leave-adjustments', {
            employeeId: fixture.member.employee.id,
            typeId: fixture.annualLeave.id,
            year: 2027,
            days: 2.5,
            reason: 'Carry-over',
            ...fields,
        });

    test('shows pending days without subtracting them', async () => {
        await createPendingLeave(fixture);

        expect(await getAnnualBalance(fixture)).toMatchObject({
            remainingDays: 20,
            pendingDays: 3,
        });
    });

    test('includes an adjustment in its year only', async () => {
        await readBody(createAdjustment({ year: 2027, days: 2.5 }));

        expect((await getAnnualBalance(fixture, 2027)).remainingDays).toBe(22.5);
        expect((await getAnnualBalance(fixture, 2028)).remainingDays).toBe(20);
    });

    test('cannot be adjusted without a reason', async () => {
        expect((await createAdjustment({ reason: ' ' })).body.error.fieldErrors).toEqual({
            reason: 'Fill this in.',
        });
    });

    test('cannot be adjusted for a type without annualDays', async () => {
        const [type] = await listItems(fixture.admin, '/leave-types', { search: 'Unpaid' });

        expect(describeOutcome(await createAdjustment({ typeId: type.id }))).toBe(
            '422 leave_type_uncapped',
        );
    });
});
