import {
    createBudget,
    createPostedEntry,
    getAccountIds,
    getReport,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api, { fiscalStartMonth: 7 });
});

const postRentBudget = async (fields) =>
    admin.post('/budgets', {
        fiscalYear: 2026,
        accountId: (await getAccountIds(admin)).Rent,
        monthly: Array(12).fill(100),
        ...fields,
    });

const getVarianceRows = async () =>
    (await getReport(admin, 'budget-variance', { fiscalYear: 2026 })).rows;

test('PATCH replaces the monthly amounts', async () => {
    const { id } = await createBudget(admin);
    const monthly = Array.from({ length: 12 }, (_, index) => index);

    expect(await readBody(admin.patch(`/budgets/${id}`, { monthly }))).toMatchObject({ monthly });
});

test('returns 422 for a second budget of one account and year', async () => {
    await postRentBudget();

    expect((await postRentBudget()).body.error.code).toBe('duplicate_budget');
});

test('returns 422 for 11 monthly amounts', async () => {
    const response = await postRentBudget({ monthly: Array(11).fill(100) });

    expect(response.body.error.fieldErrors).toEqual({ monthly: 'Enter 12 monthly amounts.' });
});

test('returns 422 for an account of another organization', async () => {
    const { Rent: accountId } = await getAccountIds(await createTestOrganization(api));

    expect((await postRentBudget({ accountId })).body.error.code).toBe('invalid_reference');
});

test('with a July start, the variance has a posting of 15 August at index 1', async () => {
    const { monthly } = await createBudget(admin);
    await createPostedEntry(admin, { date: '2026-08-15', amount: 12000 });

    expect(await getVarianceRows()).toMatchObject([
        { name: 'Rent', budget: monthly, actual: [0, 12000, ...Array(10).fill(0)] },
    ]);
});

test('the variance includes an expense that is budgeted only in another year', async () => {
    await createBudget(admin, { fiscalYear: 2025 });
    await createPostedEntry(admin, { date: '2026-08-15' });

    expect(await getVarianceRows()).toMatchObject([{ name: 'Rent', budget: Array(12).fill(0) }]);
});
