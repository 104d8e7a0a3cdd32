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
    createShift,
    setUpHrFixture,
} from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

const patchEmployee = (client, employee, changes) =>
    client.patch(`/employees/${employee.id}`, changes);

describe('saving an employee', () => {
    test('needs only a name, and defaults hireDate to today', async () => {
        const response = await fixture.admin.post('/employees', { name: 'Maya Noor' });

        expect(response.body).toMatchObject({ status: 'active', hireDate: '2027-01-08' });
    });

    test.each([
        ['01711-234567', '+8801711234567'],
        ['+44 20 7946 0958', '+442079460958'],
    ])('stores phone %s as %s for country BD', async (phone, expectedPhone) => {
        expect((await createTestEmployee(fixture.admin, { phone })).phone).toBe(expectedPhone);
    });

    test('returns 422 for a phone with no E.164 form', async () => {
        const response = await patchEmployee(fixture.admin, fixture.member.employee, {
            phone: '12',
        });

        expect(describeOutcome(response)).toBe('422 invalid_phone');
    });

    test('returns 422 when managerId is the employee', async () => {
        const response = await patchEmployee(fixture.admin, fixture.member.employee, {
            managerId: fixture.member.employee.id,
        });

        expect(describeOutcome(response)).toBe('422 manager_cycle');
    });

    test('returns 422 when managerId is an indirect report', async () => {
        const report = await createTestEmployee(fixture.admin, {
            managerId: fixture.member.employee.id,
        });
        const indirectReport = await createTestEmployee(fixture.admin, { managerId: report.id });

        const response = await patchEmployee(fixture.admin, fixture.member.employee, {
            managerId: indirectReport.id,
        });

        expect(describeOutcome(response)).toBe('422 manager_cycle');
    });
});

test('hasSalary=false lists only employees without a salary', async () => {
    const employee = await createTestEmployee(fixture.admin, { name: 'Maya Noor' });

    expect(await listItems(fixture.admin, '/employees', { hasSalary: false })).toEqual([employee]);
});

test('returns 422 when deleting an employee with attendance', async () => {
    const employee = await createTestEmployee(fixture.admin);
    await createShift(fixture.admin, { employeeId: employee.id });

    expect(describeOutcome(await fixture.admin.delete(`/employees/${employee.id}`))).toBe(
        '422 record_in_use',
    );
});

describe('termination', () => {
    test('returns 422 when endDate precedes hireDate', async () => {
        const response = await patchEmployee(fixture.admin, fixture.member.employee, {
            endDate: '2019-12-31',
        });

        expect(describeOutcome(response)).toBe('422 end_before_hire');
    });

    test.each([
        ['2027-01-08', { status: 'cancelled' }],
        ['2027-01-12', { status: 'approved', end: '2027-01-12', days: 2 }],
        ['2027-01-13', { status: 'approved', end: '2027-01-13', days: 3 }],
    ])('on %s leaves the leave of 11 to 13 January as %j', async (endDate, expectedFields) => {
        await createApprovedLeave(fixture, { start: '2027-01-11', end: '2027-01-13' });

        await readBody(patchEmployee(fixture.admin, fixture.member.employee, { endDate }));

        expect(await listItems(fixture.admin, '/leave-requests')).toMatchObject([expectedFields]);
    });

    test('keeps the employee in the timesheets of past periods only', async () => {
        await readBody(
            patchEmployee(fixture.admin, fixture.member.employee, { endDate: '2026-12-15' }),
        );

        const december = await readBody(
            fixture.admin.get('/timesheet', { from: '2026-12-01', to: '2026-12-31' }),
        );
        const january = await readBody(
            fixture.admin.get('/timesheet', { from: '2027-01-01', to: '2027-01-31' }),
        );

        expect(december.rows).toHaveLength(1);
        expect(january.rows).toHaveLength(0);
    });

    test('of an admin returns 403 for HR', async () => {
        const otherAdmin = await createLinkedMember(fixture.admin, { role: 'admin' });
        const hrManager = await createTestMember(fixture.admin, { role: 'hr' });

        const response = await patchEmployee(hrManager, otherAdmin.employee, {
            endDate: '2027-01-31',
        });

        expect(response.status).toBe(403);
    });

    test('of the last admin returns 422', async () => {
        const employee = await createTestEmployee(fixture.admin);
        await readBody(
            fixture.admin.patch(`/memberships/${fixture.admin.membership.id}`, {
                employeeId: employee.id,
            }),
        );

        const response = await patchEmployee(fixture.admin, employee, { endDate: '2027-01-31' });

        expect(describeOutcome(response)).toBe('422 last_admin');
    });
});
