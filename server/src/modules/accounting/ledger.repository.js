// Posted lines and the monthly balances that summarize them.
import sql from 'sql-template-tag';

import { getMonthEnd, getMonthStart } from '@firmstead/domain/dates';
import { MIN_DATE } from '@firmstead/domain/limits';

/** One statement, because the database checks an entry's balance when the statement ends. */
export const insertPostedEntries = ({ database, organization, now }, entries) =>
    database.queryRows(sql`
        WITH entry AS (
            SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (
                id uuid, number text, date date, memo text, "sourceType" text, "sourceId" uuid,
                "invoiceId" uuid, "reversalOf" uuid, total bigint, lines json)
        ), line AS (
            SELECT entry.id AS entry_id, entry.date, "sourceType" = 'opening' AS is_opening, line.*
            FROM entry, ROWS FROM (
                json_to_recordset(entry.lines) AS ("accountId" uuid, debit bigint, credit bigint)
            ) WITH ORDINALITY AS line (account_id, debit, credit, line_index)
        ), inserted_entries AS (
            INSERT INTO journal_entries (org_id, id, number, date, memo, status, source_type,
                source_id, invoice_id, reversal_of, total, created_at)
            SELECT ${organization.id}, id, number, date, memo, 'posted', "sourceType",
                "sourceId", "invoiceId", "reversalOf", total, ${now}
            FROM entry
        ), inserted_lines AS (
            INSERT INTO journal_lines (org_id, entry_id, line_index, account_id, debit, credit,
                posted_date)
            SELECT ${organization.id}, entry_id, line_index, account_id, debit, credit, date
            FROM line
        )
        INSERT INTO monthly_balances (org_id, account_id, month, is_opening, net_debit)
        SELECT ${organization.id}, account_id, date_trunc('month', date::timestamp)::date AS month,
            is_opening, sum(debit - credit)
        FROM line GROUP BY account_id, month, is_opening
        ON CONFLICT (org_id, account_id, month, is_opening)
        DO UPDATE SET net_debit = monthly_balances.net_debit + excluded.net_debit`);

/**
 * Returns each account that has postings, with `netDebit` from `from` through `to`, in code order.
 * It adds the whole months that the range touches, then subtracts their days outside the range.
 */
export const sumPostingsByAccount = ({ database, organization }, { from = MIN_DATE, to }) =>
    database.queryRows(sql`
        WITH totals AS (
            SELECT account_id, sum(net_debit) AS net_debit FROM (
                SELECT account_id, net_debit FROM monthly_balances
                WHERE org_id = ${organization.id} AND month BETWEEN ${getMonthStart(from)} AND ${to}
                UNION ALL
                SELECT account_id, credit - debit FROM journal_lines
                WHERE org_id = ${organization.id}
                    AND posted_date >= ${getMonthStart(from)} AND posted_date < ${from}
                UNION ALL
                SELECT account_id, credit - debit FROM journal_lines
                WHERE org_id = ${organization.id}
                    AND posted_date > ${to} AND posted_date <= ${getMonthEnd(to)}
            ) AS amounts GROUP BY account_id
        )
        SELECT account_id, code, name, type, net_debit
        FROM totals JOIN accounts ON org_id = ${organization.id} AND id = account_id
        ORDER BY code COLLATE "C"`);
