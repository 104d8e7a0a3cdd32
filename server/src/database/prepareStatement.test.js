import sql, { join } from 'sql-template-tag';

import { setUpTestApi } from '../../../test/support/testApi.js';
import { prepareStatement } from './prepareStatement.js';

const api = setUpTestApi();

/** Runs `statements` on one connection, and counts its prepared statements with their text. */
const countPreparedStatements = (statements) =>
    api.database.readSnapshot(async (database) => {
        for (const statement of statements) {
            await database.queryRows(prepareStatement(statement));
        }
        const { count } = await database.queryRow(sql`
            SELECT count(*) FROM pg_prepared_statements WHERE statement = ${statements[0].text}`);
        return count;
    });

test('a connection prepares one statement for different values', async () => {
    const statements = [1, 2].map((value) => sql`SELECT ${value}::integer`);

    expect(await countPreparedStatements(statements)).toBe(1);
});

test('a statement with more than 100 values is not prepared', async () => {
    const statement = sql`SELECT ${join(Array(101).fill('value'))}`;

    expect(await countPreparedStatements([statement])).toBe(0);
});
