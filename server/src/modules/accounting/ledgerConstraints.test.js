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

/** Inserts one copy of `entry` for each array of lines, in one statement. */
const insertCopies = (...lineArrays) =>
    insertPostedEntries(
        { database: api.database, organization: admin.organization, now: api.getNow() },
        lineArrays.map((lines, index) => ({
            ...entry,
            id: randomUUID(),
            number: `X${index}`,
            lines,
        })),
    );

test('rejects an unbalanced posting', async () => {
    const lines = [entry.lines[0], { ...entry.lines[1], credit: 90 }];

    await expect(insertCopies(entry.lines, lines)).rejects.toThrow('unbalanced');
});

test('rejects two postings that balance only together', async () => {
    const [debitLine, creditLine] = entry.lines;

    await expect(insertCopies([debitLine], [creditLine])).rejects.toThrow('unbalanced');
});

test('rejects a posting without lines', async () => {
    await expect(insertCopies(entry.lines, [])).rejects.toThrow('has no lines');
});

test('rejects a posted line added to a draft', async () => {
    const draft = await createDraftEntry(admin);

    const insertion = api.database.queryRows(sql`
        INSERT INTO journal_lines (org_id, entry_id, line_index, account_id, debit, credit, posted_date)
        SELECT org_id, ${draft.id}, line_index + 10, account_id, debit, credit, posted_date
        FROM journal_lines WHERE entry_id = ${entry.id}`);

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
