import sql, { raw } from 'sql-template-tag';

import { getFiscalYear, getFiscalYearRange } from '@firmstead/domain/accounting/fiscalYears';
import { customerResource } from '@firmstead/domain/crm/customers';
import { createRepository } from '../../database/createRepository.js';
import { prepareStatement } from '../../database/prepareStatement.js';

/** The name of the customer in `customer_id` of `tableName`. */
export const buildCustomerName = (tableName) => sql`(
    SELECT name FROM customers
    WHERE org_id = ${raw(tableName)}.org_id AND id = ${raw(tableName)}.customer_id)`;

export const buildCustomerSearchCondition = (pattern, context) => sql`
    customer_id IN (
        SELECT id FROM customers
        WHERE org_id = ${context.organization.id} AND search_text LIKE ${pattern})`;

const BELONGS_TO_CUSTOMER = sql`org_id = customers.org_id AND customer_id = customers.id`;

// The invoice_count column omits drafts.
const DRAFT_INVOICE_COUNT = sql`(
    SELECT count(*) FROM invoices WHERE ${BELONGS_TO_CUSTOMER} AND status = 'draft')`;

const buildInvoicedThisYear = ({ today, organization: { fiscalStartMonth } }) => {
    const fiscalYear = getFiscalYear(today, fiscalStartMonth);
    const { from, to } = getFiscalYearRange(fiscalYear, fiscalStartMonth);
    return sql`(
        SELECT coalesce(sum(total), 0) FROM invoices
        WHERE ${BELONGS_TO_CUSTOMER} AND issue_date BETWEEN ${from} AND ${to}
            AND status NOT IN ('draft', 'void'))`;
};

export const customerRepository = createRepository({
    resource: customerResource,
    tableName: 'customers',
    buildColumns: (context) => sql`
        name, industry, address, tax_number, archived, invoice_balance AS balance, payment_count,
        invoice_count + ${DRAFT_INVOICE_COUNT} AS invoice_count,
        ${buildInvoicedThisYear(context)} AS invoiced_this_year`,
    buildSearchCondition: (pattern) => sql`search_text LIKE ${pattern}`,
});

/** The fields that an invoice copies, without the totals that `getRecord` computes. */
export const findCustomerParty = ({ database, organization }, id) =>
    database.queryRow(
        prepareStatement(sql`
        SELECT name, address, tax_number FROM customers
        WHERE org_id = ${organization.id} AND id = ${id}`),
    );

export const hasCustomerHistory = async (context, { orgId, id }) => {
    const { hasHistory } = await context.database.queryRow(sql`
        SELECT EXISTS (SELECT FROM interactions WHERE ${BELONGS_TO_CUSTOMER})
            OR EXISTS (SELECT FROM deals WHERE ${BELONGS_TO_CUSTOMER})
            OR EXISTS (SELECT FROM invoices WHERE ${BELONGS_TO_CUSTOMER}) AS has_history
        FROM customers WHERE org_id = ${orgId} AND id = ${id}`);
    return hasHistory;
};
