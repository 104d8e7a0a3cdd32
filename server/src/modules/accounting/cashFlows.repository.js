// daily_cash_flows: the non-cash lines of entries that touch a cash account, per account and day.
import sql from 'sql-template-tag';

const addCashFlows = ({ database, organization }, lineCondition) =>
    database.queryRows(sql`
        INSERT INTO daily_cash_flows (org_id, date, account_id, amount)
        SELECT ${organization.id}, posted_date, account_id, sum(amount) FROM (
            SELECT posted_date, account_id, credit - debit AS amount, is_cash,
                bool_or(is_cash) OVER (PARTITION BY entry_id) AS has_cash_line
            FROM journal_lines AS line
            JOIN accounts ON accounts.org_id = line.org_id AND accounts.id = account_id
            WHERE line.org_id = ${organization.id} AND ${lineCondition}
        ) AS lines
        WHERE has_cash_line AND NOT is_cash AND posted_date IS NOT NULL
        GROUP BY posted_date, account_id
        ON CONFLICT (org_id, date, account_id)
        DO UPDATE SET amount = daily_cash_flows.amount + excluded.amount`);

/** Adds newly posted `entries`. Opening balances are not movements. */
export const addEntryCashFlows = (context, entries) => {
    const entryIds = entries
        .filter(({ sourceType }) => sourceType !== 'opening')
        .map(({ id }) => id);
    return addCashFlows(context, sql`entry_id = ANY(${entryIds})`);
};

/** Recomputes the organization's rows from its lines, after an account's `isCash` has changed. */
export const rebuildCashFlows = async (context) => {
    const orgId = context.organization.id;
    await context.database.queryRows(sql`DELETE FROM daily_cash_flows WHERE org_id = ${orgId}`);
    await addCashFlows(
        context,
        sql`NOT EXISTS (
            SELECT FROM journal_entries
            WHERE org_id = ${orgId} AND id = line.entry_id AND source_type = 'opening')`,
    );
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
