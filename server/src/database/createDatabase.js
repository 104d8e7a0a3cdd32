// The connection pool and its transactions.
import pg from 'pg';

import { describeError } from '../logging.js';
import { throwDatabaseError } from './connectionErrors.js';
import { buildRows, types } from './resultRows.js';

const CONNECTION_TIMEOUT_MS = 10_000;
// A connection keeps the plans of its prepared statements, triggers and foreign keys. Replacing it
// bounds their memory, and discards the plans that were made while a table was small.
const MAX_CONNECTION_USE_COUNT = 2_000;

// The timeout releases the locks of a process that hangs, or whose host is lost, mid-write.
const BEGIN_WRITE = "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '60s'";

/** `statement` is built with sql-template-tag, which sends every value as a parameter. */
const createQueryRunner = (getConnection) => {
    const queryRows = async ({ name, text, values }) => {
        const result = await getConnection()
            .query({ name, text, values, rowMode: 'array' })
            .catch(throwDatabaseError);
        return buildRows(result);
    };
    const queryRow = async (statement) => (await queryRows(statement))[0];
    return { queryRows, queryRow };
};

/** When one branch of a Promise.all rejects, the others must not query after the ROLLBACK. */
const runOnClient = async (client, runQueries) => {
    let hasEnded = false;
    const getClient = () => {
        if (hasEnded) {
            throw new Error('query was sent after its transaction had ended');
        }
        return client;
    };
    try {
        return await runQueries(createQueryRunner(getClient));
    } finally {
        hasEnded = true;
    }
};

export const createDatabase = (databaseUrl, logger) => {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
        maxUses: MAX_CONNECTION_USE_COUNT,
        // No statement here runs long enough to repay its compilation.
        onConnect: (client) => client.query('SET jit = off'),
        // A transaction's statements that are awaited together share one round trip. PostgreSQL
        // runs them in the order of the calls.
        pipeline: true,
        types,
    });

    // A lost connection emits 'error', which ends the process unless it has a listener.
    const logConnectionError = (error) => logger.warn(describeError(error), 'connection lost');
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));

    const runWithinTransaction = async (beginStatement, runQueries) => {
        const client = await pool.connect().catch(throwDatabaseError);
        try {
            await client.query(beginStatement).catch(throwDatabaseError);
            const result = await runOnClient(client, runQueries);
            await client.query('COMMIT').catch(throwDatabaseError);
            return result;
        } catch (error) {
            await client.query('ROLLBACK').catch(logConnectionError);
            throw error;
        } finally {
            client.release();
        }
    };

    return {
        ...createQueryRunner(() => pool),
        pool,
        runTransaction: (runQueries) => runWithinTransaction(BEGIN_WRITE, runQueries),
        /** For a read of several statements that must agree with each other. */
        readSnapshot: (runQueries) =>
            runWithinTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', runQueries),
        close: () => pool.end(),
    };
};
