// An organization's write lock, held until the transaction ends. It is an advisory lock, which
// PostgreSQL grants in order of arrival: with a row lock, shared holders could starve an exclusive one.
import sql from 'sql-template-tag';

import { prepareStatement } from '../../database/prepareStatement.js';

const ORGANIZATION_LOCK_ID = sql`hashtextextended(org_id::text, 0)`;

/** Locks nothing unless the user is a member or is invited, so outsiders cannot delay writes. */
const acquireLocks = (context, orgId, lockCalls) =>
    context.database.queryRow(
        prepareStatement(sql`
        SELECT ${lockCalls} FROM memberships
        WHERE email = ${context.user.email} AND org_id = ${orgId} AND status <> 'removed'`),
    );

export const lockOrganization = (context, orgId) =>
    acquireLocks(context, orgId, sql`pg_advisory_xact_lock(${ORGANIZATION_LOCK_ID})`);

/** Excludes lockOrganization, and the shared holders that pass the same optional `exclusionKey`. */
export const lockOrganizationShared = (context, orgId, exclusionKey) =>
    acquireLocks(
        context,
        orgId,
        sql`pg_advisory_xact_lock_shared(${ORGANIZATION_LOCK_ID}),
            pg_advisory_xact_lock(hashtextextended(org_id || ${exclusionKey}::text, 0))`,
    );
