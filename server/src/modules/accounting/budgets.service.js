import { isProfitAndLossAccount } from '@firmstead/domain/accounting/accounts';
import { EMPTY_MONTHLY_AMOUNTS } from '@firmstead/domain/accounting/budgets';
import { getFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import { listFiscalMonths } from '@firmstead/domain/accounting/reportPeriods';
import { RuleViolationError } from '@firmstead/domain/errors';
import { indexByField } from '@firmstead/domain/objects';
import { getPostableAccount } from './accounts.service.js';
import { budgetRepository, findBudgetsOfYear } from './budgets.repository.js';
import { findParentAccounts, sumAccountsByPeriod } from './reportRows.service.js';

export const createBudget = async (context, input) => {
    const account = await getPostableAccount(context, input, 'accountId');
    const budgets = await findBudgetsOfYear(context, input.fiscalYear);
    if (budgets.some(({ accountId }) => accountId === account.id)) {
        throw new RuleViolationError(
            'duplicate_budget',
            `account ${account.id} already has a budget for fiscalYear ${input.fiscalYear}`,
            { accountId: `${account.name} already has a budget for that year.` },
        );
    }
    return budgetRepository.insertRecord(context, input);
};

/** A row has an account's `budget` and `actual` amounts, each by fiscal month. */
export const getBudgetVariance = async (context, query) => {
    const { fiscalStartMonth } = context.organization;
    const fiscalYear = query.fiscalYear ?? getFiscalYear(context.today, fiscalStartMonth);
    const months = listFiscalMonths(fiscalYear, fiscalStartMonth);
    const budgets = indexByField(await findBudgetsOfYear(context, fiscalYear), 'accountId');

    const isReported = (row) =>
        budgets.has(row.accountId) || (isProfitAndLossAccount(row) && row.amounts.some(Boolean));
    const rows = (await sumAccountsByPeriod(context, months))
        .filter(isReported)
        .map(({ amounts, ...account }) => ({
            ...account,
            budget: budgets.get(account.accountId)?.monthly ?? EMPTY_MONTHLY_AMOUNTS,
            actual: amounts,
        }));
    return { fiscalYear, months, rows, parentAccounts: await findParentAccounts(context, rows) };
};
