export const isInvitationExpired = (invitation, now) =>
    new Date(invitation.invitationExpiresAt) <= now;

/** Returns StatusIndicator's props for a membership at the instant `now`. */
export const getMemberStatus = (membership, now) => {
    if (membership.status !== 'invited') {
        return membership.status === 'active'
            ? { label: 'Active', tone: 'success' }
            : { label: 'Removed' };
    }
    if (isInvitationExpired(membership, now)) {
        return { label: 'Expired', tone: 'neutral' };
    }
    return membership.invitationSentAt
        ? { label: 'Invited', tone: 'warning' }
        : { label: 'E-mail not sent', tone: 'danger' };
};
