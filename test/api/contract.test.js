// The behaviour that the app relies on, checked against both the real and the fake API.
import { randomUUID } from 'node:crypto';

import { startFakeApi } from '../../dev/fake-api/startFakeApi.js';
import { createFaultInjector } from '../../dev/faultInjector.js';
import { DEMO_PASSWORD } from '../../dev/seed/demoLogins.js';
import { startHttpServer } from '../../dev/startHttpServer.js';
import { createCustomer } from '../support/accounting.js';
import {
    createClient,
    createTestMember,
    createTestOrganization,
    listItems,
    readBody,
    TEST_PASSWORD,
} from '../support/clients.js';
import { readSignInCode, setUpTestApi } from '../support/testApi.js';

const realApi = setUpTestApi();

const startRealTarget = async () => {
    const admin = await createTestOrganization(realApi);
    const employee = await createTestMember(admin, { role: 'employee' });
    return {
        ...(await startHttpServer([createFaultInjector().middleware, realApi.app])),
        password: TEST_PASSWORD,
        emails: { admin: admin.user.email, employee: employee.user.email },
        readCode: (email) => readSignInCode(realApi, email),
    };
};

const startFakeTarget = async () => {
    const codesByEmail = new Map();
    return {
        ...(await startFakeApi({ onSignInCode: (email, code) => codesByEmail.set(email, code) })),
        password: DEMO_PASSWORD,
        emails: { admin: 'admin@meghna.example', employee: 'employee@meghna.example' },
        readCode: (email) => codesByEmail.get(email),
    };
};

describe.each([
    ['real', startRealTarget],
    ['fake', startFakeTarget],
])('the %s API', (targetName, startTarget) => {
    let target;
    let admin;

    const signInAsRole = async (role) => {
        const credentials = { email: target.emails[role], password: target.password };
        const tokens = await readBody(createClient(target).post('/auth/login', credentials));
        const [{ organization }] = await listItems(
            createClient(target, { tokens }),
            '/me/memberships',
        );
        return createClient(target, { tokens, organization });
    };

    beforeAll(async () => {
        target = await startTarget();
        admin = await signInAsRole('admin');
    });
    afterAll(() => target.close());

    test('exchanges a mailed code for tokens', async () => {
        const email = target.emails.admin;
        await admin.post('/auth/magic', { email });

        const response = await admin.post('/auth/verify', { code: target.readCode(email) });

        expect(response.body).toMatchObject({ sessionToken: expect.any(String), user: { email } });
    });

    test('exchanges a refresh token for new tokens', async () => {
        const response = await admin.post('/auth/refresh', {
            refreshToken: admin.tokens.refreshToken,
        });

        expect(Object.keys(response.body)).toEqual(['sessionToken', 'refreshToken', 'user']);
    });

    test('returns 401 without a session', async () => {
        expect((await createClient(target).get('/customers')).status).toBe(401);
    });

    test('returns 403 when an employee reads the journal', async () => {
        const employee = await signInAsRole('employee');

        expect((await employee.get('/journal')).status).toBe(403);
    });

    test('returns 404 for a deleted record', async () => {
        const customer = await createCustomer(admin);
        await admin.delete(`/customers/${customer.id}`);

        expect((await admin.get(`/customers/${customer.id}`)).status).toBe(404);
    });

    test('returns 409 with the current record for stale previousValues', async () => {
        const customer = await createCustomer(admin);

        const response = await admin.patch(`/customers/${customer.id}`, {
            name: 'New',
            previousValues: { name: 'Stale' },
        });

        expect([response.status, response.body.current]).toEqual([409, customer]);
    });

    test('returns 422 with fieldErrors for a blank name', async () => {
        const response = await admin.post('/customers', { name: ' ' });

        expect([response.status, response.body.error.fieldErrors]).toEqual([
            422,
            { name: 'Fill this in.' },
        ]);
    });

    test('pages a search with nextCursor', async () => {
        await createCustomer(admin, { name: 'Paged B' });
        await createCustomer(admin, { name: 'Paged A' });
        const query = { search: 'paged', limit: 1 };
        const { nextCursor } = await readBody(admin.get('/customers', query));

        const page = await readBody(admin.get('/customers', { ...query, cursor: nextCursor }));

        expect(page).toMatchObject({ items: [{ name: 'Paged B' }], nextCursor: null });
    });

    test('numbers a journal entry when it is posted', async () => {
        const account = await readBody(
            admin.post('/accounts', { code: '9', name: 'Suspense', type: 'asset' }),
        );
        const lines = [
            { accountId: account.id, debit: 5 },
            { accountId: account.id, credit: 5 },
        ];
        const draft = await readBody(admin.post('/journal', { date: '2027-01-08', lines }));

        const entry = await readBody(admin.post(`/journal/${draft.id}/post`));

        expect(entry).toMatchObject({ status: 'posted', number: 'JE-000001' });
    });

    test('replays a write whose response the fault middleware dropped', async () => {
        const id = randomUUID();
        const postCustomer = () =>
            admin.post('/customers', { id, name: 'Dropped' }).set('Idempotency-Key', id);
        await admin.post('/dev/faults', { kind: 'drop_response', count: 1 });
        await expect(postCustomer()).rejects.toThrow('socket hang up');

        const response = await postCustomer();

        expect([
            response.status,
            response.headers['idempotent-replayed'],
            response.body.id,
        ]).toEqual([201, 'true', id]);
    });
});
