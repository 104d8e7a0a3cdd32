import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';

import {
    createClient,
    createTestUser,
    generateEmail,
    readBody,
    TEST_PASSWORD,
} from '../../../../test/support/clients.js';
import { readSignInCode, setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
const client = createClient(api);

const requestCode = async (email = generateEmail()) => {
    await readBody(client.post('/auth/magic', { email }));
    return readSignInCode(api, email);
};

const postLogin = (email, password = TEST_PASSWORD) =>
    client.post('/auth/login', { email, password });

const failSignIn = (email, attemptCount) =>
    Promise.all(Array.from({ length: attemptCount }, () => postLogin(email, 'incorrect')));

describe('sign-in by code', () => {
    test('the first code creates an account without a password', async () => {
        const email = generateEmail();

        const response = await client.post('/auth/verify', { code: await requestCode(email) });

        expect(response.body.user).toMatchObject({ email, name: null, hasPassword: false });
    });

    test('accepts a code in lower case with spaces', async () => {
        const code = (await requestCode()).toLowerCase().replaceAll('-', ' ');

        const response = await client.post('/auth/verify', { code });

        expect(response.status).toBe(200);
    });

    test('only one of two simultaneous uses of a code succeeds', async () => {
        const code = await requestCode();

        const responses = await Promise.all([
            client.post('/auth/verify', { code }),
            client.post('/auth/verify', { code }),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
    });

    test('returns 401 for a code that is 10 minutes old', async () => {
        const code = await requestCode();
        api.setNow(addMinutes(api.getNow(), 10));

        const response = await client.post('/auth/verify', { code });

        expect(response.status).toBe(401);
    });

    test('the link page contains a deep link with the code', async () => {
        const code = await requestCode();

        const response = await client.get('/auth/link', { code });

        expect(response.text).toContain(`href="firmstead://sign-in?code=${code}"`);
    });

    test('the link page does not consume the code', async () => {
        const code = await requestCode();
        await client.get('/auth/link', { code });

        const response = await client.post('/auth/verify', { code });

        expect(response.status).toBe(200);
    });

    test('the link page does not render markup from the code parameter', async () => {
        const response = await client.get('/auth/link', { code: '"><script>' });

        expect(response.text).not.toMatch(/<script/i);
    });

    test('returns 429 for the sixth mail to one address', async () => {
        const email = generateEmail();
        await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

        const response = await client.post('/auth/magic', { email });

        expect(response.status).toBe(429);
    });
});

describe('sign-in by password', () => {
    test('ignores the letter case of the address', async () => {
        const { user } = await createTestUser(api);

        const response = await postLogin(user.email.toUpperCase());

        expect(response.body).toEqual({
            sessionToken: expect.any(String),
            refreshToken: expect.any(String),
            user,
        });
    });

    test('an unknown address and a wrong password get the same error', async () => {
        const { user } = await createTestUser(api);

        const [knownResponse] = await failSignIn(user.email, 1);
        const [unknownResponse] = await failSignIn(generateEmail(), 1);

        expect(unknownResponse.body).toEqual(knownResponse.body);
    });

    test('returns 429 after 10 failures for one address', async () => {
        const { user } = await createTestUser(api);
        await failSignIn(user.email, 10);

        const response = await postLogin(user.email);

        expect(response.status).toBe(429);
    });

    test('failures for one address do not block another from the same IP address', async () => {
        const { user } = await createTestUser(api);
        await failSignIn(generateEmail(), 30);

        const response = await postLogin(user.email);

        expect(response.status).toBe(200);
    });

    test('the password is stored as an Argon2id hash', async () => {
        const { user } = await createTestUser(api);

        const row = await api.database.queryRow(
            sql`SELECT password_hash FROM users WHERE id = ${user.id}`,
        );

        expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    });
});
