import {
    createDraftEntry,
    createIssuedInvoice,
    createPostedEntry,
    getAccountIds,
    getNetDebits,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const postEntry = (entry) => admin.post(`/journal/${entry.id}/post`);

const reverseEntry = (entry, body) => admin.post(`/journal/${entry.id}/reverse`, body);

describe('drafts', () => {
    test('a draft is not in the trial balance', async () => {
        await createDraftEntry(admin);

        expect(await getNetDebits(admin)).toEqual({});
    });

    test('a PATCH replaces the lines', async () => {
        const draft = await createDraftEntry(admin);
        const lines = [{ ...draft.lines[0], debit: 25 }];

        await admin.patch(`/journal/${draft.id}`, { lines });

        expect(await readBody(admin.get(`/journal/${draft.id}`))).toMatchObject({
            lines,
            total: 25,
        });
    });

    test('returns a field error for another organization’s accountId', async () => {
        const otherAccountIds = await getAccountIds(await createTestOrganization(api));

        const response = await admin.post('/journal', {
            date: '2026-03-10',
            lines: [{ accountId: otherAccountIds.Cash, debit: 1 }],
        });

        expect(Object.keys(response.body.error.fieldErrors)).toEqual(['lines.0.accountId']);
    });
});

describe('posting', () => {
    test('returns 422 when debits differ from credits', async () => {
        const accountIds = await getAccountIds(admin);
        const lines = [
            { accountId: accountIds.Rent, debit: 10000 },
            { accountId: accountIds.Cash, credit: 9000 },
        ];

        const response = await postEntry(await createDraftEntry(admin, { lines }));

        expect(response.body.error.code).toBe('entry_unbalanced');
    });

    test('simultaneous postings get numbers without gaps, although some fail', async () => {
        const drafts = await Promise.all(
            [1, 0, 2, 0, 3, 4].map((amount) => createDraftEntry(admin, { amount })),
        );

        const responses = await Promise.all(drafts.map(postEntry));

        const numbers = responses.filter(({ ok }) => ok).map(({ body }) => body.number);
        expect(numbers.sort()).toEqual(['JE-000001', 'JE-000002', 'JE-000003', 'JE-000004']);
    });

    test.each(['patch', 'delete'])('%s of a posted entry returns 422', async (method) => {
        const entry = await createPostedEntry(admin);

        const response = await admin[method](`/journal/${entry.id}`, { memo: 'Changed' });

        expect(response.body.error.code).toBe('entry_not_draft');
    });

    test.each([
        ['2026-03-09', 1],
        ['2026-03-10', 11],
        ['2026-03-31', 111],
    ])('the trial balance to %s has Rent at %i', async (to, expectedBalance) => {
        await createPostedEntry(admin, { date: '2026-02-28', amount: 1 });
        await createPostedEntry(admin, { date: '2026-03-10', amount: 10 });
        await createPostedEntry(admin, { date: '2026-03-31', amount: 100 });

        expect((await getNetDebits(admin, to)).Rent).toBe(expectedBalance);
    });
});

describe('reversal', () => {
    test('returns both accounts to zero', async () => {
        await reverseEntry(await createPostedEntry(admin));

        expect(await getNetDebits(admin)).toEqual({ Rent: 0, Cash: 0 });
    });

    test('an entry is reversed at most once', async () => {
        const entry = await createPostedEntry(admin);
        await reverseEntry(entry);

        const response = await reverseEntry(entry);

        expect(response.body.error.code).toBe('entry_not_posted');
    });

    test('cannot precede its entry', async () => {
        const entry = await createPostedEntry(admin, { date: '2026-03-10' });

        const response = await reverseEntry(entry, { date: '2026-03-09' });

        expect(response.body.error.code).toBe('reversal_before_entry');
    });

    test('an invoice’s entry cannot be reversed directly', async () => {
        await createIssuedInvoice(admin);
        const { items } = await readBody(admin.get('/journal'));

        const response = await reverseEntry(items[0]);

        expect(response.body.error.code).toBe('automatic_entry');
    });
});
