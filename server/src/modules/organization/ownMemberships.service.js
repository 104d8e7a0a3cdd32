// The signed-in user's own memberships and invitations, across organizations.
import { RuleViolationError } from '@firmstead/domain/errors';
import { pickFields } from '@firmstead/domain/objects';
import { NotFoundError } from '../../errors.js';
import { runAudited } from '../audit/runAudited.js';
import { addOrganizationToContext, hasEmploymentEnded } from './access.service.js';
import { lockOrganization } from './locks.repository.js';
import {
    findOwnMembership,
    findOwnMemberships,
    hasOtherActiveMember,
    membershipRepository,
} from './memberships.repository.js';
import { revokeMembership } from './memberships.service.js';
import { deleteOrganization } from './organizations.repository.js';

const isInvitationExpired = (membership, now) =>
    membership.status === 'invited' && new Date(membership.invitationExpiresAt) <= now;

const hideSettingsUntilAccepted = (membership) =>
    membership.status === 'active'
        ? membership
        : { ...membership, organization: pickFields(membership.organization, ['id', 'name']) };

export const listOwnMemberships = async (context) => {
    const memberships = await findOwnMemberships(context);
    const items = memberships
        .filter((membership) => !isInvitationExpired(membership, context.now))
        .filter((membership) => !hasEmploymentEnded(membership, context.now))
        .map(hideSettingsUntilAccepted);
    return { items, nextCursor: null };
};

/** Locks the membership's organization, then reads the membership again under that lock. */
export const getOwnMembership = async (context, id) => {
    const unlockedMembership = await findOwnMembership(context, id);
    if (unlockedMembership) {
        await lockOrganization(context, unlockedMembership.orgId);
    }
    const membership = unlockedMembership && (await findOwnMembership(context, id));
    if (!membership) {
        throw new NotFoundError('memberships', id);
    }
    return membership;
};

export const acceptInvitation = async (context, membership) => {
    if (
        isInvitationExpired(membership, context.now) ||
        hasEmploymentEnded(membership, context.now)
    ) {
        throw new RuleViolationError(
            'invitation_expired',
            `invitation ${membership.id} has expired`,
            {
                status: 'This invitation has expired. Ask for a new one.',
            },
        );
    }
    const changes = { status: 'active', userId: context.user.id };
    await runAudited(addOrganizationToContext(context, membership.organization), (auditedContext) =>
        membershipRepository.updateRecord(auditedContext, membership, changes),
    );
    return { ...membership, ...changes };
};

/** Leaves an organization, or declines its invitation. */
export const leaveOrganization = (context, membership) =>
    runAudited(addOrganizationToContext(context, membership.organization), (auditedContext) =>
        revokeMembership(auditedContext, membership),
    );

/** With `deleteOrganizations`, each organization that has no other member is deleted. */
export const leaveAllOrganizations = async (context, { deleteOrganizations }) => {
    for (const { id } of await findOwnMemberships(context)) {
        const membership = await getOwnMembership(context, id);
        if (await hasOtherActiveMember(context, membership)) {
            await leaveOrganization(context, membership);
        } else if (deleteOrganizations) {
            await deleteOrganization(context, membership.orgId);
        } else {
            throw new RuleViolationError(
                'last_admin',
                `user is the only member of organization ${membership.orgId}`,
                {
                    deleteOrganizations: `You’re the only member of ${membership.organization.name}. Add another admin, or delete the firm too.`,
                },
            );
        }
    }
};
