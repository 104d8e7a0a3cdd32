// An organization with records in every list that Home counts, and beside each, one that is not.
import {
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
    createObligation,
    createPayment,
} from './accounting.js';
import { createTestEmployee, readBody } from './clients.js';
import { createDeal } from './crm.js';
import { createGoal } from './epm.js';
import {
    createHrFixture,
    createReview,
    createReviewCycle,
    createShift,
    requestLeave,
    setLeaveStatus,
} from './hr.js';
import { createAssignment, createCourse } from './talent.js';

const createHrRecords = async (fixture) => {
    const { admin, annualLeave } = fixture;
    const counted = { employeeId: (await createTestEmployee(admin, { name: 'Counted' })).id };
    const ignored = {
        employeeId: (await createTestEmployee(admin, { name: 'Ignored', salary: 100 })).id,
    };
    await readBody(requestLeave(admin, annualLeave, counted));
    await setLeaveStatus(
        admin,
        await readBody(requestLeave(admin, annualLeave, ignored)),
        'approved',
    );
    await createShift(admin, { ...counted, clockIn: '2027-01-06T08:00:00+06:00' });
    await createShift(admin, { ...ignored, clockIn: '2027-01-08T08:00:00+06:00' });
    await createReview(fixture, counted);
    await createReview(fixture, { ...ignored, status: 'submitted' });
};

const createMemberRecords = async (fixture) => {
    const { admin, member } = fixture;
    const submitReview = async (name) => {
        const cycle = await createReviewCycle(admin, { name });
        return createReview(fixture, { cycleId: cycle.id, status: 'submitted' });
    };
    const assignCourse = async (title, due) => {
        const course = await createCourse(admin, { title });
        await createAssignment(admin, { courseId: course.id, employeeId: member.employee.id, due });
    };
    await submitReview('Counted');
    await member.patch(`/reviews/${(await submitReview('Ignored')).id}`, {
        status: 'acknowledged',
    });
    await assignCourse('Counted', '2027-01-15');
    await assignCourse('Ignored', '2027-01-16');
};

const createSalesRecords = async ({ admin }) => {
    const counted = { customerId: (await createCustomer(admin, { name: 'Counted' })).id };
    const ignored = { customerId: (await createCustomer(admin, { name: 'Ignored' })).id };
    const issueDate = '2027-01-01';
    await createDraftInvoice(admin, counted);
    const invoice = await createIssuedInvoice(admin, {
        ...counted,
        issueDate,
        dueDate: '2027-01-07',
    });
    await createPayment(admin, invoice, { amount: 6000 });
    await createIssuedInvoice(admin, { ...ignored, issueDate, dueDate: '2027-01-08' });
    await createDeal(admin, { ...counted, stage: 'won' });
    await createDeal(admin, { ...ignored, stage: 'proposal' });
};

/**
 * Returns createHrFixture's result, with one record in each waiting item. That record shows the
 * name "Counted" in its list, and the record outside the item shows "Ignored".
 */
export const createHomeFixture = async (api) => {
    const fixture = await createHrFixture(api);
    const { admin } = fixture;
    await createHrRecords(fixture);
    await createMemberRecords(fixture);
    await createSalesRecords(fixture);
    await createObligation(admin, { title: 'Counted', dueDate: '2027-01-15' });
    await createObligation(admin, { title: 'Ignored', dueDate: '2027-01-16' });
    await createGoal(admin, { title: 'Ahead', current: 90 });
    await createGoal(admin, { title: 'Behind', current: 0 });
    return fixture;
};
