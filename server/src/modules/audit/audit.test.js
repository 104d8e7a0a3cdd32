import {
    createCustomer,
    createDraftInvoice,
    getAccountIds,
} from '../../../../test/support/accounting.js';
import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    listItems,
    readBody,
} from '../../../../test/support/clients.js';
import { createLinkedMember, createReview } from '../../../../test/support/hr.js';
import { importFile } from '../../../../test/support/imports.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

describe('history', () => {
    const createEmployeeWithRaise = async () => {
        const { id } = await createTestEmployee(admin, { salary: 500000 });
        return readBody(admin.patch(`/employees/${id}`, { salary: 600000 }));
    };

    test('lists events with their user and values, newest first', async () => {
        const { id } = await createEmployeeWithRaise();

        expect(await listItems(admin, `/employees/${id}/history`)).toMatchObject([
            {
                action: 'update',
                userName: 'Nadia Rahman',
                oldValues: { salary: 500000 },
                newValues: { salary: 600000 },
            },
            { action: 'create' },
        ]);
    });

    test.each(['executive', 'talent'])(
        'hides a salary and its change from role %s',
        async (role) => {
            const { id } = await createEmployeeWithRaise();

            const events = await listItems(
                await createTestMember(admin, { role }),
                `/employees/${id}/history`,
            );

            expect(events).toMatchObject([{ action: 'create' }]);
            expect(events[0].newValues).not.toHaveProperty('salary');
        },
    );

    test("returns 403 to an employee for a colleague's history", async () => {
        const { id } = await createTestEmployee(admin);
        const member = await createLinkedMember(admin);

        expect((await member.get(`/employees/${id}/history`)).status).toBe(403);
    });

    test('returns 403 to an employee for the history of their draft review', async () => {
        const member = await createLinkedMember(admin);
        const { id } = await createReview({ admin, member }, { status: 'draft' });

        expect((await member.get(`/reviews/${id}/history`)).status).toBe(403);
    });

    test("hides a submitted review's draft comments from its employee", async () => {
        const member = await createLinkedMember(admin);
        const { id, criteria } = await createReview(
            { admin, member },
            { status: 'draft', comment: 'First thoughts' },
        );
        const scores = Object.fromEntries(criteria.map((criterion) => [criterion, 4]));
        await readBody(
            admin.patch(`/reviews/${id}`, { scores, comment: 'Good year', status: 'submitted' }),
        );

        const events = await listItems(member, `/reviews/${id}/history`);

        expect(JSON.stringify(events)).not.toContain('First thoughts');
    });

    test('names only the referenced records that the role may read', async () => {
        const { Income: incomeAccountId } = await getAccountIds(admin);
        const invoice = await createDraftInvoice(admin, { incomeAccountId });

        const [event] = await listItems(
            await createTestMember(admin, { role: 'sales' }),
            `/invoices/${invoice.id}/history`,
        );

        expect(event.titles).toEqual({ [invoice.customerId]: invoice.customerName });
    });
});

describe('audit log', () => {
    test('keeps the values of a deleted record', async () => {
        const { id } = await createCustomer(admin, { name: 'Acme' });
        await admin.delete(`/customers/${id}`);

        expect(await listItems(admin, '/audit-events', { action: 'delete' })).toMatchObject([
            { recordTitle: 'Acme', oldValues: { name: 'Acme' } },
        ]);
    });

    test('filters by userId', async () => {
        const sales = await createTestMember(admin, { role: 'sales' });
        await createCustomer(admin, { name: 'Acme' });
        await createCustomer(sales, { name: 'Bolt' });

        const events = await listItems(admin, '/audit-events', {
            resource: 'customers',
            userId: sales.user.id,
        });

        expect(events).toMatchObject([{ recordTitle: 'Bolt' }]);
    });

    test("filters by days in the organization's time zone", async () => {
        api.setNow('2030-06-30T17:00:00Z');
        await createCustomer(admin, { name: 'Acme' });
        api.setNow('2030-06-30T19:00:00Z');
        await createCustomer(admin, { name: 'Bolt' });

        const events = await listItems(admin, '/audit-events', {
            from: '2030-07-01',
            to: '2030-07-01',
        });

        expect(events).toMatchObject([{ recordTitle: 'Bolt' }]);
    });

    test('records an import under its file name', async () => {
        await importFile(admin, 'customers', ['Name', 'Acme']);

        expect(await listItems(admin, '/audit-events', { search: 'import.csv' })).toMatchObject([
            { action: 'import', newValues: { importedCount: 1 } },
        ]);
    });

    test.each(["UPDATE audit_events SET action = 'post'", 'DELETE FROM audit_events'])(
        'the database rejects %s',
        async (statement) => {
            await expect(
                api.database.pool.query(`${statement} WHERE org_id = $1`, [admin.organization.id]),
            ).rejects.toThrow('immutable row');
        },
    );
});
