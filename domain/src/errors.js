/**
 * A validation or business rule failure; the API responds with 422.
 * `message` is technical. `fieldErrors` maps a field path to text for the user.
 */
export class RuleViolationError extends Error {
    constructor(code, message, fieldErrors) {
        super(message);
        this.name = 'RuleViolationError';
        this.code = code;
        this.fieldErrors = fieldErrors;
    }
}
