// Limits are strict per e-mail address and loose per IP address, which a whole office may share.
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { RateLimitError } from '../../errors.js';
import { hashSecret } from './secrets.js';

const WINDOW_SECONDS = 15 * 60;

const createRateLimit = (database, keyPrefix, points) => {
    const limiter = new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix,
        points,
        duration: WINDOW_SECONDS,
    });
    const hashKey = (key) => hashSecret(key).toString('base64url');
    return {
        /** Counts one attempt for `key`, and throws a RateLimitError past the limit. */
        consumeAttempt: (key) =>
            limiter.consume(hashKey(key)).catch((rejection) => {
                throw rejection instanceof RateLimiterRes
                    ? new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000))
                    : rejection;
            }),
        refundAttempt: (key) => limiter.reward(hashKey(key)),
        resetAttempts: (key) => limiter.delete(hashKey(key)),
    };
};

export const createRateLimits = (database) => ({
    passwordFailuresByEmail: createRateLimit(database, 'password-email', 10),
    signInFailuresByIp: createRateLimit(database, 'sign-in-ip', 500),
    signInMailsByEmail: createRateLimit(database, 'mail-email', 5),
    signInMailsByIp: createRateLimit(database, 'mail-ip', 1000),
    invitationMailsByEmail: createRateLimit(database, 'invitation-email', 5),
    invitationMailsByUser: createRateLimit(database, 'invitation-user', 500),
});
