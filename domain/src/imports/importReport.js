// Collects what an import tells the user: errors, warnings and questions.
import { RuleViolationError } from '../errors.js';

const MAX_LISTED_MESSAGE_COUNT = 1_000;
const MAX_QUOTED_LENGTH = 60;
// A response is stored for replays, and PostgreSQL rejects NUL and an unpaired surrogate.
const UNSTORABLE_CHARACTERS_PATTERN = /[\0\ud800-\udfff]/gu;

export const truncateCell = (cell) => {
    const characters = [...String(cell).slice(0, MAX_QUOTED_LENGTH * 4)];
    const suffix = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
    return (
        characters
            .slice(0, MAX_QUOTED_LENGTH)
            .join('')
            .replace(UNSTORABLE_CHARACTERS_PATTERN, '�') + suffix
    );
};

export const quoteCell = (cell) => `“${truncateCell(cell)}”`;

const listMessages = (messages) =>
    [...messages]
        .sort((first, second) => first.row - second.row)
        .slice(0, MAX_LISTED_MESSAGE_COUNT);

/** `options` holds the user's answers. A message about the whole file has a null `rowNumber`. */
export const createImportReport = (options) => {
    const errors = [];
    const warnings = [];
    const questions = [];

    const addError = (rowNumber, field, message) => {
        errors.push({ row: rowNumber, field, message });
    };
    const addWarning = (rowNumber, field, message) => {
        warnings.push({ row: rowNumber, field, message });
    };

    /** Returns the answer in `options[option]`, or null. `labels` maps each answer to its text. */
    const askQuestion = (option, prompt, labels) => {
        const choices = Object.entries(labels).map(([value, label]) => ({ value, label }));
        const answer = choices.find(({ value }) => value === options[option])?.value ?? null;
        questions.push({ option, prompt, choices, answer });
        return answer;
    };

    /** Runs a form's rule, and reports its violation on `field`, by default the rule's own. */
    const checkRule = (rowNumber, assertRule, field) => {
        try {
            assertRule();
        } catch (error) {
            if (!(error instanceof RuleViolationError)) {
                throw error;
            }
            const [[ruleField, message]] = Object.entries(error.fieldErrors);
            addError(rowNumber, field ?? ruleField.replace(/Id$/, ''), message);
        }
    };

    const isBlocked = () => errors.length > 0 || questions.some(({ answer }) => answer === null);

    /** `getColumnTitle(field)` names the column that a message is about. */
    const buildSummary = (getColumnTitle) => {
        const addColumn = (message) => ({ ...message, column: getColumnTitle(message.field) });
        return {
            questions,
            errorCount: errors.length,
            errors: listMessages(errors).map(addColumn),
            warningCount: warnings.length,
            warnings: listMessages(warnings).map(addColumn),
        };
    };

    return { addError, addWarning, askQuestion, checkRule, isBlocked, buildSummary };
};
