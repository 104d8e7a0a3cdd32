import {
    convertToNormalBalance,
    isProfitAndLossAccount,
} from '@firmstead/domain/accounting/accounts';
import { buildBudgetSeries, buildForecast } from '@firmstead/domain/epm/forecast';
import { RuleViolationError } from '@firmstead/domain/errors';
import { flattenSubtree } from '@firmstead/domain/trees';
import { createInvalidReferenceError } from '../../database/references.js';
import { findChartOfAccounts } from '../accounting/accounts.repository.js';
import { findAccountBudgets, sumPostingsByMonth } from './forecast.repository.js';

/** Returns every account of `accountType`, or the account `accountId` and its descendants. */
const findAccountGroup = async (context, { accountType, accountId }) => {
    const chart = await findChartOfAccounts(context);
    if (accountType) {
        return { accountType, accounts: chart.filter(({ type }) => type === accountType) };
    }
    const account = chart.find(({ id }) => id === accountId);
    if (!account) {
        throw createInvalidReferenceError('accountId');
    }
    if (!isProfitAndLossAccount(account)) {
        throw new RuleViolationError(
            'invalid_account_type',
            `account ${accountId} has type ${account.type}, expected income or expense`,
            { accountId: 'Choose an income or expense account.' },
        );
    }
    return { accountType: account.type, accounts: flattenSubtree(chart, accountId) };
};

export const getForecast = async (context, { months, asOf = context.today, ...group }) => {
    const { accountType, accounts } = await findAccountGroup(context, group);
    const accountIds = accounts.map(({ id }) => id);

    const postings = await sumPostingsByMonth(context, accountIds);
    const postedMonths = postings.map(({ month, netDebit }) => ({
        month,
        amount: convertToNormalBalance(accountType, netDebit),
    }));
    const result = buildForecast(postedMonths, { asOf, monthCount: months });

    const budget = buildBudgetSeries(
        await findAccountBudgets(context, accountIds),
        [...result.actuals, ...result.forecast].map(({ month }) => month),
        context.organization.fiscalStartMonth,
    );
    return { accountType, ...result, budget };
};
