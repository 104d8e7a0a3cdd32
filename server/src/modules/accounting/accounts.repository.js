import sql from 'sql-template-tag';

import { accountResource } from '@firmstead/domain/accounting/accounts';
import { createRepository } from '../../database/createRepository.js';
import { prepareStatement } from '../../database/prepareStatement.js';

export const CHART_COLUMNS = sql`code, name, type, parent_id, archived, system_role, is_cash, cash_flow_category`;

// All postings minus those dated after today, in the sign that is normal for the account's type.
const buildBalance = (today) => sql`
    (CASE WHEN type IN ('asset', 'expense') THEN 1 ELSE -1 END) * (
        (SELECT coalesce(sum(net_debit), 0) FROM monthly_balances
            WHERE org_id = accounts.org_id AND account_id = accounts.id)
        - (SELECT coalesce(sum(debit - credit), 0) FROM journal_lines
            WHERE org_id = accounts.org_id AND account_id = accounts.id AND posted_date > ${today}))`;

export const accountRepository = createRepository({
    resource: accountResource,
    tableName: 'accounts',
    buildColumns: (context) => sql`${CHART_COLUMNS}, ${buildBalance(context.today)} AS balance`,
    buildSearchCondition: (pattern) =>
        sql`fold_text(code) LIKE ${pattern} OR fold_text(name) LIKE ${pattern}`,
});

/** Returns every account in code order, without balances. */
export const findChartOfAccounts = (context) =>
    context.database.queryRows(sql`
        SELECT id, ${CHART_COLUMNS} FROM accounts WHERE org_id = ${context.organization.id}
        ORDER BY code COLLATE "C"`);

export const findAccountsByIds = (context, ids) =>
    context.database.queryRows(
        prepareStatement(sql`
        SELECT id, ${CHART_COLUMNS} FROM accounts
        WHERE org_id = ${context.organization.id} AND id = ANY(${ids})`),
    );

export const findCashAccounts = (context) => accountRepository.findRecords(context, sql`is_cash`);

/** Returns an object from each systemRole to its account's id. */
export const getSystemAccountIds = async (context) => {
    const rows = await context.database.queryRows(
        prepareStatement(sql`
        SELECT system_role, id FROM accounts
        WHERE org_id = ${context.organization.id} AND system_role IS NOT NULL`),
    );
    return Object.fromEntries(rows.map((row) => [row.systemRole, row.id]));
};

/**
 * Whether a journal line, an invoice or a budget refers to `id`, which is a value or a column.
 * ORDER BY selects the index; with EXISTS, each unused account would scan every journal line.
 */
export const buildAccountUsageCondition = (orgId, id) => sql`(
    (SELECT TRUE FROM journal_lines WHERE org_id = ${orgId} AND account_id = ${id}
        ORDER BY posted_date, entry_id, line_index LIMIT 1) IS NOT NULL
    OR EXISTS (SELECT FROM budgets WHERE org_id = ${orgId} AND account_id = ${id})
    OR EXISTS (SELECT FROM invoices WHERE org_id = ${orgId} AND income_account_id = ${id}))`;

export const isAccountUsed = async (context, { orgId, id }) => {
    const row = await context.database.queryRow(
        sql`SELECT ${buildAccountUsageCondition(orgId, id)} AS is_used`,
    );
    return row.isUsed;
};
