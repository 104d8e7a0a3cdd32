// Converts a query's result to rows with camelCase keys and JSON-ready values.
import { camelCase } from 'change-case';
import pg from 'pg';

import { RuleViolationError } from '@firmstead/domain/errors';
import { memoizeByText } from './memoizeByText.js';

const BIGINT_ARRAY_TYPE_ID = 1016;

const parseSafeNumber = (text) => {
    const value = Number(text);
    if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
        throw new RuleViolationError(
            'total_too_large',
            `total ${text} exceeds ${Number.MAX_SAFE_INTEGER}`,
            {
                total: 'The amounts add up to more than Firmstead can hold.',
            },
        );
    }
    return value;
};

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const parseTextArray = pg.types.getTypeParser(BIGINT_ARRAY_TYPE_ID);

export const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, parseSafeNumber);
types.setTypeParser(builtins.NUMERIC, parseSafeNumber);
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(BIGINT_ARRAY_TYPE_ID, (text) => parseTextArray(text).map(parseSafeNumber));

const getRowKey = memoizeByText(camelCase);

// Several times faster than Object.fromEntries, which allocates a pair for every value.
const buildRowObject = (keys, row) => {
    const object = {};
    keys.forEach((key, index) => {
        object[key] = row[index];
    });
    return object;
};

/** `result` is from a query with `rowMode: 'array'`. */
export const buildRows = (result) => {
    const keys = result.fields.map((field) => getRowKey(field.name));
    return result.rows.map((row) => buildRowObject(keys, row));
};
