// A manager is a member with the HR or the admin role.
import sql from 'sql-template-tag';

/** Whether a manager other than the member still has access to the organization. */
export const buildOtherManagerCondition = ({ organization, membership, today }) => sql`EXISTS (
    SELECT FROM memberships
    LEFT JOIN employees
        ON employees.org_id = memberships.org_id AND employees.id = memberships.employee_id
    WHERE memberships.org_id = ${organization.id} AND memberships.id <> ${membership.id}
        AND memberships.role IN ('admin', 'hr') AND memberships.status = 'active'
        AND (employees.end_date IS NULL OR employees.end_date >= ${today}))`;

export const hasOtherManager = async (context) => {
    const row = await context.database.queryRow(
        sql`SELECT ${buildOtherManagerCondition(context)} AS has_other_manager`,
    );
    return row.hasOtherManager;
};
