// The connection pool. Rows come back with camelCase keys and JSON-ready values.
import { camelCase } from 'change-case';
import pg from 'pg';

import { RuleViolationError } from '@firmstead/domain/errors';
import { describeError } from '../logging.js';
import { throwDatabaseError } from './connectionErrors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
// A connection keeps the plans of its prepared statements, triggers and foreign keys. Replacing it
// bounds their memory, and discards the plans that were made while a table was small.
const MAX_CONNECTION_USE_COUNT = 2_000;
const BIGINT_ARRAY_TYPE_ID = 1016;

// The timeout releases the row locks of a process that hangs, or whose host is lost, mid-write.
const BEGIN_WRITE = "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '60s'";

const parseSafeNumber = (text) => {
    const value = Number(text);
    if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
        throw new RuleViolationError(
            'total_too_large',
            `total ${text} exceeds ${Number.MAX_SAFE_INTEGER}`,
            {
                total: 'The amounts add up to more than Firmstead can hold.',
            },
        );
    }
    return value;
};

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const parseTextArray = pg.types.getTypeParser(BIGINT_ARRAY_TYPE_ID);

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, parseSafeNumber);
types.setTypeParser(builtins.NUMERIC, parseSafeNumber);
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(BIGINT_ARRAY_TYPE_ID, (text) => parseTextArray(text).map(parseSafeNumber));

// Several times faster than Object.fromEntries, which allocates a pair for every value.
const buildRowObject = (keys, row) => {
    const object = {};
    keys.forEach((key, index) => {
        object[key] = row[index];
    });
    return object;
};

/** `statement` is built with sql-template-tag, which sends every value as a parameter. */
const createQueryRunner = (connection) => {
    const queryRows = async (statement) => {
        const { name, text, values } = statement;
        const result = await connection
            .query({ name, text, values, rowMode: 'array' })
            .catch(throwDatabaseError);
        const keys = result.fields.map((field) => camelCase(field.name));
        return result.rows.map((row) => buildRowObject(keys, row));
    };
    const queryRow = async (statement) => (await queryRows(statement))[0];
    return { queryRows, queryRow };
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
            const result = await runQueries(createQueryRunner(client));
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
        ...createQueryRunner(pool),
        pool,
        runTransaction: (runQueries) => runWithinTransaction(BEGIN_WRITE, runQueries),
        /** For a read of several statements that must agree with each other. */
        readSnapshot: (runQueries) =>
            runWithinTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', runQueries),
        close: () => pool.end(),
    };
};
