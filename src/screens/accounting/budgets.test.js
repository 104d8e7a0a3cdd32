import { screen, waitFor } from '@testing-library/react-native';

import { createBudget, createPostedEntry } from '../../../test/support/accounting';
import { createTestMember, createTestOrganization, readBody } from '../../../test/support/clients';
import { listRerenderedInputs } from '../../../test/support/rerenderedInputs';
import { setUpTestApi } from '../../../test/support/testApi';
import { fillFields, launchApp, pressButtons, pressTab } from '../../../test/support/testApp';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    api.setNow('2026-03-20T06:00:00Z');
    admin = await createTestOrganization(api);
});

const openBudgets = async (client = admin) => {
    const device = await launchApp(client);
    await pressButtons('Accounting', 'Budgets');
    return device;
};

const listSavedAmounts = async () => {
    const { items } = await readBody(admin.get('/budgets', { fiscalYear: 2026 }));
    return items.map(({ monthly }) => monthly);
};

const saveBudget = async () => {
    await pressButtons('Save budget');
    await screen.findByText('Budget saved');
};

test('spreads a yearly amount over the 12 months', async () => {
    await openBudgets();
    await pressButtons('Add budget', 'Income, year: 0.00');

    await fillFields({ 'Yearly amount': '1200' });
    await pressButtons('Spread');
    await saveBudget();

    expect(await listSavedAmounts()).toEqual([Array(12).fill(10000)]);
});

test('copies last year’s budget', async () => {
    await createBudget(admin, { fiscalYear: 2025, account: 'Bad debts', amount: 500 });
    await openBudgets();

    await pressButtons('Add budget', 'Copy last year', /Last year’s budget/);
    await saveBudget();

    expect(await listSavedAmounts()).toEqual([Array(12).fill(500)]);
});

describe('an offline edit', () => {
    let device;

    beforeEach(async () => {
        await createBudget(admin, { account: 'Income', amount: 100 });
        device = await openBudgets();
        await screen.findByLabelText(/^Net profit: year 12.00/);
        device.link.disconnect();
        await pressButtons('Edit budget');
        await fillFields({ 'Income, Jan 2026': '9' });
        await saveBudget();
    });

    test('is displayed while it is pending', async () => {
        expect(await screen.findByLabelText(/^Net profit: year 20.00/)).toBeOnTheScreen();
    });

    test('is sent on reconnect', async () => {
        device.link.reconnect();

        await waitFor(async () =>
            expect(await listSavedAmounts()).toEqual([[900, ...Array(11).fill(100)]]),
        );
    });
});

test('clearing every month deletes the account’s budget', async () => {
    await createBudget(admin, { account: 'Income', monthly: [500, ...Array(11).fill(0)] });
    await openBudgets();
    await pressButtons('Edit budget');

    await fillFields({ 'Income, Jan 2026': '' });
    await saveBudget();

    expect(await listSavedAmounts()).toEqual([]);
});

test.each([
    ['Year to date', 'actual 150.00, budget 200.00, variance -50.00, outcome Favourable'],
    ['Month only', 'actual 150.00, budget 100.00, variance 50.00, outcome Unfavourable'],
])('the variance for February, %s, is %s', async (range, expectedFigures) => {
    await createBudget(admin, { account: 'Rent', amount: 10000 });
    await createPostedEntry(admin, { date: '2026-02-10', amount: 15000 });
    await openBudgets();

    await pressTab('Variance');
    await pressButtons('Show', range);

    expect(await screen.findByLabelText(`6200 · Rent: ${expectedFigures}`)).toBeOnTheScreen();
});

test('an executive has no Edit budget button', async () => {
    await createBudget(admin);

    await openBudgets(await createTestMember(admin, { role: 'executive' }));

    await screen.findByText('Net profit');
    expect(screen.queryByRole('button', { name: 'Edit budget' })).toBeNull();
});

test('a keystroke in the grid re-renders one input', async () => {
    await openBudgets();
    await pressButtons('Add budget');

    expect(await listRerenderedInputs('Income, Feb 2026')).toEqual(['Income, Feb 2026']);
});
