// Errors that map to an HTTP status other than 422, which is the domain's RuleViolationError.

/** A subclass can set `responseFields`, which the response has beside `error`. */
export class HttpError extends Error {
    /** `message` is technical. `fieldErrors` maps a field to text for the user. */
    constructor(status, code, message, fieldErrors = {}) {
        super(message);
        this.name = 'HttpError';
        this.status = status;
        this.code = code;
        this.fieldErrors = fieldErrors;
    }
}

export class ForbiddenError extends HttpError {
    constructor(message, fieldErrors) {
        super(403, 'forbidden', message, fieldErrors);
    }
}

export class NotFoundError extends HttpError {
    constructor(resourceName, id) {
        super(404, 'not_found', `${resourceName} has no record with id ${id}`);
    }
}

export class EditConflictError extends HttpError {
    constructor(fieldNames, currentRecord) {
        super(
            409,
            'edit_conflict',
            `stored values of ${fieldNames.join(', ')} differ from previousValues`,
            Object.fromEntries(fieldNames.map((name) => [name, 'Someone else changed this.'])),
        );
        this.responseFields = { current: currentRecord };
    }
}

export class RateLimitError extends HttpError {
    constructor(retryAfterSeconds) {
        super(429, 'rate_limited', `rate limit exceeded; retry after ${retryAfterSeconds} s`);
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

export class DatabaseUnavailableError extends HttpError {
    constructor(cause) {
        super(503, 'database_unavailable', 'the database connection failed');
        this.cause = cause;
        this.retryAfterSeconds = 1;
    }
}
