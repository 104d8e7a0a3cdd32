// Checks an organization's ledger with SQL of its own, independently of the reports.
import sql, { raw } from 'sql-template-tag';

const POSTED_LINES = sql`
    journal_lines AS line JOIN journal_entries AS entry
        ON entry.org_id = line.org_id AND entry.id = line.entry_id AND entry.status <> 'draft'`;

const buildNumberingQuery = (orgId, tableName) => sql`
    SELECT number FROM (
        SELECT number, row_number() OVER (ORDER BY number) AS position
        FROM ${raw(tableName)} WHERE org_id = ${orgId} AND number IS NOT NULL
    ) AS numbered WHERE substring(number::text FROM '[0-9]+$')::integer <> position`;

/** Each query selects the rows that break one rule. They assume no reversal or credit note. */
const buildViolationQueries = (orgId) => ({
    unbalancedEntry: sql`
        SELECT entry.id FROM ${POSTED_LINES} WHERE entry.org_id = ${orgId}
        GROUP BY entry.id HAVING sum(debit) <> sum(credit)`,
    monthlyBalanceMismatch: sql`
        SELECT account_id FROM (
            SELECT account_id, debit - credit AS amount FROM ${POSTED_LINES}
            WHERE entry.org_id = ${orgId}
            UNION ALL
            SELECT account_id, -net_debit FROM monthly_balances WHERE org_id = ${orgId}
        ) AS amounts GROUP BY account_id HAVING sum(amount) <> 0`,
    invoiceBalanceMismatch: sql`
        SELECT id FROM invoices
        WHERE org_id = ${orgId} AND status <> 'draft' AND (balance < 0 OR total - balance <> (
            SELECT coalesce(sum(amount), 0) FROM payments
            WHERE org_id = ${orgId} AND invoice_id = invoices.id))`,
    receivablesMismatch: sql`
        SELECT sum(debit - credit) FROM ${POSTED_LINES}
        JOIN accounts ON accounts.org_id = line.org_id AND accounts.id = account_id
        WHERE entry.org_id = ${orgId} AND system_role = 'receivables'
        HAVING coalesce(sum(debit - credit), 0) <> (
            SELECT coalesce(sum(balance), 0) FROM invoices
            WHERE org_id = ${orgId} AND status <> 'draft')`,
    customerTotalsMismatch: sql`
        SELECT id FROM customers
        WHERE org_id = ${orgId} AND (invoice_balance, invoice_count, payment_count) <> (
            SELECT coalesce(sum(balance), 0), count(*), (
                SELECT count(*) FROM payments WHERE org_id = ${orgId} AND customer_id = customers.id)
            FROM invoices
            WHERE org_id = ${orgId} AND customer_id = customers.id AND status <> 'draft')`,
    entryNumberGap: buildNumberingQuery(orgId, 'journal_entries'),
    invoiceNumberGap: buildNumberingQuery(orgId, 'invoices'),
});

export const findLedgerViolations = async (database, orgId) => {
    const violations = [];
    for (const [rule, query] of Object.entries(buildViolationQueries(orgId))) {
        const rows = await database.queryRows(query);
        violations.push(...rows.map((row) => ({ rule, ...row })));
    }
    return violations;
};
