import { createTestMember, listItems, readBody } from '../../../../test/support/clients.js';
import {
    createHrFixture,
    createLinkedMember,
    createPendingLeave,
    createReview,
    createShift,
    requestLeave,
    setLeaveStatus,
} from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
const clients = {};
// The records of `owner`, by resource name.
const records = {};
let owner;
let annualLeave;

beforeAll(async () => {
    const fixture = await createHrFixture(api);
    const { admin } = fixture;
    ({ member: owner, annualLeave } = fixture);
    clients.hr = await createTestMember(admin, { role: 'hr' });
    for (const role of ['employee', 'executive', 'talent']) {
        clients[role] = await createLinkedMember(admin, { role, name: 'Maya Noor', salary: 100 });
    }
    records.employees = owner.employee;
    records.attendance = await createShift(owner, {});
    records.reviews = await createReview(fixture, { status: 'submitted' });
    records['leave-requests'] = await createPendingLeave(fixture);
    records['leave-adjustments'] = await readBody(
        admin.post('/leave-adjustments', {
            employeeId: owner.employee.id,
            typeId: annualLeave.id,
            year: 2027,
            days: 1,
            reason: 'Carry-over',
        }),
    );
});

const getRecordPath = (resourceName) => `/${resourceName}/${records[resourceName].id}`;

describe.each(['employees', 'attendance', 'leave-requests', 'leave-adjustments', 'reviews'])(
    'an employee’s record in %s',
    (resourceName) => {
        test('is listed for that employee', async () => {
            expect(await listItems(owner, `/${resourceName}`)).toMatchObject([
                { id: records[resourceName].id },
            ]);
        });

        test('is not listed for a colleague', async () => {
            const items = await listItems(clients.employee, `/${resourceName}`);

            expect(items.map(({ id }) => id)).not.toContain(records[resourceName].id);
        });

        test('returns 403 to a colleague', async () => {
            expect((await clients.employee.get(getRecordPath(resourceName))).status).toBe(403);
        });
    },
);

test('a colleague’s leave balances return 403', async () => {
    expect(
        (await clients.employee.get('/leave-balances', { employeeId: owner.employee.id })).status,
    ).toBe(403);
});

test.each([
    ['employees', { salary: 9_900_000 }],
    ['leave-requests', { status: 'approved' }],
    ['leave-requests', { status: 'rejected' }],
    ['reviews', { scores: { Safety: 5, Teamwork: 5 } }],
    ['reviews', { scores: { Safety: 5, Teamwork: 5 }, status: 'acknowledged' }],
    ['reviews', { comment: 'Excellent' }],
    ['reviews', { status: 'draft' }],
])(
    'an employee’s PATCH of their own record in %s with %j returns 403',
    async (resourceName, changes) => {
        expect((await owner.patch(getRecordPath(resourceName), changes)).status).toBe(403);
    },
);

test('a new leave request ignores status and days in its body', async () => {
    const response = await requestLeave(clients.employee, annualLeave, {
        status: 'approved',
        days: 0,
    });

    expect(response.body).toMatchObject({ status: 'pending', days: 3 });
});

describe.each(['employee', 'executive'])('a linked member with role %s gets 403', (role) => {
    test('when clocking in a colleague', async () => {
        expect(
            (await clients[role].post('/attendance', { employeeId: owner.employee.id })).status,
        ).toBe(403);
    });

    test('when clocking out a colleague', async () => {
        const response = await clients[role].patch(getRecordPath('attendance'), {
            clockOut: records.attendance.clockIn,
        });

        expect(response.status).toBe(403);
    });

    test('when requesting leave for a colleague', async () => {
        expect(
            (await requestLeave(clients[role], annualLeave, { employeeId: owner.employee.id }))
                .status,
        ).toBe(403);
    });

    test('when cancelling a colleague’s leave', async () => {
        expect(
            (await setLeaveStatus(clients[role], records['leave-requests'], 'cancelled')).status,
        ).toBe(403);
    });
});

describe('employee fields', () => {
    const readOwnerProfile = (client) => readBody(client.get(getRecordPath('employees')));

    test('HR reads the salary', async () => {
        expect((await readOwnerProfile(clients.hr)).salary).toBe(6_200_000);
    });

    test('an employee reads their own salary', async () => {
        expect((await readOwnerProfile(owner)).salary).toBe(6_200_000);
    });

    test('an executive reads every field except the salary', async () => {
        const { salary, ...expectedProfile } = owner.employee;

        expect(await readOwnerProfile(clients.executive)).toEqual(expectedProfile);
    });

    test('an executive’s list holds only their own salary', async () => {
        const employees = await listItems(clients.executive, '/employees');

        expect(employees.filter((employee) => 'salary' in employee)).toEqual([
            clients.executive.employee,
        ]);
    });

    test('talent reads only the directory', async () => {
        expect(Object.keys(await readOwnerProfile(clients.talent)).sort()).toEqual([
            'createdAt',
            'department',
            'id',
            'jobTitle',
            'name',
            'orgId',
            'status',
        ]);
    });

    test.each([
        ['executive', { hasSalary: false }],
        ['talent', { hasSalary: true }],
        ['talent', { sort: '-hireDate' }],
    ])('role %s gets 403 for query %j', async (role, query) => {
        expect((await clients[role].get('/employees', query)).status).toBe(403);
    });
});
