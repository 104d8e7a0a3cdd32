// Production processes on a database of their own, which these tests kill, stop and disconnect.
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import pg from 'pg';
import pino from 'pino';
import sql from 'sql-template-tag';

import { createDatabase } from '../../server/src/database/createDatabase.js';
import { createIssuedInvoice } from '../support/accounting.js';
import {
    createClient,
    createTestOrganization,
    describeOutcome,
    listItems,
} from '../support/clients.js';
import { findLedgerViolations } from '../support/ledgerViolations.js';
import { setUpScratchDatabase } from '../support/scratchDatabase.js';
import { setUpServerProcesses } from '../support/serverProcesses.js';
import { waitUntil } from '../support/waitUntil.js';

const SERVER_APPLICATION_NAME = 'server under test';
const SERVER_CONNECTIONS = sql`
    pg_stat_activity
    WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`;

const databaseUrl = setUpScratchDatabase();
const startServerProcess = setUpServerProcesses(databaseUrl);
const database = createDatabase(databaseUrl, pino({ level: 'silent' }));
let server;
let admin;
let invoice;

const startServer = () => startServerProcess({ PGAPPNAME: SERVER_APPLICATION_NAME });

beforeEach(async () => {
    server = await startServer();
    admin = await createTestOrganization({ url: server.url, database });
    invoice = await createIssuedInvoice(admin, { total: 100_000_000 });
});
afterEach(() => server.stopProcess('SIGKILL'));
afterAll(() => database.close());

/** Sends the payment with `id` to the current server. Resolves to null if no response arrives. */
const sendPayment = (id, agent) =>
    createClient(server, admin)
        .post('/payments', { id, invoiceId: invoice.id, amount: 100 })
        .set('Idempotency-Key', id)
        .agent(agent)
        .catch(() => null);

const listPaymentIds = async () =>
    (await listItems(createClient(server, admin), '/payments', { limit: 500 })).map(({ id }) => id);

const terminateConnections = () =>
    database.queryRows(sql`SELECT pg_terminate_backend(pid, 10000) FROM ${SERVER_CONNECTIONS}`);

const killAndRestartServer = async () => {
    await server.stopProcess('SIGKILL');
    server = await startServer();
};

const waitUntilHealthy = () =>
    waitUntil(async () => (await createClient(server).get('/health')).ok);

/** Runs `interrupt` while a payment has written everything except its audit events. */
const interruptPayment = async (interrupt, agent) => {
    const { responsePromise } = await database.runTransaction(async (transaction) => {
        await transaction.queryRows(sql`LOCK TABLE audit_events`);
        const promise = sendPayment(randomUUID(), agent);
        await waitUntil(() =>
            database.queryRow(
                sql`SELECT pid FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`,
            ),
        );
        await interrupt();
        return { responsePromise: promise };
    });
    return responsePromise;
};

/** Runs `interrupt` during a burst of payments. Returns each one's `id` and `isAcknowledged`. */
const interruptPaymentBurst = async (interrupt) => {
    const attempts = Array.from({ length: 60 }, async () => {
        const id = randomUUID();
        return { id, isAcknowledged: (await sendPayment(id))?.status === 201 };
    });
    await Promise.race(attempts);
    await interrupt();
    await waitUntilHealthy();
    return Promise.all(attempts);
};

describe.each([
    ['SIGKILL', killAndRestartServer],
    ['terminated database connections', terminateConnections],
])('after %s', (description, interrupt) => {
    test('a payment that had not committed is rolled back', async () => {
        await interruptPayment(interrupt);
        await waitUntilHealthy();

        expect(await listPaymentIds()).toEqual([]);
        expect(await findLedgerViolations(database, admin.organization.id)).toEqual([]);
    });

    test('repeating only the unacknowledged payments stores each payment once', async () => {
        const attempts = await interruptPaymentBurst(interrupt);

        const unacknowledged = attempts.filter(({ isAcknowledged }) => !isAcknowledged);
        await Promise.all(unacknowledged.map(({ id }) => sendPayment(id)));

        expect((await listPaymentIds()).sort()).toEqual(attempts.map(({ id }) => id).sort());
        expect(await findLedgerViolations(database, admin.organization.id)).toEqual([]);
    });
});

test('a write whose database connection is terminated gets 503', async () => {
    const response = await interruptPayment(terminateConnections);

    expect(describeOutcome(response)).toBe('503 database_unavailable');
});

test('every kind of route gets 503 while the database refuses connections', async () => {
    // PostgreSQL accepts this statement only from a session on another database.
    const maintenanceClient = new pg.Client(process.env.TEST_DATABASE_URL);
    const databaseName = pg.escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
    const allowConnections = (isAllowed) =>
        maintenanceClient.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
    await maintenanceClient.connect();
    await allowConnections(false);
    await terminateConnections();

    const responses = await Promise.all([
        admin.get('/health'),
        admin.get('/customers'),
        admin.post('/auth/login', { email: admin.user.email, password: 'any' }),
    ]).finally(() => allowConnections(true).then(() => maintenanceClient.end()));

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
});

describe('SIGTERM during a request on a keep-alive connection', () => {
    const stopServerDuringPayment = async () => {
        let exitPromise;
        const sendSigterm = () => {
            exitPromise = server.stopProcess('SIGTERM');
            return server.waitForLogEntry('stopping');
        };
        const response = await interruptPayment(sendSigterm, new Agent({ keepAlive: true }));
        return { response, exitCode: await exitPromise };
    };

    test('finishes the request', async () => {
        const { response } = await stopServerDuringPayment();

        expect(response.status).toBe(201);
    });

    test('exits with code 0', async () => {
        const { exitCode } = await stopServerDuringPayment();

        expect(exitCode).toBe(0);
    });
});
