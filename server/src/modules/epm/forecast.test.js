import { randomUUID } from 'node:crypto';

import {
    createBudget,
    createDraftEntry,
    createPostedEntry,
    getAccountIds,
    postOpeningBalance,
} from '../../../../test/support/accounting.js';
import {
    createTestOrganization,
    describeOutcome,
    readBody,
} from '../../../../test/support/clients.js';
import { postMonthlyIncome } from '../../../../test/support/epm.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

const getForecast = (query) => readBody(admin.get('/forecast', { months: 2, ...query }));

beforeEach(async () => {
    api.setNow('2027-01-08T10:00:00+06:00');
    admin = await createTestOrganization(api, { fiscalStartMonth: 1 });
});

describe('after income of 100, 110 and 120', () => {
    beforeEach(() =>
        postMonthlyIncome(admin, { '2026-10': 10000, '2026-11': 11000, '2026-12': 12000 }),
    );

    test('the forecast is 130 and 140, from the current month', async () => {
        const { forecast } = await getForecast({ accountType: 'income' });

        expect(forecast).toEqual([
            { month: '2027-01', amount: 13000 },
            { month: '2027-02', amount: 14000 },
        ]);
    });

    test('there is not enough history as of the third month', async () => {
        const result = await getForecast({ accountType: 'income', asOf: '2026-12-31' });

        expect(result).toMatchObject({ hasEnoughHistory: false, forecast: [] });
    });

    test('the budget covers only the budgeted months of the group', async () => {
        await createBudget(admin, { account: 'Income', fiscalYear: 2027, amount: 12500 });
        await createBudget(admin, { account: 'Rent', fiscalYear: 2026 });

        const { budget } = await getForecast({ accountType: 'income', months: 1 });

        expect(budget).toEqual([{ month: '2027-01', amount: 12500 }]);
    });
});

test('an account’s actuals include its descendants and no other account', async () => {
    const { Rent: accountId } = await getAccountIds(admin);
    const child = { code: '9901', name: 'Yard rent', type: 'expense', parentId: accountId };
    await readBody(admin.post('/accounts', child));
    await createPostedEntry(admin, { date: '2026-12-01', debitAccount: 'Rent', amount: 100 });
    await createPostedEntry(admin, { date: '2026-12-02', debitAccount: 'Yard rent', amount: 20 });
    await createPostedEntry(admin, { date: '2026-12-03', debitAccount: 'Utilities', amount: 3 });

    const { actuals } = await getForecast({ accountId });

    expect(actuals).toEqual([{ month: '2026-12', amount: 120 }]);
});

test('actuals exclude opening balances', async () => {
    await postOpeningBalance(admin, { date: '2026-12-01', debitAccount: 'Rent', amount: 900 });

    expect((await getForecast({ accountType: 'expense' })).actuals).toEqual([]);
});

test('actuals exclude draft entries', async () => {
    await createDraftEntry(admin, { date: '2026-12-01' });

    expect((await getForecast({ accountType: 'expense' })).actuals).toEqual([]);
});

test.each([
    ['months', { accountType: 'income', months: 0 }],
    ['months', { accountType: 'income', months: 13 }],
    ['asOf', { accountType: 'income', asOf: '2027-02-30' }],
    ['accountType', { accountType: 'asset' }],
    ['accountType', {}],
    ['accountType', { accountType: 'income', accountId: randomUUID() }],
    ['accountId', { accountId: randomUUID() }],
])('returns a field error for an invalid %s (case %#)', async (fieldName, query) => {
    const response = await admin.get('/forecast', query);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
});

test('returns 422 for an asset account', async () => {
    const { Cash: accountId } = await getAccountIds(admin);

    const response = await admin.get('/forecast', { accountId });

    expect(describeOutcome(response)).toBe('422 invalid_account_type');
});
