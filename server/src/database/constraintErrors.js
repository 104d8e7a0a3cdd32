// Turns the constraint violations that a request can cause into 422 errors.
import { camelCase } from 'change-case';

import { RuleViolationError } from '@firmstead/domain/errors';
import { createInvalidReferenceError } from './references.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

// Constraints are named <table>_[org_id_]<column>_fkey or _key; a primary key is <table>_pkey.
const getConstraintField = (error) => {
    const match = error.constraint.slice(error.table.length).match(/^(?:_org_id)?_(.+)_f?key$/);
    return match ? camelCase(match[1]) : 'id';
};

export const throwSaveError = (error) => {
    if (error.code === FOREIGN_KEY_VIOLATION) {
        throw createInvalidReferenceError(getConstraintField(error));
    }
    if (error.code === UNIQUE_VIOLATION) {
        const field = getConstraintField(error);
        throw new RuleViolationError(
            'duplicate_value',
            `${field} must be unique in ${error.table}`,
            {
                [field]: 'That’s already in use.',
            },
        );
    }
    throw error;
};

export const throwDeleteError = (error) => {
    if (error.code === FOREIGN_KEY_VIOLATION) {
        throw new RuleViolationError(
            'record_in_use',
            `the record is referenced from ${error.table}`,
            {
                id: 'Other records depend on this one, so it can’t be deleted.',
            },
        );
    }
    throw error;
};
