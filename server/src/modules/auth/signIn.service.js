// Sign-in by password and by e-mailed code. The first verified code creates the account.
import { addMinutes } from 'date-fns/addMinutes';

import { normalizeSignInCode } from '@firmstead/domain/auth/credentials';
import { HttpError } from '../../errors.js';
import { describeError } from '../../logging.js';
import { formatSignInCode, generateSignInCode, hashSecret, verifyPassword } from './secrets.js';
import { startSession } from './sessions.service.js';
import { consumeSignInCode, insertSignInCode } from './signInCodes.repository.js';
import { buildLinkQuery, getLinkTitle } from './signInLinkPage.js';
import { findOrInsertUser, findUserWithPasswordHash } from './users.repository.js';

const CODE_LIFETIME_MINUTES = 10;

const buildSignInMail = ({ email, code, purpose, publicUrl }) => ({
    to: email,
    subject: getLinkTitle(purpose),
    text: [
        'Open this link on the device that has Firmstead:',
        `${publicUrl}/auth/link?${buildLinkQuery({ code, purpose })}`,
        'Or type this code in the app:',
        code,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    ].join('\n\n'),
});

export const sendSignInCode = async (context, { email, purpose }) => {
    await context.rateLimits.signInMailsByEmail.consumeAttempt(email);
    await context.rateLimits.signInMailsByIp.consumeAttempt(context.ipAddress);

    const code = generateSignInCode();
    const expiresAt = addMinutes(context.now, CODE_LIFETIME_MINUTES);
    await insertSignInCode(context, { codeHash: hashSecret(code), email, expiresAt });

    const { publicUrl } = context.config;
    const mail = buildSignInMail({ email, code: formatSignInCode(code), purpose, publicUrl });
    await context.mailer.sendMail(mail).catch((error) => {
        context.logger.warn(describeError(error), 'sign-in mail failed');
        throw new HttpError(503, 'mail_unavailable', 'the SMTP server did not accept the mail', {
            email: 'We couldn’t send the e-mail. Try again in a few minutes.',
        });
    });
};

export const signInWithCode = async (context, { code }) => {
    const { passwordFailuresByEmail, signInFailuresByIp } = context.rateLimits;
    await signInFailuresByIp.consumeAttempt(context.ipAddress);
    const email = await consumeSignInCode(context, hashSecret(normalizeSignInCode(code)));
    if (!email) {
        throw new HttpError(401, 'invalid_code', 'code is unknown, used or expired', {
            code: 'That code is wrong or has expired. Check it, or ask for a new one.',
        });
    }
    await signInFailuresByIp.refundAttempt(context.ipAddress);
    await passwordFailuresByEmail.resetAttempts(email);
    return startSession(context, await findOrInsertUser(context, email), {
        emailVerifiedAt: context.now,
    });
};

/** The attempt is counted before the check, so that parallel guesses cannot pass the limit. */
export const findUserByPassword = async (context, { email, password }) => {
    const { passwordFailuresByEmail, signInFailuresByIp } = context.rateLimits;
    await passwordFailuresByEmail.consumeAttempt(email);
    await signInFailuresByIp.consumeAttempt(context.ipAddress);

    const { passwordHash, ...user } = (await findUserWithPasswordHash(context, email)) ?? {};
    if (!(await verifyPassword(passwordHash, password))) {
        return null;
    }
    await passwordFailuresByEmail.resetAttempts(email);
    await signInFailuresByIp.refundAttempt(context.ipAddress);
    return user;
};

export const signInWithPassword = async (context, credentials) => {
    const user = await findUserByPassword(context, credentials);
    if (!user) {
        throw new HttpError(401, 'invalid_credentials', 'email and password do not match', {
            password: 'That e-mail and password don’t match.',
        });
    }
    return startSession(context, user, { emailVerifiedAt: null });
};
