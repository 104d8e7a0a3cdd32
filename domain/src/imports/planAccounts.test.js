import {
    analyzeLines,
    changeStarterAccount,
    SYSTEM_ACCOUNT_IDS,
} from '../../../test/support/importAnalysis.js';

const analyzeAccounts = (lines, options) => analyzeLines('accounts', lines, options);

test("allocates a missing code from the account type's range", () => {
    expect(analyzeAccounts(['Name|Type', 'Grants|Revenue']).newAccounts).toMatchObject([
        { code: '4001', type: 'income' },
    ]);
});

test('derives the parent and the type from a path name', () => {
    const [parent, child] = analyzeAccounts(['Account', 'Assets:Stock', 'Assets']).newAccounts;

    expect(child).toMatchObject({ name: 'Assets:Stock', type: 'asset', parentId: parent.id });
});

test('uses the stored account that has the name of a row', () => {
    const { newAccounts } = analyzeAccounts([
        'Account|Type',
        'Income|income',
        'Income:Grants|income',
    ]);

    expect(newAccounts).toMatchObject([
        { name: 'Income:Grants', parentId: SYSTEM_ACCOUNT_IDS.income },
    ]);
});

test('recognizes an alias of Receivables', () => {
    const { accountUpdates } = analyzeAccounts([
        'Code|Name|Type',
        '1200|Accounts Receivable (A/R)|asset',
    ]);

    expect(accountUpdates).toMatchObject([
        { account: { systemRole: 'receivables' }, values: { code: '1200' } },
    ]);
});

test("replaces an unused starter account that has a row's code", () => {
    const { accountUpdates } = analyzeAccounts(['Code|Name|Type', '1010|Stock|asset']);

    expect(accountUpdates).toMatchObject([
        { values: { code: '1010', name: 'Stock', isCash: false } },
    ]);
});

test('reallocates a system account’s code when a row conflicts with it', () => {
    const { accountUpdates } = analyzeAccounts(['Code|Name|Type', '1100|Stock|asset']);

    expect(accountUpdates).toMatchObject([{ values: { code: '1001', name: 'Receivables' } }]);
});

test('reports the code of an account that is in use', () => {
    const state = { accounts: changeStarterAccount('Rent', { isUsed: true }) };

    const { errors } = analyzeAccounts(['Code|Name|Type', '6200|Travel|expense'], { state });

    expect(errors).toMatchObject([
        { row: 2, column: 'Code', message: 'Rent already has this code.' },
    ]);
});

test.each([
    ['an unknown type', ['|Van|vehicle|'], 'Type'],
    ['an unknown parent', ['|Van|asset|Fleet'], 'Parent'],
    ['a parent of another type', ['|Van|asset|Loans'], 'Parent'],
    ['a parent cycle', ['|Van|asset|Fleet', '|Fleet|asset|Van'], 'Parent'],
    ['a repeated code', ['9|Van|asset|', '9|Car|asset|'], 'Code'],
])('reports %s', (_, lines, expectedColumn) => {
    expect(analyzeAccounts(['Code|Name|Type|Parent', ...lines]).errors[0].column).toBe(
        expectedColumn,
    );
});

test('reports a cycle through a stored account', () => {
    const { errors } = analyzeAccounts(['Code|Name|Type|Parent', '6000|Overheads|expense|Rent']);

    expect(errors).toContainEqual(expect.objectContaining({ row: 2, column: 'Parent' }));
});

test('balances opening amounts on opening equity', () => {
    const { entries } = analyzeAccounts([
        'Name|Balance',
        'Cash|100',
        'Accumulated depreciation|(50.00)',
        'Loans|20',
    ]);

    expect(entries[0].lines).toMatchObject([
        { debit: 10000 },
        { credit: 5000 },
        { credit: 2000 },
        { accountId: SYSTEM_ACCOUNT_IDS.opening_equity, credit: 3000 },
    ]);
});

test('returns a balanceSign question for a negative liability balance', () => {
    expect(analyzeAccounts(['Name|Balance', 'Loans|-20']).questions).toMatchObject([
        { option: 'balanceSign' },
    ]);
});

test('reports a second opening balance for an account', () => {
    const state = {
        accounts: changeStarterAccount('Cash', { isUsed: true, hasOpeningBalance: true }),
    };

    expect(analyzeAccounts(['Name|Balance', 'Cash|5'], { state }).errors).toMatchObject([
        { row: 2, column: 'Balance' },
    ]);
});
