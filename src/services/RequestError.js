export const DEVICE_ERROR = 'device_error';

/**
 * A failed request. `status` is undefined when no response arrived; `code` is then 'offline',
 * 'timeout' or the device's reason. Otherwise `code` and `fieldErrors` come from the API's error body.
 */
export class RequestError extends Error {
    constructor({ status, code, fieldErrors = {}, currentRecord, retryAfterMs }) {
        super(`request failed with status ${status} and code ${code}`);
        this.name = 'RequestError';
        this.status = status;
        this.code = code;
        this.fieldErrors = fieldErrors;
        this.currentRecord = currentRecord;
        this.retryAfterMs = retryAfterMs;
    }
}

/** Whether the same request may succeed later. The server may or may not have applied it. */
export const isTransientError = ({ status }) =>
    status === undefined || status === 401 || status === 408 || status === 429 || status >= 500;

/** A `catch` handler for requests whose failure the sync banner already shows. */
export const ignoreRequestError = (error) => {
    if (!(error instanceof RequestError)) {
        throw error;
    }
};

/** Reports any other error, such as an unreadable file, and gives it the code DEVICE_ERROR. */
export const convertToRequestError = (error, { crashReporter }) => {
    if (error instanceof RequestError) {
        return error;
    }
    crashReporter.captureError(error);
    return new RequestError({ code: DEVICE_ERROR });
};
