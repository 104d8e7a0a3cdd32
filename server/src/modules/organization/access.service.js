// Decides whether a user may act in an organization. Nothing is cached between requests.
import { hasPermission } from '@firmstead/domain/permissions';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { ForbiddenError, HttpError } from '../../errors.js';
import { findActiveMembership } from './memberships.repository.js';

/** A member who is linked to an employee has access through that employee's `endDate`. */
export const hasEmploymentEnded = (membership, now) =>
    membership.employeeEndDate !== null &&
    membership.employeeEndDate < getLocalDate(now, membership.organization.timeZone);

export const addOrganizationToContext = (context, organization) => ({
    ...context,
    organization,
    today: getLocalDate(context.now, organization.timeZone),
});

/** Returns `context` with the `organization`, the user's `membership` and the local `today`. */
export const enterOrganization = async (context, orgId) => {
    const membership = await findActiveMembership(context, orgId);
    if (!membership || hasEmploymentEnded(membership, context.now)) {
        throw new HttpError(
            403,
            'not_a_member',
            `user has no active membership in organization ${orgId}`,
        );
    }
    return { ...addOrganizationToContext(context, membership.organization), membership };
};

export const assertPermission = (context, permission) => {
    if (!hasPermission(context.membership, permission)) {
        throw new ForbiddenError(`role ${context.membership.role} lacks permission ${permission}`);
    }
};
