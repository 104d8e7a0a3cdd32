// Runs seeded random sequences of every accounting action, then checks that the books agree.
import fc from 'fast-check';
import sql from 'sql-template-tag';

import { MAX_DATE, MIN_DATE } from '@firmstead/domain/limits';
import { sumField } from '@firmstead/domain/objects';
import { getReport } from '../../../../test/support/accounting.js';
import {
    ACCOUNTING_ACTIONS,
    actionArbitrary,
    createActionRunner,
    dateArbitrary,
} from '../../../../test/support/accountingActions.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const SEED = 20270108;
const SEQUENCE_COUNT = 3;
const ACTION_COUNT = 250;

const api = setUpTestApi();

const periodArbitrary = fc
    .tuple(dateArbitrary, dateArbitrary)
    .map((dates) => [...dates].sort())
    .map(([from, to]) => ({ from, to }));

const scenarioArbitrary = fc.record({
    fiscalStartMonth: fc.integer({ min: 1, max: 12 }),
    actions: fc.array(actionArbitrary, { minLength: ACTION_COUNT, maxLength: ACTION_COUNT }),
    periods: fc.array(periodArbitrary, { minLength: 4, maxLength: 4 }),
});

const scenarios = fc.sample(scenarioArbitrary, {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
    unbiased: true,
});

describe.each(scenarios)('random sequence %#', ({ fiscalStartMonth, actions, periods }) => {
    const outcomes = [];
    let admin;

    beforeAll(async () => {
        admin = await createTestOrganization(api, { fiscalStartMonth });
        const runAction = await createActionRunner(admin);
        for (const action of actions) {
            outcomes.push({ name: action.name, status: (await runAction(action))?.status });
        }
    }, 120_000);

    const getPeriodReports = (name) =>
        Promise.all(periods.map((period) => getReport(admin, name, period)));

    const getEndDateReports = (name) =>
        Promise.all(periods.map(({ to }) => getReport(admin, name, { to })));

    test('every kind of action succeeds at least once', () => {
        const names = outcomes.filter(({ status }) => status < 300).map(({ name }) => name);

        expect(new Set(names)).toEqual(new Set(Object.keys(ACCOUNTING_ACTIONS)));
    });

    test('every rejection is a 422', () => {
        expect(outcomes.filter(({ status }) => status >= 300 && status !== 422)).toEqual([]);
    });

    test('debits equal credits', async () => {
        for (const { totalDebit, totalCredit } of await getEndDateReports('trial-balance')) {
            expect(totalDebit).toBe(totalCredit);
        }
    });

    test('assets equal liabilities plus equity', async () => {
        for (const report of await getEndDateReports('balance-sheet')) {
            expect(report.totalAssets).toBe(report.totalLiabilities + report.totalEquity);
        }
    });

    test('opening cash plus net cash flow equals closing cash', async () => {
        for (const report of await getPeriodReports('cash-flow')) {
            const netCashFlow = report.netOperating + report.netInvesting + report.netFinancing;

            expect(report.openingCash + netCashFlow).toBe(report.closingCash);
        }
    });

    const sumAutomaticPostings = async (systemRole, { from = MIN_DATE, to = MAX_DATE } = {}) => {
        const row = await api.database.queryRow(sql`
            SELECT coalesce(sum(debit - credit), 0) AS net_debit FROM journal_lines AS line
            JOIN journal_entries AS entry ON entry.id = entry_id
            JOIN accounts ON accounts.id = account_id
            WHERE line.org_id = ${admin.organization.id} AND system_role = ${systemRole}
                AND source_type <> 'manual' AND posted_date BETWEEN ${from} AND ${to}`);
        return row.netDebit;
    };

    test('customer balances sum to the automatic postings on Receivables', async () => {
        const { items } = await readBody(admin.get('/customers'));

        expect(sumField(items, 'balance')).toBe(await sumAutomaticPostings('receivables'));
    });

    test('ageing equals the automatic postings on Receivables through its date', async () => {
        for (const { to, total } of await getEndDateReports('receivables-ageing')) {
            expect(total).toBe(await sumAutomaticPostings('receivables', { to }));
        }
    });

    test('the tax summary offsets the automatic net debit on Tax payable', async () => {
        for (const { from, to, totalTax } of await getPeriodReports('tax-summary')) {
            expect(totalTax + (await sumAutomaticPostings('tax_payable', { from, to }))).toBe(0);
        }
    });

    test('monthly balances equal a sum over the lines', async () => {
        const storedBalances = await api.database.queryRows(sql`
            SELECT account_id, month, sum(net_debit) AS net_debit FROM monthly_balances
            WHERE org_id = ${admin.organization.id}
            GROUP BY account_id, month ORDER BY account_id, month`);
        const expectedBalances = await api.database.queryRows(sql`
            SELECT account_id, date_trunc('month', posted_date)::date AS month,
                sum(debit - credit) AS net_debit
            FROM journal_lines WHERE org_id = ${admin.organization.id} AND posted_date IS NOT NULL
            GROUP BY account_id, month ORDER BY account_id, month`);

        expect(storedBalances).toEqual(expectedBalances);
    });
});
