// Sends every error as { error: { code, message, fieldErrors } }.
import { RuleViolationError } from '@firmstead/domain/errors';
import { DatabaseUnavailableError, HttpError } from '../errors.js';
import { describeError } from '../logging.js';

const convertToHttpError = (error) => {
    if (error instanceof HttpError) {
        return error;
    }
    if (error instanceof RuleViolationError) {
        return new HttpError(422, error.code, error.message, error.fieldErrors);
    }
    // Express and its body parser set `status` on the errors that a request causes.
    if (error.status === 413) {
        return new HttpError(413, 'body_too_large', `request body exceeds ${error.limit} bytes`);
    }
    if (error.status >= 400 && error.status < 500) {
        return new HttpError(error.status, 'malformed_request', error.message);
    }
    return new HttpError(500, 'internal_error', 'internal server error');
};

export const rejectUnknownRoute = (request) => {
    throw new HttpError(
        404,
        'route_not_found',
        `no route matches ${request.method} ${request.path}`,
    );
};

// Express recognizes an error handler by its four parameters.
export const createErrorHandler = (logger) => (error, request, response, _next) => {
    const { status, code, message, fieldErrors, responseFields, retryAfterSeconds } =
        convertToHttpError(error);
    if (status === 500) {
        logger.error(describeError(error), 'request failed');
    }
    if (error instanceof DatabaseUnavailableError) {
        logger.warn(describeError(error.cause), 'database unavailable');
    }
    if (response.headersSent) {
        response.destroy();
        return;
    }
    if (retryAfterSeconds) {
        response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message, fieldErrors }, ...responseFields });
};
