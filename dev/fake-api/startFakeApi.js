// The in-memory API: sign-in, plain REST for every resource, and posting an entry. It applies the
// domain's schemas and permissions, and no other business rule.
import express from 'express';
import pino from 'pino';

import { createErrorHandler, rejectUnknownRoute } from '../../server/src/http/errorHandler.js';
import { createFaultInjector } from '../faultInjector.js';
import { previewCors } from '../previewCors.js';
import { startHttpServer } from '../startHttpServer.js';
import { createAuthRouter } from './createAuthRouter.js';
import { createIdempotencyMiddleware } from './createIdempotencyMiddleware.js';
import { createResourceRouter } from './createResourceRouter.js';

const printCode = (email, code) => console.log(`\nSign-in code for ${email}: ${code}\n`);

export const startFakeApi = ({ port, host, onSignInCode = printCode }) =>
    startHttpServer(
        [
            previewCors,
            createFaultInjector().middleware,
            express.json(),
            createAuthRouter(onSignInCode),
            createIdempotencyMiddleware(),
            createResourceRouter(),
            rejectUnknownRoute,
            createErrorHandler(pino()),
        ],
        port,
        host,
    );
