import { fileURLToPath } from 'node:url';
import pg from 'pg';
import Postgrator from 'postgrator';

const MIGRATION_PATTERN = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url));

/** Applies pending migrations in one transaction. The advisory lock serializes processes. */
export const migrateDatabase = async (databaseUrl) => {
    const client = new pg.Client({ connectionString: databaseUrl });
    await client.connect();
    try {
        await client.query('BEGIN');
        await client.query("SELECT pg_advisory_xact_lock(hashtext('firmstead migrations'))");
        await new Postgrator({
            driver: 'pg',
            database: client.database,
            migrationPattern: MIGRATION_PATTERN.replaceAll('\\', '/'),
            schemaTable: 'schema_versions',
            newline: 'LF',
            execQuery: (text) => client.query(text),
        }).migrate();
        await client.query('COMMIT');
    } finally {
        await client.end();
    }
};
