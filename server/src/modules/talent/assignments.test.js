import { sortRecords } from '@firmstead/domain/listQuery';
import {
    assignmentResource,
    buildDueAssignmentsQuery,
    buildOverdueAssignmentsQuery,
} from '@firmstead/domain/talent/training';
import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    readBody,
} from '../../../../test/support/clients.js';
import { createAssignment, createCourse } from '../../../../test/support/talent.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const TODAY = '2027-01-08';
const COMPLETED_AT = '2027-01-05T04:00:00.000Z';

const api = setUpTestApi();
let admin;

const repeatAssignment = ({ courseId, employeeId }) =>
    admin.post('/assignments', { courseId, employeeId });

beforeEach(async () => {
    api.setNow(`${TODAY}T04:00:00Z`);
    admin = await createTestOrganization(api);
});

test('returns 422 when the employee has an incomplete assignment of the course', async () => {
    const response = await repeatAssignment(await createAssignment(admin));

    expect(response.body.error.code).toBe('course_already_assigned');
});

test('assigns a completed course again', async () => {
    const assignment = await createAssignment(admin, { completedAt: COMPLETED_AT });

    expect((await repeatAssignment(assignment)).status).toBe(201);
});

test('returns 422 when reopening an assignment of a course that was assigned again', async () => {
    const assignment = await createAssignment(admin, { completedAt: COMPLETED_AT });
    await readBody(repeatAssignment(assignment));

    const response = await admin.patch(`/assignments/${assignment.id}`, { completedAt: null });

    expect(response.body.error.code).toBe('course_already_assigned');
});

test('returns 422 for a terminated employee', async () => {
    const employeeId = (await createTestEmployee(admin, { endDate: '2026-12-31' })).id;
    const courseId = (await createCourse(admin)).id;

    const response = await admin.post('/assignments', { courseId, employeeId });

    expect(response.body.error.code).toBe('employee_not_active');
});

describe('sorting by due', () => {
    const createAssignments = () =>
        Promise.all(
            [TODAY, null, '2027-01-07', null].map((due) => createAssignment(admin, { due })),
        );

    test('pages through assignments without a due date last', async () => {
        await createAssignments();
        const query = { sort: 'due', limit: 3 };

        const { items, nextCursor } = await readBody(admin.get('/assignments', query));
        const lastPage = await readBody(
            admin.get('/assignments', { ...query, cursor: nextCursor }),
        );

        const dueDates = [...items, ...lastPage.items].map(({ due }) => due);
        expect(dueDates).toEqual(['2027-01-07', TODAY, null, null]);
    });

    test('has the order that the app computes', async () => {
        const assignments = await createAssignments();

        const { items } = await readBody(admin.get('/assignments', { sort: 'due' }));

        expect(items).toEqual(sortRecords(assignmentResource, assignments, { sort: 'due' }));
    });
});

test('an employee lists only their own assignments', async () => {
    const { id, employeeId } = await createAssignment(admin);
    await createAssignment(admin);
    const member = await createTestMember(admin, { role: 'employee', employeeId });

    const { items } = await readBody(member.get('/assignments'));

    expect(items).toMatchObject([{ id, courseTitle: 'First aid', courseHours: 7.5 }]);
});

describe('a course with completed, overdue and upcoming assignments', () => {
    let courseId;

    beforeEach(async () => {
        courseId = (await createCourse(admin)).id;
        await createAssignment(admin, { courseId, due: '2027-01-01', completedAt: COMPLETED_AT });
        for (const due of ['2027-01-07', TODAY, '2027-01-16']) {
            await createAssignment(admin, { courseId, due });
        }
    });

    test('reports its progress', async () => {
        const course = await readBody(admin.get(`/courses/${courseId}`));

        expect(course).toMatchObject({ assignedCount: 4, completedCount: 1, overdueCount: 1 });
    });

    test.each([
        ['due', buildDueAssignmentsQuery, ['2027-01-07', TODAY]],
        ['overdue', buildOverdueAssignmentsQuery, ['2027-01-07']],
    ])('lists the %s ones', async (_description, buildQuery, expectedDates) => {
        const { items } = await readBody(
            admin.get('/assignments', { ...buildQuery(TODAY), sort: 'due' }),
        );

        expect(items.map(({ due }) => due)).toEqual(expectedDates);
    });
});
