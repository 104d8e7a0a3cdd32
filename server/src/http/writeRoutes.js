// Runs a write route as one transaction: lock, authorize, replay or handle, store, commit.
// Each lock is a statement of its own, because READ COMMITTED takes one snapshot per statement.
// A `write` is an `exchange` with the fields that prepareWrite adds.
import { insertAuditEvents } from '../modules/audit/audit.repository.js';
import { lockUser } from '../modules/auth/users.repository.js';
import { enterOrganization } from '../modules/organization/access.service.js';
import {
    lockOrganization,
    lockOrganizationShared,
} from '../modules/organization/locks.repository.js';
import { runInOrganizationQueue } from '../modules/organization/writeQueues.js';
import { authorizeMember, createMemberContext } from './authorization.js';
import {
    findEarlierResponse,
    readIdempotency,
    replayResponse,
    storeResponse,
} from './idempotency.js';
import {
    invokeHandler,
    parseRequestInput,
    readOrgId,
    readRecordId,
    readRequestBody,
} from './requestInput.js';

/** Returns `exchange` with `preparedInput` and `idempotency`, which are computed without a lock. */
const prepareWrite = async (context, exchange) => {
    await readRequestBody(exchange);
    const idempotency = readIdempotency(exchange.request);
    const preparedInput = await exchange.route.prepare?.(context, parseRequestInput(exchange));
    return { ...exchange, idempotency, preparedInput };
};

const runWriteTransaction = (context, runWrite) =>
    context.database.runTransaction((database) =>
        runWrite({ ...context, database, auditEvents: [] }),
    );

const replayOrHandle = async (context, write, earlierResponse) => {
    if (earlierResponse) {
        return replayResponse(context, write, earlierResponse);
    }
    const input = write.preparedInput ?? parseRequestInput(write);
    const responseBody = await invokeHandler(context, write, input);
    await Promise.all([storeResponse(context, write, responseBody), insertAuditEvents(context)]);
    return responseBody;
};

export const runUserWriteRoute = async (context, exchange) => {
    const write = await prepareWrite(context, exchange);
    return runWriteTransaction(context, async (writeContext) => {
        const [, earlierResponse] = await Promise.all([
            lockUser(writeContext),
            findEarlierResponse(writeContext, write),
        ]);
        return replayOrHandle(writeContext, write, earlierResponse);
    });
};

/** Writes under the shared lock still exclude each other on one record, and so do retries of a create. */
const lockForRoute = (context, orgId, { route, request, idempotency }) =>
    route.hasSharedLock
        ? lockOrganizationShared(context, orgId, readRecordId(request) ?? idempotency?.key)
        : lockOrganization(context, orgId);

const runOrganizationWrite = (context, orgId, write) =>
    runWriteTransaction(context, async (writeContext) => {
        const [, memberContext, earlierResponse] = await Promise.all([
            lockForRoute(writeContext, orgId, write),
            enterOrganization(writeContext, orgId),
            findEarlierResponse(writeContext, write),
        ]);
        authorizeMember(memberContext, write);
        return replayOrHandle(memberContext, write, earlierResponse);
    });

export const runOrganizationWriteRoute = async (context, exchange) => {
    const { route, request } = exchange;
    const orgId = readOrgId(request);
    // Work outside the transaction is authorized first; the role is checked again under the lock.
    const hasUnlockedWork = route.maxFileBytes || route.prepare || route.afterCommit;
    const memberContext = hasUnlockedWork && (await createMemberContext(context, exchange));
    const write = await prepareWrite(memberContext, exchange);

    const result = await runInOrganizationQueue(orgId, () =>
        runOrganizationWrite(context, orgId, write),
    );
    return route.afterCommit ? route.afterCommit(memberContext, result) : result;
};
