import { addMinutes } from 'date-fns/addMinutes';

import { createClient, createTestUser, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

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

test('signing out revokes both tokens', async () => {
    const client = await createTestUser(api);

    await client.post('/auth/logout');

    expect(await getSessionStatus(client.tokens)).toBe(401);
    expect((await refreshTokens(client.tokens)).status).toBe(401);
});
