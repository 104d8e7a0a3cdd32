import * as z from 'zod';

import { accountResource } from '@firmstead/domain/accounting/accounts';
import { budgetResource } from '@firmstead/domain/accounting/budgets';
import { COMPARISONS } from '@firmstead/domain/accounting/reportPeriods';
import { buildEnumSchema, dateSchema, idSchema } from '@firmstead/domain/fields';
import { getAccountLedger } from './accountLedger.service.js';
import { getBudgetVariance } from './budgets.service.js';
import {
    getCustomerStatement,
    getReceivablesAgeing,
    getTaxSummary,
} from './receivables.service.js';
import {
    getBalanceSheet,
    getCashFlow,
    getProfitAndLoss,
    getTrialBalance,
} from './reports.service.js';

// A report of balances accepts the same period as the others, and uses only `to`.
const periodSchema = z.strictObject({ from: dateSchema.optional(), to: dateSchema.optional() });
const ledgerSchema = periodSchema.extend({
    ...accountResource.querySchema.pick({ limit: true, cursor: true }).shape,
    accountId: idSchema,
    includeSubaccounts: z.stringbool('Use true or false.').optional(),
});

/** A report's statements share one snapshot, so a concurrent posting cannot unbalance it. */
const runInSnapshot = (getReport) => (context, query) =>
    context.database.readSnapshot((database) => getReport({ ...context, database }, query));

export const reportRoutes = [
    {
        method: 'GET',
        path: '/reports/trial-balance',
        permission: 'reports.read',
        schema: periodSchema,
        handle: runInSnapshot(getTrialBalance),
    },
    {
        method: 'GET',
        path: '/reports/profit-and-loss',
        permission: 'reports.read',
        schema: periodSchema.extend({ comparison: buildEnumSchema(COMPARISONS).optional() }),
        handle: runInSnapshot(getProfitAndLoss),
    },
    {
        method: 'GET',
        path: '/reports/balance-sheet',
        permission: 'reports.read',
        schema: periodSchema,
        handle: runInSnapshot(getBalanceSheet),
    },
    {
        method: 'GET',
        path: '/reports/cash-flow',
        permission: 'reports.read',
        schema: periodSchema,
        handle: runInSnapshot(getCashFlow),
    },
    {
        method: 'GET',
        path: '/reports/account-ledger',
        permission: 'reports.read',
        schema: ledgerSchema,
        handle: runInSnapshot(getAccountLedger),
    },
    {
        method: 'GET',
        path: '/reports/budget-variance',
        permission: 'reports.read',
        schema: budgetResource.querySchema.pick({ fiscalYear: true }),
        handle: runInSnapshot(getBudgetVariance),
    },
    {
        method: 'GET',
        path: '/reports/receivables-ageing',
        permission: 'reports.read',
        schema: periodSchema,
        handle: runInSnapshot(getReceivablesAgeing),
    },
    {
        method: 'GET',
        path: '/reports/tax-summary',
        permission: 'reports.read',
        schema: periodSchema,
        handle: runInSnapshot(getTaxSummary),
    },
    {
        method: 'GET',
        path: '/reports/customer-statement',
        permission: 'invoices.read',
        schema: periodSchema.extend({ customerId: idSchema }),
        handle: runInSnapshot(getCustomerStatement),
    },
];
