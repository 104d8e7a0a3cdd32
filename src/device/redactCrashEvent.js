// Reduces a Sentry event to an allowlist of fields. Error messages name values, so none is kept.

const SCRIPT_FILE_PATTERN = /\.(js|jsbundle|bundle)\b/;
const ERROR_CODE_PATTERN = /^[A-Za-z_]+$/;

// `error.stack` starts with the message, and Sentry parses any line of it that resembles a frame.
const isScriptFrame = ({ filename, lineno }) =>
    SCRIPT_FILE_PATTERN.test(filename) && lineno !== undefined;

const redactFrame = (frame) => ({
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
});

const redactException = ({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames.filter(isScriptFrame).map(redactFrame) },
});

// A thrown value that is no Error could be a record, whose `code` is user content.
const getErrorCode = (error) =>
    error instanceof Error && ERROR_CODE_PATTERN.test(error.code ?? '') ? error.code : undefined;

export const redactCrashEvent = (event, { originalException }) => ({
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    environment: event.environment,
    // No integration records breadcrumbs, so these are the crash reporter's own.
    breadcrumbs: event.breadcrumbs,
    tags: { error_code: getErrorCode(originalException) },
    exception: { values: event.exception?.values.map(redactException) },
});
