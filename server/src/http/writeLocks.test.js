import sql from 'sql-template-tag';

import {
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
    createPayment,
    getNetDebits,
} from '../../../test/support/accounting.js';
import { createTestOrganization, listItems, readBody } from '../../../test/support/clients.js';
import { setUpTestApi } from '../../../test/support/testApi.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import {
    lockOrganization,
    lockOrganizationShared,
} from '../modules/organization/locks.repository.js';

const LINES = [{ desc: 'Site survey', qty: 1, unitPrice: 11000 }];

const api = setUpTestApi();
let admin;
let customer;

/**
 * Calls `runWhileLocked(transaction)` after `acquireLock`, and then commits.
 * `transaction.sendUntilBlocked(request)` resolves once that request waits for a lock.
 * Returns the responses of those requests.
 */
const holdLock = async (acquireLock, runWhileLocked) => {
    const responsePromises = [];
    await api.database.runTransaction(async (database) => {
        await acquireLock({ database, user: admin.user }, admin.organization.id);
        const countWaiters = async () => {
            const { waiterCount } = await database.queryRow(sql`
                SELECT count(*) AS waiter_count
                FROM pg_locks AS held JOIN pg_locks AS waiter USING (locktype, classid, objid)
                WHERE locktype = 'advisory' AND held.pid = pg_backend_pid() AND NOT waiter.granted`);
            return waiterCount;
        };
        const sendUntilBlocked = async (request) => {
            responsePromises.push(Promise.resolve(request));
            await waitUntil(async () => (await countWaiters()) === responsePromises.length);
        };
        await runWhileLocked({ database, sendUntilBlocked });
    });
    return Promise.all(responsePromises);
};

/** Makes two requests wait for the organization's lock, and releases it to both at once. */
const sendSimultaneously = (firstRequest, secondRequest) =>
    holdLock(lockOrganization, async ({ sendUntilBlocked }) => {
        await sendUntilBlocked(firstRequest);
        await sendUntilBlocked(secondRequest);
    });

const postDraft = () => admin.post('/invoices', { customerId: customer.id, lines: LINES });

const postCustomer = () => admin.post('/customers', { name: 'Delta' });

beforeEach(async () => {
    admin = await createTestOrganization(api);
    customer = await createCustomer(admin);
});

test.each([
    ['exclusive', postCustomer],
    ['shared', postDraft],
])('a write that waited for the %s lock gets 403 if its role changed', async (mode, sendWrite) => {
    const [response] = await holdLock(lockOrganization, async ({ database, sendUntilBlocked }) => {
        await sendUntilBlocked(sendWrite());
        await database.queryRows(
            sql`UPDATE memberships SET role = 'employee' WHERE org_id = ${admin.organization.id}`,
        );
    });

    expect(response.status).toBe(403);
});

test('more waiting writes than pooled connections do not block another organization', async () => {
    const otherAdmin = await createTestOrganization(api);
    let queuedResponses;
    let otherResponse;

    await holdLock(lockOrganization, async ({ sendUntilBlocked }) => {
        await sendUntilBlocked(postCustomer());
        queuedResponses = Promise.all(Array.from({ length: 30 }, postCustomer));
        otherResponse = await otherAdmin.post('/customers', { name: 'Lakeview' });
    });
    await queuedResponses;

    expect(otherResponse.status).toBe(201);
});

describe('the shared lock', () => {
    test('lets an invoice be created and issued while another write holds it', async () => {
        let invoice;

        await holdLock(lockOrganizationShared, async () => {
            invoice = await createIssuedInvoice(admin, { customerId: customer.id });
        });

        expect(invoice.status).toBe('issued');
    });

    test('is granted after an exclusive write that was already waiting', async () => {
        const draft = await createDraftInvoice(admin, { issueDate: '2026-03-10' });
        const organizationPath = `/organizations/${admin.organization.id}`;

        const [, issue] = await holdLock(lockOrganizationShared, async ({ sendUntilBlocked }) => {
            await sendUntilBlocked(admin.patch(organizationPath, { lockDate: '2026-03-31' }));
            await sendUntilBlocked(admin.post(`/invoices/${draft.id}/issue`));
        });

        expect(issue.body.error.code).toBe('period_locked');
    });

    test('simultaneous issues of one invoice post it once, whatever the case of its id', async () => {
        const { id } = await createDraftInvoice(admin, { total: 11000 });

        const responses = await sendSimultaneously(
            admin.post(`/invoices/${id}/issue`),
            admin.post(`/invoices/${id.toUpperCase()}/issue`),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
        expect(await getNetDebits(admin)).toMatchObject({ Receivables: 11000 });
    });

    test('simultaneous creates with one Idempotency-Key get the same invoice', async () => {
        const [first, second] = await sendSimultaneously(
            postDraft().set('Idempotency-Key', 'key'),
            postDraft().set('Idempotency-Key', 'key'),
        );

        expect([second.status, second.body]).toEqual([201, first.body]);
    });

    test('simultaneous different creates with one Idempotency-Key store one invoice', async () => {
        const otherInvoice = { customerId: customer.id, lines: LINES, note: 'Other' };

        await sendSimultaneously(
            postDraft().set('Idempotency-Key', 'key'),
            admin.post('/invoices', otherInvoice).set('Idempotency-Key', 'key'),
        );

        expect(await listItems(admin, '/invoices')).toHaveLength(1);
    });

    test('an id that PostgreSQL cannot hash gets 404', async () => {
        const response = await admin.post('/invoices/%00/issue');

        expect(response.status).toBe(404);
    });
});

describe('20 simultaneous sales of 110.00 on one deal, each paid 10.00', () => {
    const SALE_COUNT = 20;

    beforeEach(async () => {
        const deal = await readBody(
            admin.post('/deals', { customerId: customer.id, title: 'Depot', value: 220000 }),
        );
        const recordSale = async () => {
            const fields = { customerId: customer.id, dealId: deal.id, total: 11000 };
            await createPayment(admin, await createIssuedInvoice(admin, fields), { amount: 1000 });
        };
        await Promise.all(Array.from({ length: SALE_COUNT }, recordSale));
    });

    test('leave no gap in the invoice numbers', async () => {
        const numbers = (await listItems(admin, '/invoices')).map(({ number }) => number).sort();

        expect([new Set(numbers).size, numbers.at(-1)]).toEqual([SALE_COUNT, 'INV-00020']);
    });

    test('all reach the ledger', async () => {
        expect(await getNetDebits(admin)).toMatchObject({ Receivables: 200000, Cash: 20000 });
    });

    test('all reach the customer’s totals', async () => {
        const totals = await readBody(admin.get(`/customers/${customer.id}`));

        expect(totals).toMatchObject({ balance: 200000, invoiceCount: 20, paymentCount: 20 });
    });
});
