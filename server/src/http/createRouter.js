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
//   hasSharedLock  Lets the write overlap others that set it. docs/architecture.md has the conditions.
//   allowsExpiredToken  Accepts a session token past its expiry, while its session exists.
import { Router } from 'express';

import { isKnownPermission } from '@firmstead/domain/permissions';
import { HttpError } from '../errors.js';
import { findUserContext } from '../modules/auth/sessions.service.js';
import { PUBLIC, SIGNED_IN } from './access.js';
import { createMemberContext } from './authorization.js';
import { invokeHandler, parseRequestInput, readRequestBody } from './requestInput.js';
import { sendResult } from './responses.js';
import { runOrganizationWriteRoute, runUserWriteRoute } from './writeRoutes.js';

const runWithoutTransaction = async (context, exchange) => {
    await readRequestBody(exchange);
    return invokeHandler(context, exchange, parseRequestInput(exchange));
};

/** Returns the caller's context. The request counts against its user, or else its IP address. */
const identifyCaller = async (baseContext, { route, request, response }) => {
    const { consumeRequest } = baseContext.rateLimits.requestsByCaller;
    const isPublic = route.permission === PUBLIC;
    const userContext = isPublic
        ? null
        : await findUserContext(baseContext, request.get('Authorization'), route);
    response.locals.userId = userContext?.user.id;
    await consumeRequest(userContext?.user.id ?? baseContext.ipAddress);
    if (!isPublic && !userContext) {
        throw new HttpError(401, 'invalid_session', 'session token is missing, unknown or expired');
    }
    return userContext ?? baseContext;
};

const runRoute = async (baseContext, exchange) => {
    const { route } = exchange;
    const context = await identifyCaller(baseContext, exchange);
    if (route.permission === PUBLIC) {
        return runWithoutTransaction(context, exchange);
    }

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

/** Returns the route that reads one record of the resource that `route` belongs to. */
const findRecordRoute = (routes, route) => {
    const recordPath = `/${route.path.split('/')[1]}/:id`;
    return routes.find(({ method, path }) => method === 'GET' && path === recordPath);
};

export const createRouter = (routes, createContext) => {
    const router = Router();
    for (const route of routes) {
        assertRouteHasPermission(route);
        const recordRoute = findRecordRoute(routes, route);
        router[route.method.toLowerCase()](route.path, async (request, response) => {
            const exchange = { route, recordRoute, request, response };
            const result = await runRoute(createContext(request.ip), exchange);
            await sendResult(response, result, route.status);
        });
    }
    return router;
};
