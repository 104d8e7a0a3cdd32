import {
    createPostedEntry,
    getAccountIds,
    getNetDebits,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;
let accountIds;

beforeEach(async () => {
    admin = await createTestOrganization(api);
    accountIds = await getAccountIds(admin);
});

const updateAccount = (name, changes) => admin.patch(`/accounts/${accountIds[name]}`, changes);

test('the field error for a duplicate code names the existing account', async () => {
    const response = await admin.post('/accounts', { code: '1000', name: 'Till', type: 'asset' });

    expect(response.body.error.fieldErrors).toEqual({ code: 'Cash already has this code.' });
});

test('returns 422 when the parent has another type', async () => {
    const response = await updateAccount('Rent', { parentId: accountIds.Cash });

    expect(response.body.error.code).toBe('parent_type_mismatch');
});

test('returns 422 when parentId creates a cycle', async () => {
    const response = await updateAccount('Overheads', { parentId: accountIds.Rent });

    expect(response.body.error.code).toBe('parent_cycle');
});

test('type is fixed once the account has a posting', async () => {
    await createPostedEntry(admin, { creditAccount: 'Loans' });

    const response = await updateAccount('Loans', { type: 'equity' });

    expect(response.body.error.code).toBe('account_type_fixed');
});

test('a system account can be renamed', async () => {
    const response = await updateAccount('Receivables', { name: 'Debtors' });

    expect(response.body).toMatchObject({ name: 'Debtors', systemRole: 'receivables' });
});

test('a system account cannot be archived', async () => {
    const response = await updateAccount('Receivables', { archived: true });

    expect(response.body.error.code).toBe('system_account');
});

test('an archived account stays in the trial balance', async () => {
    await createPostedEntry(admin, { debitAccount: 'Rent', amount: 700 });

    await readBody(updateAccount('Rent', { archived: true }));

    expect((await getNetDebits(admin)).Rent).toBe(700);
});

test('balance excludes postings dated after today', async () => {
    api.setNow('2026-03-10T06:00:00Z');
    await createPostedEntry(admin, { creditAccount: 'Loans', amount: 700, date: '2026-03-10' });
    await createPostedEntry(admin, { creditAccount: 'Loans', amount: 50, date: '2026-03-11' });

    const account = await readBody(admin.get(`/accounts/${accountIds.Loans}`));

    expect(account.balance).toBe(700);
});
