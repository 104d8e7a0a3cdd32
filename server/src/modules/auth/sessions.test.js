import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';

import {
    createClient,
    createTestUser,
    readBody,
    TEST_PASSWORD,
} from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';
import { deleteExpiredCredentials } from './sessions.service.js';

const api = setUpTestApi();

const refreshTokens = ({ refreshToken }) =>
    createClient(api).post('/auth/refresh', { refreshToken });

const getSessionStatus = async (tokens) => (await createClient(api, { tokens }).get('/me')).status;

test('a refresh returns a working session token', async () => {
    const { tokens } = await createTestUser(api);

    const successor = await readBody(refreshTokens(tokens));

    expect(await getSessionStatus(successor)).toBe(200);
});

test('a session token expires after 60 minutes', async () => {
    const { tokens } = await createTestUser(api);
    const successor = await readBody(refreshTokens(tokens));

    api.setNow(addMinutes(api.getNow(), 60));

    expect(await getSessionStatus(successor)).toBe(401);
});

test('a refresh token works again while its successor is unused', async () => {
    const { tokens } = await createTestUser(api);
    await refreshTokens(tokens);

    const response = await refreshTokens(tokens);

    expect(response.status).toBe(200);
});

test('reusing a refresh token after its successor was used revokes the session', async () => {
    const { tokens } = await createTestUser(api);
    const successor = await readBody(refreshTokens(tokens));
    const latestTokens = await readBody(refreshTokens(successor));

    await refreshTokens(tokens);

    expect(await getSessionStatus(latestTokens)).toBe(401);
});

test('signing out revokes the session token', async () => {
    const client = await createTestUser(api);

    await client.post('/auth/logout');

    expect(await getSessionStatus(client.tokens)).toBe(401);
});

test('signing out revokes the refresh token', async () => {
    const client = await createTestUser(api);

    await client.post('/auth/logout');

    expect((await refreshTokens(client.tokens)).status).toBe(401);
});

describe('expiry', () => {
    // Earlier than any other test's clock, so that a cleanup here deletes none of their rows.
    const SIGN_IN_TIME = new Date('2001-01-01T00:00:00Z');
    let user;
    let tokens;

    beforeEach(async () => {
        ({ user } = await createTestUser(api));
        api.setNow(SIGN_IN_TIME);
        const credentials = { email: user.email, password: TEST_PASSWORD };
        tokens = await readBody(createClient(api).post('/auth/login', credentials));
    });

    const setElapsedDays = (dayCount) => api.setNow(addDays(SIGN_IN_TIME, dayCount));

    const refreshOnDays = async (dayCounts) => {
        for (const dayCount of dayCounts) {
            setElapsedDays(dayCount);
            tokens = await readBody(refreshTokens(tokens));
        }
    };

    const runCleanup = () =>
        deleteExpiredCredentials({ database: api.database, now: api.getNow() });

    const countTokenPairs = async () => {
        const { count } = await api.database.queryRow(sql`
            SELECT count(*) FROM token_pairs JOIN sessions ON sessions.id = session_id
            WHERE user_id = ${user.id} AND max_expires_at < '2003-01-01'`);
        return count;
    };

    test('signing out with an expired session token revokes the refresh token', async () => {
        setElapsedDays(1);

        await createClient(api, { tokens }).post('/auth/logout');

        expect((await refreshTokens(tokens)).status).toBe(401);
    });

    test('a session expires after 60 days without a refresh', async () => {
        setElapsedDays(61);

        expect((await refreshTokens(tokens)).status).toBe(401);
    });

    test('a regularly refreshed session expires after 365 days', async () => {
        await refreshOnDays([50, 100, 150, 200, 250, 300, 350]);
        setElapsedDays(366);

        expect((await refreshTokens(tokens)).status).toBe(401);
    });

    test('the cleanup keeps only the token pairs of the last 60 days', async () => {
        await refreshOnDays([50, 100, 150]);

        await runCleanup();

        expect(await countTokenPairs()).toBe(2);
    });

    test('the cleanup deletes an expired sign-in code', async () => {
        await createClient(api).post('/auth/magic', { email: user.email });
        setElapsedDays(1);

        await runCleanup();

        expect(
            await api.database.queryRows(
                sql`SELECT email FROM sign_in_codes WHERE email = ${user.email}`,
            ),
        ).toEqual([]);
    });
});
