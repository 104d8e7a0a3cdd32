// Builders for HR tests.
import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    listItems,
    readBody,
} from './clients.js';

export const MONDAY_TO_WEDNESDAY = { start: '2027-01-11', end: '2027-01-13' };

/** Returns a client for a new member, with the `employee` that they are linked to. */
export const createLinkedMember = async (admin, { role = 'employee', ...fields } = {}) => {
    const employee = await createTestEmployee(admin, fields);
    const member = await createTestMember(admin, {
        role,
        employeeId: employee.id,
        name: employee.name,
    });
    return { ...member, employee };
};

/** Returns an `admin`, a linked `member` and the `annualLeave` type. */
export const createHrFixture = async (api, { annualDays = 20, ...organizationFields } = {}) => {
    const admin = await createTestOrganization(api, organizationFields);
    const member = await createLinkedMember(admin, { name: 'Arif Hasan', salary: 6_200_000 });
    const [type] = await listItems(admin, '/leave-types', { search: 'Annual leave' });
    const annualLeave = await readBody(admin.patch(`/leave-types/${type.id}`, { annualDays }));
    return { admin, member, annualLeave };
};

/** Returns an object that holds a new createHrFixture result in each test. */
export const setUpHrFixture = (api, options) => {
    const fixture = {};
    beforeEach(async () => {
        Object.assign(fixture, await createHrFixture(api, options));
    });
    return fixture;
};

export const requestLeave = (client, type, fields) =>
    client.post('/leave-requests', { typeId: type.id, ...MONDAY_TO_WEDNESDAY, ...fields });

export const setLeaveStatus = (client, request, status) =>
    client.patch(`/leave-requests/${request.id}`, { status });

export const createPendingLeave = ({ member, annualLeave }, fields) =>
    readBody(requestLeave(member, annualLeave, fields));

export const createApprovedLeave = async (fixture, fields) =>
    readBody(setLeaveStatus(fixture.admin, await createPendingLeave(fixture, fields), 'approved'));

export const getAnnualBalance = async ({ member, annualLeave }, year = 2027) =>
    (await listItems(member, '/leave-balances', { year })).find(
        ({ typeId }) => typeId === annualLeave.id,
    );

export const createShift = (client, fields) => readBody(client.post('/attendance', fields));

export const createReviewCycle = (admin, fields) =>
    readBody(
        admin.post('/review-cycles', {
            name: 'Mid-year',
            criteria: ['Safety', 'Teamwork'],
            ...fields,
        }),
    );

/** Creates a fully scored draft for `member`, in a new cycle. */
export const createReview = async ({ admin, member }, fields) =>
    readBody(
        admin.post('/reviews', {
            cycleId: (await createReviewCycle(admin)).id,
            employeeId: member.employee.id,
            scores: { Safety: 4, Teamwork: 3 },
            ...fields,
        }),
    );
