// A session is a chain of token pairs. Each refresh adds a successor to the pair that it used.
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { v7 as createId } from 'uuid';

import { HttpError } from '../../errors.js';
import { generateToken, hashSecret } from './secrets.js';
import {
    deleteExpiredSessions,
    deleteSession,
    deleteTokenPairsExpiredBefore,
    findSessionUser,
    insertSession,
    insertTokenPair,
    lockSessionByRefreshToken,
    updateRefreshedSession,
} from './sessions.repository.js';
import { deleteExpiredSignInCodes } from './signInCodes.repository.js';

const SESSION_TOKEN_LIFETIME_MINUTES = 60;
const SESSION_IDLE_TIMEOUT_DAYS = 60;
const MAX_SESSION_LIFETIME_DAYS = 365;

const issueTokens = async (context, { sessionId, predecessorId }) => {
    const sessionToken = generateToken();
    const refreshToken = generateToken();
    await insertTokenPair(context, {
        id: createId(),
        sessionId,
        predecessorId,
        sessionTokenHash: hashSecret(sessionToken),
        refreshTokenHash: hashSecret(refreshToken),
        sessionTokenExpiresAt: addMinutes(context.now, SESSION_TOKEN_LIFETIME_MINUTES),
    });
    return { sessionToken, refreshToken };
};

export const startSession = async (context, user, { emailVerifiedAt }) => {
    const sessionId = createId();
    await insertSession(context, {
        id: sessionId,
        userId: user.id,
        emailVerifiedAt,
        expiresAt: addDays(context.now, SESSION_IDLE_TIMEOUT_DAYS),
        maxExpiresAt: addDays(context.now, MAX_SESSION_LIFETIME_DAYS),
    });
    return { ...(await issueTokens(context, { sessionId, predecessorId: null })), user };
};

/** Returns `context` with the `user` and `session` of the bearer token, or null. */
export const findUserContext = async (
    context,
    authorizationHeader,
    { allowsExpiredToken = false },
) => {
    const sessionToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
    const row =
        sessionToken &&
        (await findSessionUser(context, hashSecret(sessionToken), allowsExpiredToken));
    if (!row) {
        return null;
    }
    const { sessionId, emailVerifiedAt, ...user } = row;
    return { ...context, user, session: { id: sessionId, emailVerifiedAt } };
};

// Returns null instead of throwing, so that the revocation of a session is committed.
const rotateTokens = async (context, refreshToken) => {
    const row = await lockSessionByRefreshToken(context, hashSecret(refreshToken));
    if (!row) {
        return null;
    }
    const { sessionId, pairId, predecessorId, lastRefreshedPairId, ...user } = row;
    // A token stays valid until a successor is used, because its response may have been lost.
    const isCurrent = lastRefreshedPairId === pairId || lastRefreshedPairId === predecessorId;
    if (!isCurrent) {
        await deleteSession(context, sessionId);
        return null;
    }
    const expiresAt = addDays(context.now, SESSION_IDLE_TIMEOUT_DAYS);
    await updateRefreshedSession(context, { sessionId, pairId, expiresAt });
    return { ...(await issueTokens(context, { sessionId, predecessorId: pairId })), user };
};

export const refreshSession = async (context, { refreshToken }) => {
    const result = await context.database.runTransaction((database) =>
        rotateTokens({ ...context, database }, refreshToken),
    );
    if (!result) {
        throw new HttpError(
            401,
            'invalid_refresh_token',
            'refreshToken is unknown, expired or superseded',
        );
    }
    return result;
};

export const endSession = async (context) => {
    await deleteSession(context, context.session.id);
};

/** A superseded token pair is kept for the idle timeout, so that its reuse revokes the session. */
export const deleteExpiredCredentials = async (context) => {
    await deleteExpiredSignInCodes(context);
    await deleteExpiredSessions(context);
    await deleteTokenPairsExpiredBefore(context, addDays(context.now, -SESSION_IDLE_TIMEOUT_DAYS));
};
