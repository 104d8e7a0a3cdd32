import sql from 'sql-template-tag';

import { setUpTestApi } from '../../../test/support/testApi.js';

const api = setUpTestApi();

test('statements that are awaited together run in the order of the calls', async () => {
    const [, row] = await api.database.runTransaction((database) =>
        Promise.all([
            database.queryRow(sql`SELECT pg_sleep(0.05), set_config('test.step', 'first', TRUE)`),
            database.queryRow(sql`SELECT current_setting('test.step') AS step`),
        ]),
    );

    expect(row.step).toBe('first');
});

test('a transaction rejects with the error of its first failed statement', async () => {
    const transaction = api.database.runTransaction((database) =>
        Promise.all([database.queryRow(sql`SELECT 1 / 0`), database.queryRow(sql`SELECT 1`)]),
    );

    await expect(transaction).rejects.toThrow('division by zero');
});

test('a query after the end of its transaction is rejected', async () => {
    const database = await api.database.runTransaction((queryRunner) => queryRunner);

    await expect(database.queryRow(sql`SELECT 1`)).rejects.toThrow('transaction had ended');
});
