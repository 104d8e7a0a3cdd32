// An organization with records of every resource, created through the API.
import { getAccountIds } from './accounting.js';
import { createAttachment } from './attachments.js';
import { createTestOrganization, generateEmail, readBody } from './clients.js';

export const POPULATED_SALARY = 7_654_321;

const addEmployeeRecords = async ({ addRecord, text }) => {
    const { id: employeeId } = await addRecord('employees', {
        name: text,
        hireDate: '2020-01-01',
        salary: POPULATED_SALARY,
    });
    await addRecord('attendance', { employeeId, clockIn: '2026-03-09T03:00:00Z' });
    await addRecord('holidays', { name: text, date: '2026-03-26' });
    const { id: typeId } = await addRecord('leave-types', { name: text, annualDays: 20 });
    await addRecord('leave-requests', {
        employeeId,
        typeId,
        start: '2026-04-06',
        end: '2026-04-08',
    });
    await addRecord('leave-adjustments', { employeeId, typeId, year: 2026, days: 2, reason: text });
    const { id: cycleId } = await addRecord('review-cycles', { name: text, criteria: ['Safety'] });
    await addRecord('reviews', { cycleId, employeeId, scores: { Safety: 4 }, comment: text });
    const { id: courseId } = await addRecord('courses', { title: text });
    await addRecord('assignments', { courseId, employeeId });
    const { id: openingId } = await addRecord('openings', { title: text });
    await addRecord('candidates', { openingId, name: text });
    const { id: goalId } = await addRecord('goals', {
        title: text,
        ownerId: employeeId,
        target: 100,
        startDate: '2026-01-01',
        due: '2026-12-31',
    });
    await addRecord('strategies', { goalId, text });
    await addRecord('employees', {
        name: `${text} junior`,
        hireDate: '2024-01-01',
        managerId: employeeId,
    });
};

const addCustomerRecords = async ({ admin, addRecord, text }) => {
    const { id: customerId } = await addRecord('customers', { name: text });
    await addRecord('contacts', { customerId, name: text });
    await addRecord('interactions', { customerId, type: 'call', summary: text });
    await addRecord('deals', { customerId, title: text, value: 375_000 });

    const lines = [{ desc: text, qty: 2, unitPrice: 5000 }];
    const invoice = {
        customerId,
        lines,
        taxRate: 10,
        issueDate: '2026-03-02',
        dueDate: '2026-04-01',
    };
    const { id: invoiceId } = await addRecord('invoices', invoice);
    await readBody(admin.post(`/invoices/${invoiceId}/issue`));
    await addRecord('payments', { invoiceId, amount: 6000, date: '2026-03-03' });
    await addRecord('credit-notes', { invoiceId, amount: 2200, date: '2026-03-04' });
    await addRecord('invoices', invoice);
};

const addLedgerRecords = async ({ admin, addRecord, text }) => {
    const { Cash: cashId } = await getAccountIds(admin);
    const { id: accountId } = await addRecord('accounts', {
        code: '9900',
        name: text,
        type: 'expense',
    });
    const lines = [
        { accountId, debit: 1000 },
        { accountId: cashId, credit: 1000 },
    ];
    const entry = { date: '2026-03-05', memo: text, lines };
    const { id: entryId } = await addRecord('journal', entry);
    await readBody(admin.post(`/journal/${entryId}/post`));
    await addRecord('journal', entry);
    await addRecord('budgets', { fiscalYear: 2026, accountId, monthly: Array(12).fill(1000) });
    const { id: attachmentId } = await createAttachment(admin, { name: `${text}.pdf` });
    await addRecord('obligations', { title: text, dueDate: '2026-03-15', attachmentId });
};

/** Resolves to the `admin` client and `records` by resource name. Each record's name is `text`. */
export const createPopulatedOrganization = async (api, text) => {
    const admin = await createTestOrganization(api, { name: text });
    const records = {
        organizations: [admin.organization],
        memberships: [admin.membership],
        attachments: [await createAttachment(admin, { name: `${text}.pdf` })],
    };
    const addRecord = async (resourceName, body) => {
        const record = await readBody(admin.post(`/${resourceName}`, body));
        records[resourceName] = [...(records[resourceName] ?? []), record];
        return record;
    };

    await addRecord('memberships', { email: generateEmail(), role: 'sales' });
    for (const addRecords of [addEmployeeRecords, addCustomerRecords, addLedgerRecords]) {
        await addRecords({ admin, addRecord, text });
    }
    return { admin, records };
};
