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

export const createMissingDatabase = async (databaseUrl) => {
    const name = getDatabaseName(databaseUrl);
    const { rowCount } = await runMaintenanceQuery(
        databaseUrl,
        'SELECT FROM pg_database WHERE datname = $1',
        [name],
    );
    if (rowCount === 0) {
        await runMaintenanceQuery(
            databaseUrl,
            `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
        );
    }
};

export const prepareDatabase = async (databaseUrl) => {
    await createMissingDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
};

export const dropDatabase = (databaseUrl) =>
    runMaintenanceQuery(
        databaseUrl,
        `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
    );

/** `sourceUrl` must have no open connection. */
export const copyDatabase = (sourceUrl, targetUrl) =>
    runMaintenanceQuery(
        targetUrl,
        `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(targetUrl))}
        TEMPLATE ${pg.escapeIdentifier(getDatabaseName(sourceUrl))} STRATEGY FILE_COPY`,
    );
