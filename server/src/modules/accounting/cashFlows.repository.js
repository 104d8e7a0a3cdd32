// daily_cash_flows: the non-cash lines of entries that touch a cash account, per account and day.
import sql from 'sql-template-tag';

/**
 * `lines` selects entry_id, posted_date, account_id, debit and credit. It must omit opening balances,
 * which are not movements.
 */
export const buildCashFlowUpsert = (orgId, lines) => sql`
    INSERT INTO daily_cash_flows (org_id, date, account_id, amount)
    SELECT ${orgId}, posted_date, account_id, sum(amount) FROM (
        SELECT posted_date, account_id, credit - debit AS amount, account_id = ANY(ids) AS is_cash,
            bool_or(account_id = ANY(ids)) OVER (PARTITION BY entry_id) AS has_cash_line
        FROM (${lines}) AS line,
            (SELECT array_agg(id) AS ids FROM accounts WHERE org_id = ${orgId} AND is_cash) AS cash
    ) AS lines
    WHERE has_cash_line AND NOT is_cash
    GROUP BY posted_date, account_id
    ON CONFLICT (org_id, date, account_id)
    DO UPDATE SET amount = daily_cash_flows.amount + excluded.amount`;

/** Recomputes the organization's rows from its lines, after an account's `isCash` has changed. */
export const rebuildCashFlows = async ({ database, organization }) => {
    const lines = sql`
        SELECT entry_id, posted_date, account_id, debit, credit FROM journal_lines
        WHERE org_id = ${organization.id} AND posted_date IS NOT NULL AND NOT EXISTS (
            SELECT FROM journal_entries
            WHERE org_id = ${organization.id} AND id = entry_id AND source_type = 'opening')`;
    await database.queryRows(sql`DELETE FROM daily_cash_flows WHERE org_id = ${organization.id}`);
    await database.queryRows(buildCashFlowUpsert(organization.id, lines));
};

export const sumCashFlowsByAccount = ({ database, organization }, { from, to }) =>
    database.queryRows(sql`
        SELECT account_id, code, name, type, parent_id, cash_flow_category AS category, amount
        FROM (
            SELECT account_id, sum(amount) AS amount FROM daily_cash_flows
            WHERE org_id = ${organization.id} AND date BETWEEN ${from} AND ${to}
            GROUP BY account_id
        ) AS totals JOIN accounts ON org_id = ${organization.id} AND id = account_id
        WHERE amount <> 0
        ORDER BY code COLLATE "C"`);
