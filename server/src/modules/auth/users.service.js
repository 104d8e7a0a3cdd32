// The signed-in user's own account.
import { dictionary } from '@zxcvbn-ts/language-common';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { RuleViolationError } from '@firmstead/domain/errors';
import { leaveAllOrganizations } from '../organization/ownMemberships.service.js';
import { hashPassword } from './secrets.js';
import { clearEmailVerification, deleteOtherSessions } from './sessions.repository.js';
import { findUserByPassword } from './signIn.service.js';
import { deleteUser, updatePasswordHash } from './users.repository.js';

const EMAIL_VERIFICATION_LIFETIME_MINUTES = 30;
const COMMON_PASSWORDS = new Set([...dictionary['passwords-common'], 'firmstead']);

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
                    : 'Enter your current password, or sign in again with an e-mailed link.',
            },
        );
    }
    return input;
};

const assertPasswordUncommon = ({ email }, password) => {
    const foldedPassword = password.toLowerCase();
    const withoutSuffix = foldedPassword.replace(/[\d!.-]{1,5}$/, '');
    if (
        foldedPassword === email ||
        COMMON_PASSWORDS.has(foldedPassword) ||
        COMMON_PASSWORDS.has(withoutSuffix)
    ) {
        throw new RuleViolationError(
            'common_password',
            'password is a common password or equals email',
            { password: 'That password is too easy to guess. Choose another.' },
        );
    }
};

export const changePassword = async (context, { password }) => {
    assertPasswordUncommon(context.user, password);
    await deleteOtherSessions(context);
    await clearEmailVerification(context);
    return updatePasswordHash(context, await hashPassword(password));
};

export const deleteAccount = async (context, { deleteOrganizations }) => {
    await leaveAllOrganizations(context, { deleteOrganizations });
    await deleteUser(context);
};
