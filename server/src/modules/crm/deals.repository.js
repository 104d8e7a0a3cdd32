import sql, { join } from 'sql-template-tag';

import { dealResource } from '@firmstead/domain/crm/deals';
import { createRepository } from '../../database/createRepository.js';
import { buildSearchPattern } from '../../database/listQuery.js';
import { buildCustomerName, buildCustomerSearchCondition } from './customers.repository.js';

const buildSearchCondition = (pattern, context) => [
    sql`search_text LIKE ${pattern}`,
    buildCustomerSearchCondition(pattern, context),
];

export const dealRepository = createRepository({
    resource: dealResource,
    tableName: 'deals',
    buildColumns: () => sql`
        customer_id, title, value, stage, stage_changed_at, expected_close, has_invoice,
        ${buildCustomerName('deals')} AS customer_name`,
    buildSearchCondition,
});

export const listDealTotals = async (context, { search }) => ({
    items: await context.database.queryRows(sql`
        SELECT stage, count(*) AS count, sum(value) AS value FROM deals
        WHERE org_id = ${context.organization.id}
            AND (${search ? join(buildSearchCondition(buildSearchPattern(search), context), ' OR ') : sql`TRUE`})
        GROUP BY stage ORDER BY stage`),
});
