// A repeated Idempotency-Key returns the first successful response, however much later.
import { createHash } from 'node:crypto';
import { configure } from 'safe-stable-stringify';

import { RuleViolationError } from '@firmstead/domain/errors';
import { omitFields } from '@firmstead/domain/objects';
import { ForbiddenError } from '../errors.js';
import { assertPermission } from '../modules/organization/access.service.js';
import { findStoredResponse, insertStoredResponse } from './idempotency.repository.js';

const MAX_KEY_LENGTH = 200;

// A SHA-256 hash of a password could be brute-forced, so passwords stay out of the request hash.
const SECRET_FIELDS = ['password', 'currentPassword'];

// Sorts object keys. No valid body reaches `maximumDepth`, which prevents a stack overflow.
const stringifyCanonically = configure({ maximumDepth: 20 });

const hashRequest = (request) => {
    const body = omitFields(request.body ?? {}, SECRET_FIELDS);
    return createHash('sha256')
        .update(
            stringifyCanonically([
                request.method,
                request.originalUrl,
                request.get('X-Org-Id'),
                body,
            ]),
        )
        .update(request.file?.buffer ?? '')
        .digest();
};

/** Returns { key, requestHash }, or null when the request has no Idempotency-Key. */
export const readIdempotency = (request) => {
    const key = request.get('Idempotency-Key');
    if (!key) {
        return null;
    }
    if (key.length > MAX_KEY_LENGTH) {
        throw new RuleViolationError(
            'invalid_idempotency_key',
            `Idempotency-Key exceeds ${MAX_KEY_LENGTH} characters`,
            {},
        );
    }
    return { key, requestHash: hashRequest(request) };
};

const createKeyReuseError = (key) =>
    new RuleViolationError(
        'idempotency_key_reused',
        `Idempotency-Key ${key} was used for a different request`,
        {},
    );

const getAccessScope = ({ membership }) =>
    membership ? [membership.role, membership.employeeId].join(':') : null;

/** The stored body was built for the member's earlier access, so its record is read again. */
const reloadResponseBody = (context, { recordRoute }, storedBody) => {
    if (!recordRoute || !storedBody.id) {
        throw new ForbiddenError('the request was applied, but under another role or employeeId');
    }
    assertPermission(context, recordRoute.permission);
    return recordRoute.load(context, storedBody.id);
};

/** Must run inside the write transaction, after its lock. */
export const findEarlierResponse = (context, { idempotency }) =>
    idempotency && findStoredResponse(context, idempotency.key);

export const replayResponse = (context, write, { requestHash, accessScope, responseBody }) => {
    const { idempotency, response } = write;
    if (!requestHash.equals(idempotency.requestHash)) {
        throw createKeyReuseError(idempotency.key);
    }
    response.set('Idempotent-Replayed', 'true');
    return responseBody && accessScope !== getAccessScope(context)
        ? reloadResponseBody(context, write, responseBody)
        : responseBody;
};

export const storeResponse = async (context, { idempotency }, responseBody) => {
    if (!idempotency) {
        return;
    }
    const { key, requestHash } = idempotency;
    const accessScope = getAccessScope(context);
    // A different request with the same key can run at the same time, under another lock.
    const isStored = await insertStoredResponse(context, {
        key,
        requestHash,
        accessScope,
        responseBody,
    });
    if (!isStored) {
        throw createKeyReuseError(key);
    }
};
