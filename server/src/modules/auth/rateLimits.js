// The counts are in PostgreSQL, so a limit holds across processes. Sign-in limits are strict per
// e-mail address and loose per IP address, which a whole office may share.
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { throwDatabaseError } from '../../database/connectionErrors.js';
import { RateLimitError } from '../../errors.js';
import { hashSecret } from './secrets.js';

const ATTEMPT_WINDOW_SECONDS = 15 * 60;
const REQUEST_WINDOW_SECONDS = 60;
const DEFAULT_REQUESTS_PER_MINUTE = 60_000;
const REQUEST_BATCH_SIZE = 100;

const createSharedLimiter = (database, options) =>
    new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        ...options,
    });

const hashKey = (key) => hashSecret(key).toString('base64url');

const getRetryAfterSeconds = ({ msBeforeNext }) => Math.max(1, Math.ceil(msBeforeNext / 1000));

const throwLimiterError = (rejection) => {
    if (rejection instanceof RateLimiterRes) {
        throw new RateLimitError(getRetryAfterSeconds(rejection));
    }
    throwDatabaseError(rejection);
};

const createAttemptLimit = (database, keyPrefix, points) => {
    const duration = ATTEMPT_WINDOW_SECONDS;
    const limiter = createSharedLimiter(database, { keyPrefix, points, duration });
    return {
        /** Counts one attempt for `key`, and throws a RateLimitError past the limit. */
        consumeAttempt: (key) => limiter.consume(hashKey(key)).catch(throwLimiterError),
        refundAttempt: (key) => limiter.reward(hashKey(key)).catch(throwLimiterError),
        resetAttempts: (key) => limiter.delete(hashKey(key)).catch(throwLimiterError),
    };
};

/**
 * Counts requests in memory, and adds each full batch to the shared count. One request in
 * REQUEST_BATCH_SIZE costs a query, and each process can exceed `points` by one batch.
 */
const createRequestLimit = (database, points) => {
    const options = { keyPrefix: 'request', points, duration: REQUEST_WINDOW_SECONDS };
    const localLimiter = new RateLimiterMemory(options);
    const sharedLimiter = createSharedLimiter(database, options);

    const reportBatch = async (key) => {
        const sharedCount = await sharedLimiter.penalty(hashKey(key), REQUEST_BATCH_SIZE);
        if (sharedCount.remainingPoints === 0) {
            await localLimiter.block(key, getRetryAfterSeconds(sharedCount));
        }
    };

    const consumeRequest = async (key) => {
        const { consumedPoints } = await localLimiter.consume(key).catch(throwLimiterError);
        if (consumedPoints % REQUEST_BATCH_SIZE === 0) {
            await reportBatch(key).catch(throwLimiterError);
        }
    };
    return { consumeRequest };
};

export const createRateLimits = (database, requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE) => ({
    requestsByCaller: createRequestLimit(database, requestsPerMinute),
    passwordFailuresByEmail: createAttemptLimit(database, 'password-email', 10),
    signInFailuresByIp: createAttemptLimit(database, 'sign-in-ip', 500),
    signInMailsByEmail: createAttemptLimit(database, 'mail-email', 5),
    signInMailsByIp: createAttemptLimit(database, 'mail-ip', 1000),
    invitationMailsByEmail: createAttemptLimit(database, 'invitation-email', 5),
    invitationMailsByUser: createAttemptLimit(database, 'invitation-user', 500),
});
