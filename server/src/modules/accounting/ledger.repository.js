// Posted lines and the monthly balances that summarize them.
import sql from 'sql-template-tag';

import { getMonthEnd, getMonthStart } from '@firmstead/domain/dates';
import { MIN_DATE } from '@firmstead/domain/limits';
import { prepareStatement } from '../../database/prepareStatement.js';
import { buildCashFlowUpsert } from './cashFlows.repository.js';

// The order of a ledger.
const LINE_KEY = sql`(posted_date, entry_id, line_index)`;

const buildLineKey = ({ date, entryId, lineIndex }) => sql`(${date}, ${entryId}, ${lineIndex})`;

/** One statement, because the database checks an entry's balance when the statement ends. */
export const insertPostedEntries = ({ database, organization, now }, entries) =>
    database.queryRows(
        prepareStatement(sql`
        WITH entry AS (
            SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (
                id uuid, number text, date date, memo text, "sourceType" text, "sourceId" uuid,
                "invoiceId" uuid, "reversalOf" uuid, total bigint, lines json)
        ), line AS (
            SELECT entry.id AS entry_id, entry.date AS posted_date,
                "sourceType" = 'opening' AS is_opening, line.*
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
            SELECT ${organization.id}, entry_id, line_index, account_id, debit, credit, posted_date
            FROM line
        ), added_cash_flows AS (
            ${buildCashFlowUpsert(organization.id, sql`SELECT * FROM line WHERE NOT is_opening`)}
        )
        INSERT INTO monthly_balances (org_id, account_id, month, is_opening, net_debit)
        SELECT ${organization.id}, account_id,
            date_trunc('month', posted_date::timestamp)::date AS month, is_opening, sum(debit - credit)
        FROM line GROUP BY account_id, month, is_opening
        ON CONFLICT (org_id, account_id, month, is_opening)
        DO UPDATE SET net_debit = monthly_balances.net_debit + excluded.net_debit`),
    );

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
        SELECT account_id, code, name, type, parent_id, net_debit
        FROM totals JOIN accounts ON org_id = ${organization.id} AND id = account_id
        ORDER BY code COLLATE "C"`);

/** Returns debits minus credits of `accountIds` through the month of `to`, less its `laterLines`. */
const sumNetDebitWhere = async ({ database, organization }, accountIds, to, laterLines) => {
    const accountCondition = sql`org_id = ${organization.id} AND account_id = ANY(${accountIds})`;
    const row = await database.queryRow(sql`
        SELECT (
            SELECT coalesce(sum(net_debit), 0) FROM monthly_balances
            WHERE ${accountCondition} AND month <= ${to}
        ) - (
            SELECT coalesce(sum(debit - credit), 0) FROM journal_lines
            WHERE ${accountCondition} AND posted_date BETWEEN ${to} AND ${getMonthEnd(to)}
                AND ${laterLines}
        ) AS net_debit`);
    return row.netDebit;
};

export const sumNetDebit = (context, accountIds, to) =>
    sumNetDebitWhere(context, accountIds, to, sql`posted_date > ${to}`);

/** Sums in ledger order, up to and including a line of findLedgerLines. */
export const sumNetDebitThroughLine = (context, accountIds, line) =>
    sumNetDebitWhere(context, accountIds, line.date, sql`${LINE_KEY} > ${buildLineKey(line)}`);

/** Returns the net debit that opening balances dated `from` through `to` posted to `accountIds`. */
export const sumOpeningPostings = async ({ database, organization }, accountIds, { from, to }) => {
    const row = await database.queryRow(sql`
        SELECT coalesce(sum(debit - credit), 0) AS net_debit
        FROM journal_entries AS entry
        JOIN journal_lines AS line ON line.org_id = entry.org_id AND entry_id = entry.id
        WHERE entry.org_id = ${organization.id} AND source_type = 'opening'
            AND date BETWEEN ${from} AND ${to} AND account_id = ANY(${accountIds})`);
    return row.netDebit;
};

/**
 * Returns up to `limit` posted lines of `accountIds`, newest first, that precede `beforeLine`.
 * The lateral join reads each account's lines in index order, so it never sorts a whole account.
 */
export const findLedgerLines = (context, accountIds, { from, to, beforeLine, limit }) =>
    context.database.queryRows(sql`
        SELECT line.*, number AS entry_number, memo FROM (
            SELECT account_line.* FROM unnest(${accountIds}::uuid[]) AS account (id), LATERAL (
                SELECT posted_date AS date, entry_id, line_index, account_id, debit, credit
                FROM journal_lines
                WHERE org_id = ${context.organization.id} AND account_id = account.id
                    AND posted_date BETWEEN ${from} AND least(${to}::date, ${beforeLine?.date})
                    AND ${beforeLine ? sql`${LINE_KEY} < ${buildLineKey(beforeLine)}` : sql`TRUE`}
                ORDER BY posted_date DESC, entry_id DESC, line_index DESC LIMIT ${limit}
            ) AS account_line
            ORDER BY date DESC, entry_id DESC, line_index DESC LIMIT ${limit}
        ) AS line
        JOIN journal_entries ON org_id = ${context.organization.id} AND id = entry_id
        ORDER BY line.date DESC, entry_id DESC, line_index DESC`);
