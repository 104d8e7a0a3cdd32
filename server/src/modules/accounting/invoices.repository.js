import sql from 'sql-template-tag';

import { invoiceResource } from '@firmstead/domain/accounting/invoices';
import { createRepository } from '../../database/createRepository.js';
import { buildInsertValues } from '../../database/sqlFragments.js';
import { buildCustomerName, buildCustomerSearchCondition } from '../crm/customers.repository.js';

export const invoiceRepository = createRepository({
    resource: invoiceResource,
    tableName: 'invoices',
    buildColumns: () => sql`
        customer_id, deal_id, income_account_id, number, status, issue_date, due_date, note,
        tax_rate, net, tax, total, paid_amount, credited_amount, balance,
        ${buildCustomerName('invoices')} AS customer_name, (
            SELECT json_agg(
                json_build_object('desc', description, 'qty', qty, 'unitPrice', unit_price)
                ORDER BY line_index)
            FROM invoice_lines WHERE org_id = invoices.org_id AND invoice_id = invoices.id
        ) AS lines`,
    buildSearchCondition: (pattern, context) =>
        sql`search_text LIKE ${pattern} OR ${buildCustomerSearchCondition(pattern, context)}`,
});

export const insertInvoiceLines = (context, invoice, lines) => {
    const rows = lines.map(({ desc, qty, unitPrice }, lineIndex) => ({
        orgId: invoice.orgId,
        invoiceId: invoice.id,
        lineIndex,
        description: desc,
        qty,
        unitPrice,
    }));
    return context.database.queryRows(sql`INSERT INTO invoice_lines ${buildInsertValues(rows)}`);
};

export const deleteInvoiceLines = (context, invoice) =>
    context.database.queryRows(sql`
        DELETE FROM invoice_lines WHERE org_id = ${invoice.orgId} AND invoice_id = ${invoice.id}`);
