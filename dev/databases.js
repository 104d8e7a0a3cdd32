// Creates and drops the development, test and benchmark databases on the server at DATABASE_URL.
import pg from 'pg';

import { migrateDatabase } from '../server/src/database/migrateDatabase.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/firmstead_dev';

export const getDevelopmentDatabaseUrl = () => process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export const replaceDatabaseName = (databaseUrl, databaseName) => {
    const url = new URL(databaseUrl);
    url.pathname = `/${databaseName}`;
    return url.href;
};

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const quoteDatabaseName = (databaseUrl) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

const runMaintenanceQuery = async (databaseUrl, text, values) => {
    const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
    await client.connect().catch((error) => {
        throw new Error(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): ` +
                'start it, or set DATABASE_URL to postgres://user:password@host:port/firmstead_dev.',
        );
    });
    try {
        return await client.query(text, values);
    } finally {
        await client.end();
    }
};

const isDatabasePresent = async (databaseUrl) => {
    const { rowCount } = await runMaintenanceQuery(
        databaseUrl,
        'SELECT FROM pg_database WHERE datname = $1',
        [getDatabaseName(databaseUrl)],
    );
    return rowCount > 0;
};

export const createMissingDatabase = async (databaseUrl) => {
    if (!(await isDatabasePresent(databaseUrl))) {
        await runMaintenanceQuery(
            databaseUrl,
            `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
        );
    }
};

export const prepareDatabase = async (databaseUrl) => {
    await createMissingDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
};

// Without superuser rights, DROP DATABASE WITH (FORCE) fails while an autovacuum worker is connected.
export const dropDatabase = async (databaseUrl) => {
    if (!(await isDatabasePresent(databaseUrl))) {
        return;
    }
    const quotedName = quoteDatabaseName(databaseUrl);
    await runMaintenanceQuery(databaseUrl, `ALTER DATABASE ${quotedName} ALLOW_CONNECTIONS false`);
    await runMaintenanceQuery(
        databaseUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = $1 AND usename = current_user`,
        [getDatabaseName(databaseUrl)],
    );
    await runMaintenanceQuery(databaseUrl, `DROP DATABASE ${quotedName}`);
};

/** `sourceUrl` must have no open connection. */
export const copyDatabase = (sourceUrl, targetUrl) =>
    runMaintenanceQuery(
        targetUrl,
        `CREATE DATABASE ${quoteDatabaseName(targetUrl)}
        TEMPLATE ${quoteDatabaseName(sourceUrl)} STRATEGY FILE_COPY`,
    );
