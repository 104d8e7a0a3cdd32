import sql from 'sql-template-tag';

import { throwSaveError } from '../../database/constraintErrors.js';
import { buildAssignments, buildInsertValues } from '../../database/sqlFragments.js';

export const ORGANIZATION_COLUMNS = sql`
    organizations.id, version, name, industry, currency, fiscal_start_month, time_zone, country,
    address, tax_number, site_lat, site_lng, site_radius_m, lock_date, work_week,
    organizations.created_at`;

export const insertOrganization = (context, organization) =>
    context.database
        .queryRow(
            sql`INSERT INTO organizations ${buildInsertValues([organization])} RETURNING ${ORGANIZATION_COLUMNS}`,
        )
        .catch(throwSaveError);

export const updateOrganizationRow = (context, changes) =>
    context.database.queryRow(sql`
        UPDATE organizations SET version = version + 1, ${buildAssignments(changes)}
        WHERE id = ${context.organization.id} RETURNING ${ORGANIZATION_COLUMNS}`);

export const deleteOrganization = (context, orgId) =>
    context.database.queryRows(sql`DELETE FROM organizations WHERE id = ${orgId}`);

export const hasPostingsOrBudgets = async (context) => {
    const row = await context.database.queryRow(sql`
        SELECT EXISTS (SELECT FROM monthly_balances WHERE org_id = ${context.organization.id})
            OR EXISTS (SELECT FROM budgets WHERE org_id = ${context.organization.id}) AS has_rows`);
    return row.hasRows;
};
