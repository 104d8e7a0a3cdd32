import sql from 'sql-template-tag';

import { budgetRepository } from '../accounting/budgets.repository.js';

/** Returns { month, netDebit } for each month with a posting other than an opening balance. */
export const sumPostingsByMonth = (context, accountIds) =>
    context.database.queryRows(sql`
        SELECT to_char(month, 'YYYY-MM') AS month, sum(net_debit) AS net_debit
        FROM monthly_balances
        WHERE org_id = ${context.organization.id} AND account_id = ANY(${accountIds})
            AND NOT is_opening
        GROUP BY monthly_balances.month`);

export const findAccountBudgets = (context, accountIds) =>
    budgetRepository.findRecords(context, sql`account_id = ANY(${accountIds})`);
