// Builds the Express app from its dependencies.
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { createRouter } from './http/createRouter.js';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler.js';
import { createRateLimits } from './modules/auth/rateLimits.js';
import { routes } from './routes.js';

// The route pattern is logged in place of the URL, which can hold a sign-in code or search text.
const createRequestLogger = (logger) => (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
        logger.info({
            method: request.method,
            route: request.route?.path,
            status: response.statusCode,
            userId: response.locals.userId,
            durationMs: Math.round(performance.now() - startTime),
        });
    });
    next();
};

const disableCaching = (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
};

export const createApp = ({ config, database, mailer, logger, getNow }) => {
    const rateLimits = createRateLimits(database, config.requestsPerMinute);
    // A socket that has already closed has no address.
    const createContext = (ipAddress = 'unknown') => ({
        config,
        database,
        mailer,
        logger,
        rateLimits,
        ipAddress,
        now: getNow(),
    });

    const app = express();
    app.set('etag', false);
    app.set('trust proxy', config.trustedProxyCount);
    app.use(createRequestLogger(logger), helmet(), disableCaching, compression());
    app.use(createRouter(routes, createContext));
    app.use(rejectUnknownRoute);
    app.use(createErrorHandler(logger));
    return app;
};
