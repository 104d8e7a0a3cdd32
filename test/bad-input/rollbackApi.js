// An API whose writes are rolled back, so that every generated request sees the same records.
import { randomUUID } from 'node:crypto';
import pino from 'pino';
import sql from 'sql-template-tag';

import { omitUndefined } from '@firmstead/domain/objects';
import { startHttpServer } from '../../dev/startHttpServer.js';
import { createApp } from '../../server/src/createApp.js';
import { createClient } from '../support/clients.js';
import { TEST_API_CONFIG } from '../support/testApi.js';
import { hasTextInput } from './routeFields.js';

const addRollback = (database) => ({
    ...database,
    runTransaction: (runQueries) =>
        database.runTransaction(async (transaction) => {
            await transaction.queryRows(sql`SAVEPOINT request`);
            const result = await runQueries(transaction);
            // Runs the checks that are deferred to COMMIT.
            await transaction.queryRows(sql`SET CONSTRAINTS ALL IMMEDIATE`);
            await transaction.queryRows(sql`ROLLBACK TO SAVEPOINT request`);
            return result;
        }),
});

// An array becomes a repeated parameter.
const convertToTextEntries = (input) =>
    Object.entries(omitUndefined({ ...input })).flatMap(([name, value]) =>
        [value]
            .flat()
            .map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
    );

const buildRequest = (client, route, { id, input, file }) => {
    const send = client[route.method.toLowerCase()];
    const path = route.path.replace(':id', id);
    if (!hasTextInput(route)) {
        return send(path).type('json').send(JSON.stringify(input));
    }
    const entries = convertToTextEntries(typeof input === 'object' ? input : { input });
    if (route.method === 'GET') {
        return send(`${path}?${new URLSearchParams(entries)}`);
    }
    const request = send(path).attach('file', file.content, { filepath: file.name });
    entries.forEach(([name, text]) => request.field(name, text));
    return request;
};

/** Call once, after setUpTestApi. Returns `sendRequest(member, route, request)`. */
export const setUpRollbackApi = ({ database, mailer, getNow }) => {
    const logger = pino({ level: 'error' });
    let server;

    beforeAll(async () => {
        const app = createApp({
            config: TEST_API_CONFIG,
            database: addRollback(database),
            mailer,
            logger,
            getNow,
        });
        server = await startHttpServer([app]);
    });
    afterAll(() => server.close());

    return (member, route, request) =>
        buildRequest(createClient(server, member), route, request).set(
            'Idempotency-Key',
            randomUUID(),
        );
};
