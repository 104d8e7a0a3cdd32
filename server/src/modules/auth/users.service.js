// The signed-in user's own account.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { RuleViolationError } from '@firmstead/domain/errors';
import { leaveAllOrganizations } from '../organization/ownMemberships.service.js';
import { hashPassword } from './secrets.js';
import { clearEmailVerification, deleteOtherSessions } from './sessions.repository.js';
import { findUserByPassword } from './signIn.service.js';
import { deleteUser, updatePasswordHash } from './users.repository.js';

const EMAIL_VERIFICATION_LIFETIME_MINUTES = 30;

/** Requires `input.currentPassword`, unless the session has just begun with a sign-in code. */
export const confirmIdentity = async (context, input) => {
    const { emailVerifiedAt } = context.session;
    const { currentPassword } = input;
    const isConfirmed = currentPassword
        ? await findUserByPassword(context, {
              email: context.user.email,
              password: currentPassword,
          })
        : emailVerifiedAt &&
          differenceInMinutes(context.now, emailVerifiedAt) < EMAIL_VERIFICATION_LIFETIME_MINUTES;
    if (!isConfirmed) {
        throw new RuleViolationError(
            'identity_not_confirmed',
            'currentPassword is missing or incorrect',
            {
                currentPassword: currentPassword
                    ? 'That isn’t your current password.'
                    : 'Your e-mailed link has expired. Sign out, then ask for a new one.',
            },
        );
    }
    return input;
};

const isCommonPassword = async (password) => {
    // Loaded on first use, to save memory in a process that changes no password.
    const { dictionary } = await import('@zxcvbn-ts/language-common');
    return password === 'firmstead' || dictionary['passwords-common'].includes(password);
};

const assertPasswordUncommon = async ({ email }, password) => {
    const foldedPassword = password.toLowerCase();
    const withoutSuffix = foldedPassword.replace(/[\d!.-]{1,5}$/, '');
    if (
        foldedPassword === email ||
        (await isCommonPassword(foldedPassword)) ||
        (await isCommonPassword(withoutSuffix))
    ) {
        throw new RuleViolationError(
            'common_password',
            'password is a common password or equals email',
            { password: 'That password is too easy to guess. Choose another.' },
        );
    }
};

export const changePassword = async (context, { password }) => {
    await assertPasswordUncommon(context.user, password);
    await deleteOtherSessions(context);
    await clearEmailVerification(context);
    return updatePasswordHash(context, await hashPassword(password));
};

export const deleteAccount = async (context, { deleteOrganizations }) => {
    await leaveAllOrganizations(context, { deleteOrganizations });
    await deleteUser(context);
};
