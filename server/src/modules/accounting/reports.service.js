// The four financial statements. A row holds one account's own amount, without its sub-accounts.
import { isProfitAndLossAccount } from '@firmstead/domain/accounting/accounts';
import { listComparisonPeriods } from '@firmstead/domain/accounting/reportPeriods';
import { sumField } from '@firmstead/domain/objects';
import { findChartOfAccounts } from './accounts.repository.js';
import { sumCashFlowsByAccount } from './cashFlows.repository.js';
import { sumNetDebit, sumPostingsByAccount } from './ledger.repository.js';
import {
    findParentAccounts,
    getReportPeriod,
    sumAccountsByPeriod,
    sumOpeningNetDebit,
} from './reportRows.service.js';

const sumAccountType = (accounts, type, periodIndex) =>
    accounts
        .filter((account) => account.type === type)
        .reduce((total, { amounts }) => total + amounts[periodIndex], 0);

const calculateProfit = (accounts, periodIndex) => {
    const totalIncome = sumAccountType(accounts, 'income', periodIndex);
    const totalExpense = sumAccountType(accounts, 'expense', periodIndex);
    return { totalIncome, totalExpense, netProfit: totalIncome - totalExpense };
};

export const getTrialBalance = async (context, { to = context.today }) => {
    const balances = await sumPostingsByAccount(context, { to });
    const rows = balances.map(({ netDebit, ...account }) => ({
        ...account,
        debit: Math.max(netDebit, 0),
        credit: Math.max(-netDebit, 0),
    }));
    return {
        to,
        rows,
        parentAccounts: await findParentAccounts(context, rows),
        totalDebit: sumField(rows, 'debit'),
        totalCredit: sumField(rows, 'credit'),
    };
};

/** A row's `comparisonAmounts` has one amount for each of `comparisons`. */
export const getProfitAndLoss = async (context, query) => {
    const period = getReportPeriod(context, query);
    const periods = [period, ...listComparisonPeriods(period, query.comparison)];
    const accounts = await sumAccountsByPeriod(context, periods);

    const [summary, ...comparisons] = periods.map(({ from, to }, index) => ({
        from,
        to,
        ...calculateProfit(accounts, index),
    }));
    const rows = accounts
        .filter((account) => isProfitAndLossAccount(account) && account.amounts.some(Boolean))
        .map(({ amounts: [amount, ...comparisonAmounts], ...account }) => ({
            ...account,
            amount,
            comparisonAmounts,
        }));
    return {
        ...summary,
        comparison: query.comparison,
        comparisons,
        rows,
        parentAccounts: await findParentAccounts(context, rows),
    };
};

/** There is no closing entry, so earnings are computed here and included in `totalEquity`. */
export const getBalanceSheet = async (context, { to = context.today }) => {
    const fiscalYearToDate = getReportPeriod(context, { to });
    const accounts = await sumAccountsByPeriod(context, [{ to }, fiscalYearToDate]);
    const totalEarnings = calculateProfit(accounts, 0).netProfit;
    const currentYearEarnings = calculateProfit(accounts, 1).netProfit;

    const rows = accounts
        .map(({ amounts: [amount], ...account }) => ({ ...account, amount }))
        .filter((row) => !isProfitAndLossAccount(row) && row.amount !== 0);
    return {
        to,
        fiscalYearStart: fiscalYearToDate.from,
        rows,
        parentAccounts: await findParentAccounts(context, rows),
        retainedEarnings: totalEarnings - currentYearEarnings,
        currentYearEarnings,
        totalAssets: sumAccountType(accounts, 'asset', 0),
        totalLiabilities: sumAccountType(accounts, 'liability', 0),
        totalEquity: sumAccountType(accounts, 'equity', 0) + totalEarnings,
    };
};

/** The direct method. A row's `amount` is positive when it brought cash in. */
export const getCashFlow = async (context, query) => {
    const period = getReportPeriod(context, query);
    const accounts = await findChartOfAccounts(context);
    const cashAccountIds = accounts.filter(({ isCash }) => isCash).map(({ id }) => id);
    const rows = await sumCashFlowsByAccount(context, period);
    const sumCategory = (category) =>
        sumField(
            rows.filter((row) => row.category === category),
            'amount',
        );
    return {
        ...period,
        rows,
        parentAccounts: await findParentAccounts(context, rows),
        openingCash: await sumOpeningNetDebit(context, cashAccountIds, period),
        netOperating: sumCategory('operating'),
        netInvesting: sumCategory('investing'),
        netFinancing: sumCategory('financing'),
        closingCash: await sumNetDebit(context, cashAccountIds, period.to),
    };
};
