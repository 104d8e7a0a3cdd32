// Changes to an organization's members, under the last-admin rule.
import { RuleViolationError } from '@firmstead/domain/errors';
import { findAdminMemberships, membershipRepository } from './memberships.repository.js';

const hasPermanentAccess = ({ status, employeeEndDate }) =>
    status === 'active' && employeeEndDate === null;

/** Call after a change that could remove an admin; the error rolls that change back. */
export const assertAdminRemains = async (context, fieldName) => {
    const admins = await findAdminMemberships(context);
    if (!admins.some(hasPermanentAccess)) {
        throw new RuleViolationError(
            'last_admin',
            'the organization must keep an active admin without an endDate',
            {
                [fieldName]: `${context.organization.name} needs at least one admin. Make someone else an admin first.`,
            },
        );
    }
};

export const updateMembership = async (context, membership, changes) => {
    if (membership.status === 'removed') {
        throw new RuleViolationError(
            'membership_removed',
            `membership ${membership.id} has status removed`,
            {
                status: 'This person was removed. Invite them again instead.',
            },
        );
    }
    const updatedMembership = await membershipRepository.updateRecord(context, membership, changes);
    await assertAdminRemains(context, changes.role ? 'role' : 'employeeId');
    return updatedMembership;
};

/** Removes a member, or revokes an invitation. */
export const revokeMembership = async (context, membership) => {
    await membershipRepository.updateRecord(context, membership, {
        status: 'removed',
        employeeId: null,
    });
    await assertAdminRemains(context, 'status');
};
