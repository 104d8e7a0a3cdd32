import sql from 'sql-template-tag';

import { budgetResource } from '@firmstead/domain/accounting/budgets';
import { createRepository } from '../../database/createRepository.js';

export const budgetRepository = createRepository({
    resource: budgetResource,
    tableName: 'budgets',
    buildColumns: () => sql`
        fiscal_year, account_id, monthly, (
            SELECT name FROM accounts WHERE org_id = budgets.org_id AND id = budgets.account_id
        ) AS account_name`,
});

export const findBudgetsOfYear = (context, fiscalYear) =>
    budgetRepository.findRecords(context, sql`fiscal_year = ${fiscalYear}`);
