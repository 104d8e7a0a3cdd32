import sql from 'sql-template-tag';

import {
    createIssuedInvoice,
    createPayment,
    createPostedEntry,
    getNetDebits,
} from '../../../../test/support/accounting.js';
import {
    createClient,
    createTestMember,
    createTestOrganization,
    createTestUser,
    readBody,
    TEST_PASSWORD,
} from '../../../../test/support/clients.js';
import { readSignInCode, setUpTestApi } from '../../../../test/support/testApi.js';

const NEW_PASSWORD = 'a different password';

const api = setUpTestApi();
const anonymousClient = createClient(api);

const postLogin = (email, password = TEST_PASSWORD) =>
    anonymousClient.post('/auth/login', { email, password });

const changePassword = (client, fields) =>
    client.post('/me/password', {
        currentPassword: TEST_PASSWORD,
        password: NEW_PASSWORD,
        ...fields,
    });

describe('POST /me/password', () => {
    test('a session from a sign-in code resets the password without the current one', async () => {
        const { email } = (await createTestUser(api)).user;
        await anonymousClient.post('/auth/magic', { email });
        const tokens = await readBody(
            anonymousClient.post('/auth/verify', { code: readSignInCode(api, email) }),
        );

        await createClient(api, { tokens }).post('/me/password', { password: NEW_PASSWORD });

        const response = await postLogin(email, NEW_PASSWORD);
        expect(response.status).toBe(200);
    });

    test.each([undefined, 'incorrect'])(
        'returns 422 when currentPassword is %s',
        async (currentPassword) => {
            const client = await createTestUser(api);

            const response = await changePassword(client, { currentPassword });

            expect(response.body.error.code).toBe('identity_not_confirmed');
        },
    );

    test.each([
        ['a common password', () => 'Qwertyuiop'],
        ['a common password with a short suffix', () => 'Firmstead2027!'],
        ['the user’s e-mail address', ({ email }) => email],
    ])('returns 422 for %s', async (description, getPassword) => {
        const client = await createTestUser(api);

        const response = await changePassword(client, { password: getPassword(client.user) });

        expect(response.body.error.code).toBe('common_password');
    });

    test('revokes the user’s other sessions', async () => {
        const client = await createTestUser(api);
        const tokens = await readBody(postLogin(client.user.email));

        await readBody(changePassword(client));

        expect((await createClient(api, { tokens }).get('/me')).status).toBe(401);
    });

    test('keeps the calling session', async () => {
        const client = await createTestUser(api);

        await readBody(changePassword(client));

        expect((await client.get('/me')).status).toBe(200);
    });
});

describe('POST /me/delete', () => {
    test('keeps the entries that the user posted', async () => {
        const admin = await createTestOrganization(api);
        const accountant = await createTestMember(admin, { role: 'accountant' });
        await createPostedEntry(accountant, { amount: 500 });

        await readBody(
            accountant
                .post('/me/delete', { currentPassword: TEST_PASSWORD })
                .set('Idempotency-Key', 'key'),
        );

        expect(await getNetDebits(admin)).toEqual({ Rent: 500, Cash: -500 });
    });

    test('makes a later sign-in return 401', async () => {
        const client = await createTestUser(api);

        await client.post('/me/delete', { currentPassword: TEST_PASSWORD });

        const response = await postLogin(client.user.email);
        expect(response.status).toBe(401);
    });

    test('returns 422 for the last admin of an organization with other members', async () => {
        const admin = await createTestOrganization(api);
        await createTestMember(admin, { role: 'sales' });

        const response = await admin.post('/me/delete', {
            currentPassword: TEST_PASSWORD,
            deleteOrganizations: true,
        });

        expect(response.body.error.code).toBe('last_admin');
    });

    test('returns 422 for an only member without deleteOrganizations', async () => {
        const admin = await createTestOrganization(api);

        const response = await admin.post('/me/delete', { currentPassword: TEST_PASSWORD });

        expect(response.body.error.fieldErrors).toHaveProperty('deleteOrganizations');
    });

    test('deleteOrganizations deletes an only member’s organization with its postings', async () => {
        const admin = await createTestOrganization(api);
        await createPayment(admin, await createIssuedInvoice(admin), { amount: 100 });

        await readBody(
            admin.post('/me/delete', { currentPassword: TEST_PASSWORD, deleteOrganizations: true }),
        );

        const rows = await api.database.queryRows(
            sql`SELECT debit FROM journal_lines WHERE org_id = ${admin.organization.id}`,
        );
        expect(rows).toEqual([]);
    });
});
