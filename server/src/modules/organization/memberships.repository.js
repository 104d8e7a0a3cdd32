import sql from 'sql-template-tag';

import { membershipResource } from '@firmstead/domain/organization/memberships';
import { createRepository } from '../../database/createRepository.js';
import { prepareStatement } from '../../database/prepareStatement.js';
import { ORGANIZATION_COLUMNS } from './organizations.repository.js';

const USER_NAME = sql`(SELECT name FROM users WHERE users.id = memberships.user_id)`;

const buildEmployeeColumn = (column) => sql`(
    SELECT ${column} FROM employees
    WHERE employees.org_id = memberships.org_id AND employees.id = memberships.employee_id)`;

const EMPLOYEE_END_DATE = buildEmployeeColumn(sql`end_date`);

export const membershipRepository = createRepository({
    resource: membershipResource,
    tableName: 'memberships',
    buildColumns: () => sql`
        user_id, email, role, status, employee_id, invitation_sent_at, invitation_expires_at,
        ${USER_NAME} AS user_name, ${buildEmployeeColumn(sql`name`)} AS employee_name,
        ${EMPLOYEE_END_DATE} AS employee_end_date`,
    buildSearchCondition: (pattern) =>
        sql`email LIKE ${pattern} OR fold_text(${USER_NAME}) LIKE ${pattern}`,
});

const queryMembershipsWithOrganization = async (context, condition) => {
    const rows = await context.database.queryRows(
        prepareStatement(sql`
        SELECT ${ORGANIZATION_COLUMNS}, json_build_object(
            'id', memberships.id, 'orgId', org_id, 'userId', user_id, 'email', email,
            'role', role, 'status', status, 'employeeId', employee_id,
            'employeeEndDate', ${EMPLOYEE_END_DATE}, 'invitationExpiresAt', invitation_expires_at
        ) AS membership
        FROM memberships JOIN organizations ON organizations.id = memberships.org_id
        WHERE email = ${context.user.email} AND status <> 'removed' AND ${condition}
        ORDER BY organizations.id`),
    );
    return rows.map(({ membership, ...organization }) => ({ ...membership, organization }));
};

/** Returns the user's active memberships and invitations, in organization id order. */
export const findOwnMemberships = (context) => queryMembershipsWithOrganization(context, sql`TRUE`);

export const findOwnMembership = async (context, id) =>
    (await queryMembershipsWithOrganization(context, sql`memberships.id = ${id}`))[0];

export const findActiveMembership = async (context, orgId) =>
    (
        await queryMembershipsWithOrganization(
            context,
            sql`org_id = ${orgId} AND status = 'active'`,
        )
    )[0];

export const findAdminMemberships = (context) =>
    membershipRepository.findRecords(context, sql`role = 'admin' AND status <> 'removed'`);

export const findMembershipByEmail = async (context, email) =>
    (
        await membershipRepository.findRecords(
            context,
            sql`email = ${email} AND status <> 'removed'`,
        )
    )[0];

export const hasOtherActiveMember = async ({ database }, { orgId, id }) => {
    const row = await database.queryRow(sql`
        SELECT EXISTS (
            SELECT FROM memberships WHERE org_id = ${orgId} AND id <> ${id} AND status = 'active'
        ) AS has_other_member`);
    return row.hasOtherMember;
};

export const markInvitationSent = (context, id) =>
    context.database.queryRow(sql`
        UPDATE memberships SET invitation_sent_at = ${context.now}
        WHERE org_id = ${context.organization.id} AND id = ${id} RETURNING invitation_sent_at`);
