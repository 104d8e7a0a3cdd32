// Registers route declarations. A declaration has:
//
//   method, path   As in Express.
//   permission     A name from the domain's role table, SIGNED_IN or PUBLIC. Required.
//   schema         Parses the input: the query of a GET, otherwise the body.
//   load           (context, id) => the record that `:id` names. Without `handle`, it is the response.
//   handle         (context, input), or (context, record, input) with `load`. Returns the response.
//   status         The success status. The default is 200, or 204 when `handle` returns nothing.
//   maxFileBytes   Makes the body multipart, with `input.file` as { name, content }.
//   prepare        (context, input) => input. Slow work that runs before a write takes its lock.
//   afterCommit    (context, response) => response. Runs after COMMIT, and again on a replay.
import { Router } from 'express';

import {
    getMembershipVersion,
    MEMBERSHIP_VERSION_HEADER,
} from '@firmstead/domain/organization/memberships';
import { isKnownPermission } from '@firmstead/domain/permissions';
import { authenticateRequest } from '../modules/auth/sessions.service.js';
import { assertPermission, enterOrganization } from '../modules/organization/access.service.js';
import { runOrganizationWrite, runUserWrite } from '../modules/organization/writeTransactions.js';
import { PUBLIC, SIGNED_IN } from './access.js';
import { runIdempotently } from './idempotency.js';
import { invokeHandler, parseRequestInput, readOrgId, readRequestBody } from './requestInput.js';
import { sendResult } from './responses.js';

const authorizeMember = (context, { route, response }) => {
    const { membership, organization } = context;
    response.set(MEMBERSHIP_VERSION_HEADER, getMembershipVersion({ ...membership, organization }));
    assertPermission(context, route.permission);
};

const createMemberContext = async (context, exchange) => {
    const memberContext = await enterOrganization(context, readOrgId(exchange.request));
    authorizeMember(memberContext, exchange);
    return memberContext;
};

const prepareInput = (context, exchange) =>
    exchange.route.prepare?.(context, parseRequestInput(exchange));

const runWithoutTransaction = async (context, exchange) => {
    await readRequestBody(exchange);
    return invokeHandler(context, exchange, parseRequestInput(exchange));
};

const invokeHandlerOnce = (context, exchange, preparedInput) =>
    runIdempotently(context, exchange, () =>
        invokeHandler(context, exchange, preparedInput ?? parseRequestInput(exchange)),
    );

const runUserWriteRoute = async (context, exchange) => {
    await readRequestBody(exchange);
    const preparedInput = await prepareInput(context, exchange);
    return runUserWrite(context, (writeContext) =>
        invokeHandlerOnce(writeContext, exchange, preparedInput),
    );
};

const runOrganizationWriteRoute = async (context, exchange) => {
    const { route, request } = exchange;
    // Work outside the transaction is authorized first; the role is checked again under the lock.
    const hasUnlockedWork = route.maxFileBytes || route.prepare || route.afterCommit;
    const memberContext = hasUnlockedWork && (await createMemberContext(context, exchange));
    await readRequestBody(exchange);
    const preparedInput = await prepareInput(memberContext, exchange);

    const result = await runOrganizationWrite(context, readOrgId(request), (writeContext) => {
        authorizeMember(writeContext, exchange);
        return invokeHandlerOnce(writeContext, exchange, preparedInput);
    });
    return route.afterCommit ? route.afterCommit(memberContext, result) : result;
};

const runRoute = async (baseContext, exchange) => {
    const { route, request, response } = exchange;
    if (route.permission === PUBLIC) {
        return runWithoutTransaction(baseContext, exchange);
    }
    const context = await authenticateRequest(baseContext, request.get('Authorization'));
    response.locals.userId = context.user.id;

    const isRead = route.method === 'GET';
    if (route.permission === SIGNED_IN) {
        return isRead
            ? runWithoutTransaction(context, exchange)
            : runUserWriteRoute(context, exchange);
    }
    return isRead
        ? runWithoutTransaction(await createMemberContext(context, exchange), exchange)
        : runOrganizationWriteRoute(context, exchange);
};

const assertRouteHasPermission = ({ method, path, permission }) => {
    if (permission !== PUBLIC && permission !== SIGNED_IN && !isKnownPermission(permission)) {
        throw new Error(`route ${method} ${path} has unknown permission "${permission}"`);
    }
};

export const createRouter = (routes, createContext) => {
    const router = Router();
    for (const route of routes) {
        assertRouteHasPermission(route);
        router[route.method.toLowerCase()](route.path, async (request, response) => {
            const result = await runRoute(createContext(request.ip), { route, request, response });
            await sendResult(response, result, route.status);
        });
    }
    return router;
};
