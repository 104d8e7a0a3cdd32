// These statements bypass the services, to show what the database itself rejects.
import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';

import { createDraftEntry, createPostedEntry } from '../../../../test/support/accounting.js';
import { createTestOrganization } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';
import { insertPostedEntries } from './ledger.repository.js';

const api = setUpTestApi();
let admin;
let entry;

beforeAll(async () => {
    admin = await createTestOrganization(api);
    entry = await createPostedEntry(admin, { amount: 100 });
});

test('rejects an unbalanced posting', async () => {
    const context = { database: api.database, organization: admin.organization, now: api.getNow() };
    const lines = [entry.lines[0], { ...entry.lines[1], credit: 90 }];

    const insertion = insertPostedEntries(context, [
        { ...entry, id: randomUUID(), number: 'X', lines },
    ]);

    await expect(insertion).rejects.toThrow('unbalanced');
});

test('rejects balanced lines added to a posted entry', async () => {
    const insertion = api.database.queryRows(sql`
        INSERT INTO journal_lines (org_id, entry_id, line_index, account_id, debit, credit, posted_date)
        SELECT org_id, entry_id, line_index + 10, account_id, debit, credit, posted_date
        FROM journal_lines WHERE entry_id = ${entry.id}`);

    await expect(insertion).rejects.toThrow('unbalanced');
});

test.each([
    'UPDATE journal_lines SET debit = debit * 2, credit = credit * 2 WHERE entry_id',
    'DELETE FROM journal_lines WHERE entry_id',
    "UPDATE journal_entries SET date = '2020-01-01' WHERE id",
    'DELETE FROM journal_entries WHERE id',
])('rejects %s = <posted entry>', async (statement) => {
    const change = api.database.queryRows(sql`${raw(statement)} = ${entry.id}`);

    await expect(change).rejects.toThrow('immutable');
});

test('rejects posting a draft by UPDATE', async () => {
    const draft = await createDraftEntry(admin);

    const change = api.database.queryRows(
        sql`UPDATE journal_entries SET status = 'posted', number = 'X' WHERE id = ${draft.id}`,
    );

    await expect(change).rejects.toThrow('immutable');
});
