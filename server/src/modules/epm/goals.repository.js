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

// The columns that progress depends on.
const MEASURE_COLUMNS = sql`id, parent_id, direction, baseline, target, current, start_date, due`;

/** Returns every goal's measures, visible to the member or not. */
export const findGoalMeasures = ({ database, organization }) =>
    database.queryRows(sql`SELECT ${MEASURE_COLUMNS} FROM goals WHERE org_id = ${organization.id}`);

/** Returns the measures of the goals that meet `rootCondition`, and of their descendants. */
const findSubtreeMeasures = ({ database, organization }, rootCondition) =>
    database.queryRows(sql`
        WITH RECURSIVE subtrees (goal_id) AS (
            SELECT id FROM goals WHERE org_id = ${organization.id} AND ${rootCondition}
            UNION
            SELECT id FROM goals JOIN subtrees ON parent_id = goal_id
            WHERE org_id = ${organization.id}
        )
        SELECT ${MEASURE_COLUMNS} FROM goals JOIN subtrees ON id = goal_id
        WHERE org_id = ${organization.id}`);

/** Returns the measures of the goals that are due after today, and of their descendants. */
export const findCurrentGoalMeasures = (context) =>
    findSubtreeMeasures(context, sql`due > ${context.today}`);

/** Returns the measures of every descendant of `goalIds`. */
export const findKeyResultMeasures = (context, goalIds) =>
    findSubtreeMeasures(context, sql`parent_id = ANY(${goalIds})`);
