import sql from 'sql-template-tag';

import { goalResource } from '@firmstead/domain/epm/goals';
import { createRepository } from '../../database/createRepository.js';
import { buildEmployeeName } from '../hr/employees.repository.js';
import { buildOwnRecordsCondition } from '../hr/ownRecords.repository.js';

const OWNER_NAME = buildEmployeeName('goals', 'owner_id');

// `status` is not a column, so the service turns that filter into `ids`.
const FILTERS = { ...goalResource.filters, ids: { field: 'id', operator: 'isOneOf' } };

export const goalRepository = createRepository({
    resource: { ...goalResource, filters: FILTERS },
    tableName: 'goals',
    buildColumns: () => sql`
        parent_id, title, owner_id, direction, baseline, target, current, unit, start_date, due,
        ${OWNER_NAME} AS owner_name`,
    buildSearchCondition: (pattern) =>
        sql`fold_text(title) LIKE ${pattern} OR fold_text(${OWNER_NAME}) LIKE ${pattern}`,
    buildVisibilityCondition: (context) =>
        buildOwnRecordsCondition(context, 'goals.read', 'owner_id'),
});

/** Returns the fields that progress depends on, for every goal, visible to the member or not. */
export const findGoalMeasures = (context) =>
    context.database.queryRows(sql`
        SELECT id, parent_id, direction, baseline, target, current, start_date, due FROM goals
        WHERE org_id = ${context.organization.id}`);
