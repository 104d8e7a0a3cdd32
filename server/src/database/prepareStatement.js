import { hash } from 'node:crypto';

import { memoizeByText } from './memoizeByText.js';

// A bulk insert has a different text for each row count, and a large plan.
const MAX_PREPARED_VALUE_COUNT = 100;

const getStatementName = memoizeByText((text) => hash('sha256', text, 'base64'));

/**
 * Names `statement`, so that each connection parses and plans it once. Use it only where one plan
 * suits every value: inserts and key lookups, never lists, searches or date ranges.
 * List its columns: with `*`, it fails once another process's migration adds a column.
 */
export const prepareStatement = ({ text, values }) => ({
    name: values.length <= MAX_PREPARED_VALUE_COUNT ? getStatementName(text) : undefined,
    text,
    values,
});
