import {
    createDraftEntry,
    createPayment,
    createPostedEntry,
    createTaxedInvoice,
    getAccountIds,
    getReport,
    postOpeningBalance,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api, { fiscalStartMonth: 7 });
});

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

const postEntry = (debitAccount, creditAccount, amount, date = '2026-03-10') =>
    createPostedEntry(admin, { debitAccount, creditAccount, amount, date });

const postRent = async (amountsByDate) => {
    for (const [date, amount] of Object.entries(amountsByDate)) {
        await postEntry('Rent', 'Cash', amount, date);
    }
};

test.each(['trial-balance', 'balance-sheet'])('%s includes postings before from', async (name) => {
    await postRent({ '2026-02-10': 3000 });

    const report = await getReport(admin, name, MARCH);

    expect(report).toEqual(await getReport(admin, name, { to: MARCH.to }));
});

describe('profit and loss', () => {
    const getProfitAndLoss = (query) => getReport(admin, 'profit-and-loss', { ...MARCH, ...query });

    test('subtracts expenses from income net of tax', async () => {
        await createTaxedInvoice(admin, { issueDate: '2026-03-02' });
        await postEntry('Rent', 'Cash', 3000);

        expect(await getProfitAndLoss()).toMatchObject({
            totalIncome: 10000,
            totalExpense: 3000,
            netProfit: 7000,
        });
    });

    test('includes both ends of a range inside one month', async () => {
        await postRent({
            '2026-03-09': 1,
            '2026-03-10': 10,
            '2026-03-20': 100,
            '2026-03-21': 1000,
        });

        const report = await getProfitAndLoss({ from: '2026-03-10', to: '2026-03-20' });

        expect(report.totalExpense).toBe(110);
    });

    test('lists the ancestors of its rows', async () => {
        await postEntry('Rent', 'Cash', 3000);

        expect((await getProfitAndLoss()).parentAccounts).toMatchObject([{ name: 'Overheads' }]);
    });

    test('compares the months of the period', async () => {
        await postRent({ '2026-01-31': 100, '2026-03-01': 300 });

        const { rows } = await getProfitAndLoss({ from: '2026-01-01', comparison: 'months' });

        expect(rows).toMatchObject([{ amount: 400, comparisonAmounts: [100, 0, 300] }]);
    });

    test('includes an account that has postings only in the previous year', async () => {
        await postRent({ '2025-03-31': 100, '2025-04-01': 1000 });

        const { rows } = await getProfitAndLoss({ comparison: 'previous-year' });

        expect(rows).toMatchObject([{ amount: 0, comparisonAmounts: [100] }]);
    });

    test('returns 422 when from is after to', async () => {
        const response = await admin.get('/reports/profit-and-loss', {
            ...MARCH,
            from: '2026-04-01',
        });

        expect(response.body.error.code).toBe('invalid_period');
    });
});

describe('balance sheet', () => {
    test('a paid invoice gives assets 110 = tax payable 10 + earnings 100', async () => {
        await createPayment(admin, await createTaxedInvoice(admin), { amount: 11000 });

        expect(await getReport(admin, 'balance-sheet')).toMatchObject({
            totalAssets: 11000,
            totalLiabilities: 1000,
            totalEquity: 10000,
        });
    });

    test('splits earnings at the start of the fiscal year', async () => {
        await postRent({ '2026-06-30': 100, '2026-07-01': 20, '2026-07-02': 3 });

        expect(await getReport(admin, 'balance-sheet', { to: '2026-07-01' })).toMatchObject({
            retainedEarnings: -100,
            currentYearEarnings: -20,
        });
    });
});

describe('cash flow', () => {
    const getCashFlow = () => getReport(admin, 'cash-flow', MARCH);

    const patchAccount = async (name, changes) =>
        readBody(admin.patch(`/accounts/${(await getAccountIds(admin))[name]}`, changes));

    test('classifies a loan of 1,000, equipment for 400 and rent of 100', async () => {
        await postEntry('Cash', 'Loans', 100000);
        await postEntry('Office equipment', 'Cash', 40000);
        await postEntry('Rent', 'Cash', 10000);

        expect(await getCashFlow()).toMatchObject({
            openingCash: 0,
            netFinancing: 100000,
            netInvesting: -40000,
            netOperating: -10000,
            closingCash: 50000,
        });
    });

    test.each([
        ['an entry without a cash line', 'Depreciation', 'Accumulated depreciation'],
        ['a transfer between cash accounts', 'Cash', 'Bank, current'],
    ])('omits %s', async (_, debitAccount, creditAccount) => {
        await postEntry(debitAccount, creditAccount, 500);

        expect((await getCashFlow()).rows).toEqual([]);
    });

    test('counts an opening balance inside the period as opening cash', async () => {
        await postOpeningBalance(admin, { debitAccount: 'Cash', amount: 700, date: '2026-03-15' });

        expect(await getCashFlow()).toMatchObject({ openingCash: 700, rows: [], closingCash: 700 });
    });

    test('follows a cashFlowCategory that changes after posting', async () => {
        await postEntry('Rent', 'Cash', 100);

        await patchAccount('Rent', { cashFlowCategory: 'financing' });

        expect(await getCashFlow()).toMatchObject({ netOperating: 0, netFinancing: -100 });
    });

    test('includes earlier entries once their account has isCash', async () => {
        await postEntry('Rent', 'Prepaid expenses', 100);

        await patchAccount('Prepaid expenses', { isCash: true });

        expect(await getCashFlow()).toMatchObject({ netOperating: -100, closingCash: -100 });
    });

    test('counts an earlier transfer once its account loses isCash', async () => {
        await postEntry('Bank, savings', 'Cash', 100);

        await patchAccount('Bank, savings', { isCash: false });

        expect((await getCashFlow()).rows).toMatchObject([{ name: 'Bank, savings', amount: -100 }]);
    });

    test('omits drafts and opening balances after isCash changes', async () => {
        await createDraftEntry(admin);
        await postOpeningBalance(admin, {
            debitAccount: 'Prepaid expenses',
            amount: 700,
            date: '2026-03-15',
        });

        await patchAccount('Prepaid expenses', { isCash: true });

        expect(await getCashFlow()).toMatchObject({ openingCash: 700, rows: [] });
    });
});

describe('account ledger', () => {
    const getLedger = async (accountName, query) => {
        const accountId = (await getAccountIds(admin))[accountName];
        return getReport(admin, 'account-ledger', { ...MARCH, accountId, ...query });
    };

    test('lists the period newest first, with a running balance', async () => {
        await postRent({
            '2026-02-28': 1,
            '2026-03-20': 100,
            '2026-03-01': 10,
            '2026-04-01': 1000,
        });

        expect(await getLedger('Rent')).toMatchObject({
            openingBalance: 1,
            rows: [
                { date: '2026-03-20', debit: 100, balance: 111 },
                { date: '2026-03-01', debit: 10, balance: 11 },
            ],
            closingBalance: 111,
        });
    });

    test('continues the running balance on a page that starts within a day', async () => {
        for (const amount of [1, 10, 100]) {
            await postEntry('Rent', 'Cash', amount);
        }
        const { nextCursor } = await getLedger('Rent', { limit: 1 });

        const page = await getLedger('Rent', { cursor: nextCursor });

        expect(page).toMatchObject({ rows: [{ balance: 11 }, { balance: 1 }], nextCursor: null });
    });

    test('shows a liability’s credit balance as positive', async () => {
        await postEntry('Cash', 'Loans', 500);

        expect((await getLedger('Loans')).rows).toMatchObject([{ credit: 500, balance: 500 }]);
    });

    test('merges descendants with includeSubaccounts', async () => {
        await postEntry('Rent', 'Cash', 100, '2026-03-01');
        await postEntry('Overheads', 'Cash', 20, '2026-03-02');

        const { rows } = await getLedger('Overheads', { includeSubaccounts: true });

        expect(rows).toMatchObject([{ balance: 120 }, { balance: 100 }]);
    });

    test('returns 404 for an account of another organization', async () => {
        const { Cash: accountId } = await getAccountIds(await createTestOrganization(api));

        expect((await admin.get('/reports/account-ledger', { accountId })).status).toBe(404);
    });

    test('returns 422 for a malformed cursor', async () => {
        await expect(getLedger('Cash', { cursor: 'abc' })).rejects.toThrow('invalid_cursor');
    });
});

test.each([
    'profit-and-loss?from=1900-01-01&to=2199-12-31&comparison=previous-year',
    'balance-sheet?to=1900-01-01',
    'cash-flow?from=1900-01-01&to=2199-12-31',
    'tax-summary?from=1900-01-01&to=1900-01-01',
    'receivables-ageing?to=2199-12-31',
    'budget-variance?fiscalYear=2199',
])('returns no rows for empty books at the date limits: %s', async (path) => {
    expect((await getReport(admin, path)).rows).toEqual([]);
});
