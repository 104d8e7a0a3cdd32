import { addDays } from 'date-fns/addDays';

import { RuleViolationError } from '@firmstead/domain/errors';
import { describeError } from '../../logging.js';
import {
    findMembershipByEmail,
    markInvitationSent,
    membershipRepository,
} from './memberships.repository.js';

const INVITATION_LIFETIME_DAYS = 14;

const buildInvitationTimes = (now) => ({
    invitationSentAt: null,
    invitationExpiresAt: addDays(now, INVITATION_LIFETIME_DAYS).toISOString(),
});

const buildInvitationMail = ({ user, organization }, email) => ({
    to: email,
    subject: `Join ${organization.name} on Firmstead`,
    text: [
        `${user.name ?? user.email} has invited you to ${organization.name} on Firmstead.`,
        `Open the Firmstead app and sign in as ${email}. If you are new, choose "Create an account".`,
        `The invitation is waiting there for ${INVITATION_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
});

export const inviteMember = async (context, input) => {
    if (await findMembershipByEmail(context, input.email)) {
        throw new RuleViolationError(
            'already_member',
            `email ${input.email} already has a membership`,
            {
                email: 'This person is already a member or has an invitation.',
            },
        );
    }
    return membershipRepository.insertRecord(context, {
        ...input,
        status: 'invited',
        ...buildInvitationTimes(context.now),
    });
};

export const renewInvitation = (context, membership) => {
    if (membership.status !== 'invited') {
        throw new RuleViolationError(
            'not_invited',
            `membership status is ${membership.status}, expected invited`,
            {
                status: 'This invitation is no longer pending.',
            },
        );
    }
    return membershipRepository.updateRecord(
        context,
        membership,
        buildInvitationTimes(context.now),
    );
};

/** A failure leaves `invitationSentAt` null; the invitation stands, and the admin can resend it. */
export const sendInvitationMail = async (context, invitation) => {
    const { status, invitationSentAt } = await membershipRepository.getRecord(
        context,
        invitation.id,
    );
    if (status !== 'invited' || invitationSentAt) {
        return { ...invitation, invitationSentAt };
    }
    try {
        await context.rateLimits.invitationMailsByEmail.consumeAttempt(invitation.email);
        await context.rateLimits.invitationMailsByUser.consumeAttempt(context.user.id);
        await context.mailer.sendMail(buildInvitationMail(context, invitation.email));
    } catch (error) {
        context.logger.warn(describeError(error), 'invitation mail failed');
        return invitation;
    }
    return { ...invitation, ...(await markInvitationSent(context, invitation.id)) };
};
