// What customers owe and were charged, on any date.
import sql, { join } from 'sql-template-tag';

import { AGEING_BUCKETS } from '@firmstead/domain/accounting/ageing';

const buildBucketSum = ({ minDays, maxDays }) => sql`
    coalesce(sum(balance) FILTER (WHERE overdue_days <@ int4range(${minDays}, ${maxDays}, '[]')), 0)`;

/**
 * Returns each customer's `total` owed on `to`, split into `amounts` by AGEING_BUCKETS. It subtracts
 * later movements from the current balances, so a recent date reads only the unpaid invoices.
 */
export const sumAgedBalances = ({ database, organization }, { to, customerId }) => {
    const scope = sql`
        org_id = ${organization.id} AND ${customerId ? sql`customer_id = ${customerId}` : sql`TRUE`}`;
    return database.queryRows(sql`
        WITH balances AS (
            SELECT customer_id, ${to}::date - due_date AS overdue_days, sum(amount) AS balance FROM (
                SELECT customer_id, due_date, balance AS amount FROM invoices
                WHERE ${scope} AND balance > 0
                UNION ALL
                SELECT customer_id, due_date, -amount FROM receivable_movements
                WHERE ${scope} AND date > ${to}
            ) AS amounts GROUP BY customer_id, due_date HAVING sum(amount) <> 0
        )
        SELECT customer_id, name, sum(balance) AS total,
            ARRAY[${join(AGEING_BUCKETS.map(buildBucketSum))}]::bigint[] AS amounts
        FROM balances JOIN customers ON org_id = ${organization.id} AND id = customer_id
        GROUP BY customer_id, name
        ORDER BY total DESC, name`);
};

export const sumCustomerBalanceBefore = async ({ database }, customer, date) => {
    const row = await database.queryRow(sql`
        SELECT coalesce(sum(amount), 0) AS balance FROM receivable_movements
        WHERE org_id = ${customer.orgId} AND customer_id = ${customer.id} AND date < ${date}`);
    return row.balance;
};

export const findCustomerMovements = ({ database }, customer, { from, to }) =>
    database.queryRows(sql`
        SELECT date, type, source_id, reference, invoice_id, invoice_number, due_date, amount
        FROM receivable_movements
        WHERE org_id = ${customer.orgId} AND customer_id = ${customer.id}
            AND date BETWEEN ${from} AND ${to}
        ORDER BY date, type_order, created_at, source_id`);

// NOT EXISTS would allow a nested loop, which is quadratic until statistics cover an import.
const buildNotImportedCondition = (orgId) => sql`EXISTS (
    SELECT FROM journal_entries
    WHERE org_id = ${orgId} AND source_type = 'opening' AND invoice_id = invoices.id) IS FALSE`;

/**
 * Returns sales and their tax per `taxRate`. Credit notes and voids count as credited on their own
 * date. An imported invoice is an opening balance, so it is not counted.
 */
export const sumSalesByTaxRate = ({ database, organization }, { from, to }) =>
    database.queryRows(sql`
        SELECT tax_rate,
            coalesce(sum(net) FILTER (WHERE NOT is_credit), 0) AS invoiced_net,
            coalesce(sum(tax) FILTER (WHERE NOT is_credit), 0) AS invoiced_tax,
            coalesce(sum(net) FILTER (WHERE is_credit), 0) AS credited_net,
            coalesce(sum(tax) FILTER (WHERE is_credit), 0) AS credited_tax
        FROM (
            SELECT tax_rate, net, tax, FALSE AS is_credit FROM invoices
            WHERE org_id = ${organization.id} AND issue_date BETWEEN ${from} AND ${to}
                AND status <> 'draft' AND ${buildNotImportedCondition(organization.id)}
            UNION ALL
            SELECT tax_rate, net, tax, TRUE FROM invoices
            WHERE org_id = ${organization.id} AND void_date BETWEEN ${from} AND ${to}
                AND ${buildNotImportedCondition(organization.id)}
            UNION ALL
            SELECT tax_rate, amount - credit_note.tax, credit_note.tax, TRUE
            FROM credit_notes AS credit_note
            JOIN invoices ON invoices.org_id = credit_note.org_id AND invoices.id = invoice_id
            WHERE credit_note.org_id = ${organization.id} AND kind = 'credit'
                AND date BETWEEN ${from} AND ${to}
        ) AS sales
        GROUP BY tax_rate ORDER BY tax_rate DESC`);
