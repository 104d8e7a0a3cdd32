import { RuleViolationError } from '@firmstead/domain/errors';
import { NotFoundError } from '../errors.js';

export const createInvalidReferenceError = (fieldPath) =>
    new RuleViolationError(
        'invalid_reference',
        `${fieldPath} is not a record of this organization`,
        {
            [fieldPath]: 'That no longer exists. Choose another.',
        },
    );

/** Loads the record that `input[fieldName]` refers to. A missing one is a 422 on that field. */
export const getReferencedRecord = (context, repository, input, fieldName) =>
    repository.getRecord(context, input[fieldName]).catch((error) => {
        throw error instanceof NotFoundError ? createInvalidReferenceError(fieldName) : error;
    });
