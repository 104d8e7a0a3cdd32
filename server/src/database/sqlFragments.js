// SQL built from field names. The names come from schemas and code, never from a request.
import { snakeCase } from 'change-case';
import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';

import { memoizeByText } from './memoizeByText.js';

export const buildColumn = memoizeByText((fieldName) =>
    raw(pg.escapeIdentifier(snakeCase(fieldName))),
);

/** Returns `(columns) VALUES (...), (...)`. An undefined field takes its column's default. */
export const buildInsertValues = (rows) => {
    const fieldNames = [...new Set(rows.flatMap(Object.keys))];
    const buildTuple = (row) =>
        sql`(${join(fieldNames.map((name) => (row[name] === undefined ? raw('DEFAULT') : row[name])))})`;
    return sql`(${join(fieldNames.map(buildColumn))}) VALUES ${join(rows.map(buildTuple))}`;
};

export const buildAssignments = (values) =>
    join(Object.entries(values).map(([name, value]) => sql`${buildColumn(name)} = ${value}`));
