import sql, { raw } from 'sql-template-tag';

import { customerResource } from '@firmstead/domain/crm/customers';
import { createRepository } from '../../database/createRepository.js';

/** The name of the customer in `customer_id` of `tableName`. */
export const buildCustomerName = (tableName) => sql`(
    SELECT name FROM customers
    WHERE org_id = ${raw(tableName)}.org_id AND id = ${raw(tableName)}.customer_id)`;

export const buildCustomerSearchCondition = (pattern, context) => sql`
    customer_id IN (
        SELECT id FROM customers
        WHERE org_id = ${context.organization.id} AND search_text LIKE ${pattern})`;

export const customerRepository = createRepository({
    resource: customerResource,
    tableName: 'customers',
    buildColumns: () => sql`
        name, industry, address, tax_number, archived, (
            SELECT coalesce(sum(balance), 0) FROM invoices
            WHERE org_id = customers.org_id AND customer_id = customers.id AND balance > 0
        ) AS balance`,
    buildSearchCondition: (pattern) => sql`search_text LIKE ${pattern}`,
});
