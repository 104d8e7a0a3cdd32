import sql, { raw } from 'sql-template-tag';

import { invoiceResource } from '@firmstead/domain/accounting/invoices';
import { createRepository } from '../../database/createRepository.js';
import { prepareStatement } from '../../database/prepareStatement.js';
import { buildInsertValues } from '../../database/sqlFragments.js';
import { buildCustomerName, buildCustomerSearchCondition } from '../crm/customers.repository.js';
import { buildSourceEntryColumns } from './journal.repository.js';

// The date of a paid invoice's last payment or credit note.
const SETTLED_DATE = sql`
    CASE WHEN status = 'paid' THEN greatest(
        (SELECT max(date) FROM payments
            WHERE org_id = invoices.org_id AND invoice_id = invoices.id AND reversal_date IS NULL),
        (SELECT max(date) FROM credit_notes
            WHERE org_id = invoices.org_id AND invoice_id = invoices.id)
    ) END`;

/** The columns that payments and credit notes share. */
export const buildSettlementColumns = (tableName, sourceType) => sql`
    invoice_id, customer_id, amount, date, ${buildCustomerName(tableName)} AS customer_name,
    ${buildSourceEntryColumns(tableName, sourceType)}, (
        SELECT number FROM invoices
        WHERE org_id = ${raw(tableName)}.org_id AND id = ${raw(tableName)}.invoice_id
    ) AS invoice_number`;

export const invoiceRepository = createRepository({
    resource: invoiceResource,
    tableName: 'invoices',
    buildColumns: () => sql`
        customer_id, deal_id, income_account_id, number, status, issue_date, due_date, note,
        tax_rate, net, tax, total, paid_amount, credited_amount, balance, void_date,
        seller_name, seller_address, seller_tax_number, buyer_name, buyer_address, buyer_tax_number,
        ${SETTLED_DATE} AS settled_date,
        ${buildCustomerName('invoices')} AS customer_name, (
            SELECT json_agg(
                json_build_object('desc', description, 'qty', qty, 'unitPrice', unit_price)
                ORDER BY line_index)
            FROM invoice_lines WHERE org_id = invoices.org_id AND invoice_id = invoices.id
        ) AS lines`,
    buildSearchCondition: (pattern, context) => [
        sql`search_text LIKE ${pattern}`,
        buildCustomerSearchCondition(pattern, context),
    ],
});

export const insertInvoiceLines = (context, invoices) => {
    const rows = invoices.flatMap(({ id, lines }) =>
        lines.map(({ desc, qty, unitPrice }, lineIndex) => ({
            orgId: context.organization.id,
            invoiceId: id,
            lineIndex,
            description: desc,
            qty,
            unitPrice,
        })),
    );
    return context.database.queryRows(
        prepareStatement(sql`INSERT INTO invoice_lines ${buildInsertValues(rows)}`),
    );
};

export const deleteInvoiceLines = (context, invoice) =>
    context.database.queryRows(sql`
        DELETE FROM invoice_lines WHERE org_id = ${invoice.orgId} AND invoice_id = ${invoice.id}`);
