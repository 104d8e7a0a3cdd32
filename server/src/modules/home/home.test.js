import { WAITING_ITEMS } from '@firmstead/domain/home/waitingItems';
import { sumField } from '@firmstead/domain/objects';
import { createCustomer } from '../../../../test/support/accounting.js';
import {
    createTestMember,
    createTestOrganization,
    listItems,
    readBody,
} from '../../../../test/support/clients.js';
import { createGoal } from '../../../../test/support/epm.js';
import { createHomeFixture } from '../../../../test/support/home.js';
import { createLinkedMember, createPendingLeave } from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const ALL_TILES = ['cashBalance', 'openDealsValue', 'headcount', 'goalsOnTrack'];
const HR_ITEMS = ['leaveToApprove', 'missedClockOuts', 'reviewsToWrite', 'hiresWithoutSalary'];
const INVOICE_ITEMS = ['draftInvoices', 'overdueInvoices'];

const EXPECTATIONS = [
    {
        role: 'admin',
        tiles: ALL_TILES,
        items: [...HR_ITEMS, ...INVOICE_ITEMS, 'filingsDue', 'dealsToInvoice', 'staffTrainingDue'],
    },
    { role: 'hr', tiles: ['headcount', 'goalsOnTrack'], items: HR_ITEMS },
    { role: 'accountant', tiles: ['cashBalance'], items: [...INVOICE_ITEMS, 'filingsDue'] },
    { role: 'sales', tiles: ['openDealsValue'], items: ['overdueInvoices', 'dealsToInvoice'] },
    { role: 'talent', tiles: [], items: ['staffTrainingDue'] },
    { role: 'executive', tiles: ALL_TILES, items: [] },
    { role: 'employee', tiles: [], items: ['reviewsToAcknowledge', 'ownTrainingDue'] },
];

const api = setUpTestApi();

const getWaitingItem = async (client, itemName) =>
    (await listItems(client, '/waiting-items')).find(({ name }) => name === itemName);

const listFirstSteps = async (client) =>
    (await listItems(client, '/first-steps')).map(({ resourceName }) => resourceName);

describe.each(EXPECTATIONS)('role $role', ({ role, tiles, items }) => {
    let client;

    beforeEach(async () => {
        const { admin, member } = await createHomeFixture(api);
        client = role === 'employee' ? member : await createTestMember(admin, { role });
    });

    test('gets only the tiles that it may read', async () => {
        const dashboard = await readBody(client.get('/dashboard'));

        expect(ALL_TILES.filter((field) => field in dashboard)).toEqual(tiles);
    });

    test('gets the items that it acts on, each with the length of its list', async () => {
        const results = [];
        for (const { name, count, query } of await listItems(client, '/waiting-items')) {
            const { resourceName } = WAITING_ITEMS.find((item) => item.name === name);
            const records = await listItems(
                client,
                `/${resourceName}?${new URLSearchParams(query)}`,
            );
            results.push({ name, count, listLength: records.length });
        }

        expect(results).toEqual(items.map((name) => ({ name, count: 1, listLength: 1 })));
    });
});

test('each tile equals the total of its list', async () => {
    const { admin } = await createHomeFixture(api);

    expect(await readBody(admin.get('/dashboard'))).toMatchObject({
        cashBalance: sumField(await listItems(admin, '/accounts?isCash=true'), 'balance'),
        openDealsValue: sumField(
            await listItems(admin, '/deals?stage=lead,qualified,proposal'),
            'value',
        ),
        headcount: (await listItems(admin, '/employees?status=active')).length,
        goalsOnTrack: (await listItems(admin, '/goals?status=on_track')).length,
    });
});

test('an objective is on track through a key result that is past its due date', async () => {
    const admin = await createTestOrganization(api);
    const objective = await createGoal(admin, { target: null });
    await createGoal(admin, { parentId: objective.id, current: 60, due: '2027-01-05' });

    const dashboard = await readBody(admin.get('/dashboard'));

    expect(dashboard).toMatchObject({ goalsOnTrack: 1, goalCount: 2 });
});

test('the amount of overdue invoices is their unpaid balance', async () => {
    const { admin } = await createHomeFixture(api);

    expect((await getWaitingItem(admin, 'overdueInvoices')).amount).toBe(5000);
});

describe('a manager’s own leave request', () => {
    test('is excluded while another manager exists', async () => {
        const { admin, annualLeave } = await createHomeFixture(api);
        const member = await createLinkedMember(admin, { role: 'hr' });
        const { id } = await createPendingLeave({ member, annualLeave });

        expect(await getWaitingItem(member, 'leaveToApprove')).toMatchObject({
            count: 1,
            excludedIds: [id],
        });
    });

    test('is counted for the only manager', async () => {
        const { admin, annualLeave } = await createHomeFixture(api);
        const employee = await readBody(admin.post('/employees', { name: 'Nadia Rahman' }));
        await admin.patch(`/memberships/${admin.membership.id}`, { employeeId: employee.id });
        await createPendingLeave({ member: admin, annualLeave });

        expect((await getWaitingItem(admin, 'leaveToApprove')).count).toBe(2);
    });
});

describe('first steps', () => {
    let admin;

    beforeEach(async () => {
        api.setNow('2027-01-01T10:00:00+06:00');
        admin = await createTestOrganization(api);
    });

    test('are limited to what the role may create', async () => {
        const member = await createTestMember(admin, { role: 'sales' });

        expect(await listFirstSteps(member)).toEqual(['customers', 'invoices']);
    });

    test('omit a resource that has a record', async () => {
        await createCustomer(admin);

        expect(await listFirstSteps(admin)).toEqual([
            'employees',
            'memberships',
            'journal',
            'invoices',
            'openings',
            'goals',
        ]);
    });

    test('end after 30 days', async () => {
        api.setNow('2027-01-31T10:00:00+06:00');

        expect(await listFirstSteps(admin)).toEqual([]);
    });
});
