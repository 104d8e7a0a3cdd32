import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { amountSchema, idSchema, yearSchema } from '../fields.js';
import { filterById, filterByValue } from '../filters.js';
import { sumAmountColumns } from './accountOutline.js';

const MONTH_COUNT = 12;
const FAVOURABLE_SIGN_BY_TYPE = { income: 1, expense: -1 };

export const EMPTY_MONTHLY_AMOUNTS = Array(MONTH_COUNT).fill(0);

export const sumMonthlyAmounts = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** Returns 12 amounts that sum to `yearlyAmount` and differ by at most one minor unit. */
export const spreadYearlyAmount = (yearlyAmount) => {
    const baseAmount = Math.floor(yearlyAmount / MONTH_COUNT);
    const remainder = yearlyAmount - baseAmount * MONTH_COUNT;
    return EMPTY_MONTHLY_AMOUNTS.map((_, index) => baseAmount + (index < remainder ? 1 : 0));
};

/** Returns income minus expenses for each column of `rows`, which have `type` and `amounts`. */
export const calculateNetProfits = (rows, columnCount) => {
    const sumType = (type) =>
        sumAmountColumns(
            rows.filter((row) => row.type === type),
            columnCount,
        );
    const expenses = sumType('expense');
    return sumType('income').map((income, index) => income - expenses[index]);
};

/** `outcome` is 'favourable' or 'unfavourable'; it is null on budget, and for other account types. */
export const calculateVariance = ({ type, actual, budget }) => {
    const variance = actual - budget;
    const favourableSign = FAVOURABLE_SIGN_BY_TYPE[type];
    if (variance === 0 || !favourableSign) {
        return { variance, outcome: null };
    }
    const isFavourable = Math.sign(variance) === favourableSign;
    return { variance, outcome: isFavourable ? 'favourable' : 'unfavourable' };
};

export const budgetResource = defineResource({
    name: 'budgets',
    label: 'Budget',
    fields: {
        fiscalYear: yearSchema,
        accountId: idSchema,
        monthly: z.array(amountSchema).length(MONTH_COUNT, 'Enter 12 monthly amounts.'),
    },
    immutableFields: ['fiscalYear', 'accountId'],
    filters: {
        fiscalYear: filterByValue('fiscalYear', z.coerce.number().pipe(yearSchema)),
        accountId: filterById('accountId'),
    },
    getTitle: ({ accountName, fiscalYear }) =>
        accountName ? `${accountName} budget for ${fiscalYear}` : `Budget for ${fiscalYear}`,
    deriveFields: (budget, { findRecord }) => ({
        accountName: findRecord('accounts', budget.accountId)?.name,
    }),
});
