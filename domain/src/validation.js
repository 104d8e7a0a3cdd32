// Turns schema failures into the error that the API and the forms share.
import { RuleViolationError } from './errors.js';

const MAX_REPORTED_FIELD_COUNT = 100;

const convertIssueToEntries = (issue) =>
    issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => [[...issue.path, key].join('.'), 'This can’t be set.'])
        : [[issue.path.join('.'), issue.message]];

/** Returns the parsed `input`, or throws a RuleViolationError with each field's first message. */
export const parseInput = (schema, input) => {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    const entries = result.error.issues.flatMap(convertIssueToEntries);
    const fieldErrors = {};
    for (const [path, message] of entries.slice(0, MAX_REPORTED_FIELD_COUNT)) {
        fieldErrors[path] ??= message;
    }
    const message = `invalid fields: ${Object.keys(fieldErrors).join(', ')}`;
    throw new RuleViolationError('validation_failed', message, fieldErrors);
};
