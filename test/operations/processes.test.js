// Two production processes that start at the same time on an empty database.
import { readdirSync } from 'node:fs';
import pino from 'pino';
import sql from 'sql-template-tag';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/seed/demoLogins.js';
import { createDatabase } from '../../server/src/database/createDatabase.js';
import {
    createClient,
    createTestOrganization,
    createTestUser,
    generateEmail,
    readBody,
    TEST_PASSWORD,
} from '../support/clients.js';
import { setUpScratchDatabase } from '../support/scratchDatabase.js';
import { setUpServerProcesses } from '../support/serverProcesses.js';

const REQUESTS_PER_MINUTE = 200;

const databaseUrl = setUpScratchDatabase();
const startServerProcess = setUpServerProcesses(databaseUrl);
const database = createDatabase(databaseUrl, pino({ level: 'silent' }));
let firstServer;
let secondServer;

const startServer = async (environment) => ({
    ...(await startServerProcess({ REQUESTS_PER_MINUTE, ...environment })),
    database,
});

beforeAll(async () => {
    [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
});
afterAll(() => database.close());

const repeatRequest = (count, sendRequest) =>
    Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));

test('each migration is applied once', async () => {
    const { count } = await database.queryRow(
        sql`SELECT count(*) FROM schema_versions WHERE version > 0`,
    );

    expect(count).toBe(readdirSync('server/migrations').length);
});

test('a session from one process works on the other', async () => {
    const { user } = await createTestUser(firstServer);
    const credentials = { email: user.email, password: TEST_PASSWORD };
    const tokens = await readBody(createClient(firstServer).post('/auth/login', credentials));

    const response = await createClient(secondServer, { tokens }).get('/me');

    expect(response.body.id).toBe(user.id);
});

test('a demo login gets 401', async () => {
    const credentials = { email: DEMO_LOGINS[0].email, password: DEMO_PASSWORD };

    const response = await createClient(firstServer).post('/auth/login', credentials);

    expect(response.status).toBe(401);
});

test('the fault switch gets 404', async () => {
    const response = await createClient(firstServer).post('/dev/faults', { kind: 'status' });

    expect(response.status).toBe(404);
});

describe('the request rate limit', () => {
    const createUserAtLimit = async () => {
        const member = await createTestUser(firstServer);
        for (const server of [firstServer, secondServer]) {
            await repeatRequest(REQUESTS_PER_MINUTE / 2, () =>
                readBody(createClient(server, member).get('/me')),
            );
        }
        return member;
    };

    test('counts a user’s requests across processes', async () => {
        const member = await createUserAtLimit();

        const response = await createClient(secondServer, member).get('/me');

        expect(response).toMatchObject({
            status: 429,
            headers: { 'retry-after': expect.any(String) },
        });
    });

    test('does not affect another user at the same IP address', async () => {
        await createUserAtLimit();

        const response = await (await createTestUser(secondServer)).get('/me');

        expect(response.status).toBe(200);
    });

    test.each([
        [0, 429],
        [1, 401],
    ])(
        'with TRUSTED_PROXY_COUNT %i, a caller with a new X-Forwarded-For gets %i',
        async (proxyCount, expectedStatus) => {
            const client = createClient(await startServer({ TRUSTED_PROXY_COUNT: proxyCount }));
            const sendRequest = (index) =>
                client.get('/me').set('X-Forwarded-For', `192.0.2.${index}`);
            await repeatRequest(REQUESTS_PER_MINUTE, sendRequest);

            const response = await sendRequest(REQUESTS_PER_MINUTE);

            expect(response.status).toBe(expectedStatus);
        },
    );
});

test('the log holds no token, code, password, address, salary or search text', async () => {
    const server = await startServer();
    const admin = await createTestOrganization(server);
    const email = generateEmail();
    const salary = 987_654_321;
    // This makes a 500 whose PostgreSQL error message quotes the salary.
    await database.queryRows(sql`ALTER TABLE employees ADD CHECK (salary::text::boolean)`);

    await admin.post('/auth/magic', { email });
    const [code] = server.mailbox.deliveries.at(-1).source.match(/^\w{4}-\w{4}-\w{4}/m);
    await admin.get('/auth/link', { code });
    const { sessionToken, refreshToken } = await readBody(admin.post('/auth/verify', { code }));
    await admin.post('/auth/refresh', { refreshToken });
    await admin.post('/auth/login', { email, password: TEST_PASSWORD });
    await admin.post('/auth/login', `{"password": "${TEST_PASSWORD}"`);
    await admin.get('/employees', { search: 'Confidential' });
    await admin.post('/employees', { name: 'Confidential', salary });
    await server.stopProcess('SIGTERM');

    const logText = JSON.stringify(server.logEntries);
    const secrets = [
        admin.tokens.sessionToken,
        sessionToken,
        refreshToken,
        code,
        TEST_PASSWORD,
        email,
        salary,
        'Confidential',
    ];
    expect(logText).toContain('request failed');
    expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
});
