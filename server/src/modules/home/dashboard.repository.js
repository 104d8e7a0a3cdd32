import sql from 'sql-template-tag';

import { OPEN_DEAL_STAGES } from '@firmstead/domain/crm/deals';

export const sumOpenDeals = (context) =>
    context.database.queryRow(sql`
        SELECT coalesce(sum(value), 0) AS open_deals_value, count(*) AS open_deal_count FROM deals
        WHERE org_id = ${context.organization.id} AND stage = ANY(${OPEN_DEAL_STAGES})`);

export const countActiveEmployees = ({ database, organization, today }) =>
    database.queryRow(sql`
        SELECT count(*) AS headcount, (
            SELECT count(DISTINCT employee_id) FROM attendance
            WHERE org_id = ${organization.id} AND date = ${today}
        ) AS clocked_in_count
        FROM employees
        WHERE org_id = ${organization.id} AND (end_date IS NULL OR end_date >= ${today})`);

export const findGoalMeasures = (context) =>
    context.database.queryRows(sql`
        SELECT id, parent_id, direction, baseline, target, current, start_date, due FROM goals
        WHERE org_id = ${context.organization.id}`);
