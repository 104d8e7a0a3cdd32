// Turns a resource's list query into SQL, with keyset pagination on (sort field, id).
import sql, { join, raw } from 'sql-template-tag';
import * as z from 'zod';

import { RuleViolationError } from '@firmstead/domain/errors';
import { buildTextSchema, dateSchema, idSchema, timestampSchema } from '@firmstead/domain/fields';
import { MAX_TEXT_LENGTH } from '@firmstead/domain/limits';
import { getActiveFilters, getSortOrder } from '@firmstead/domain/listQuery';
import { foldText } from '@firmstead/domain/text';
import { buildColumn } from './sqlFragments.js';

const OPERATOR_BUILDERS = {
    equals: (column, operand) => sql`${column} = ${operand}`,
    isOneOf: (column, operand) => sql`${column} = ANY(${operand})`,
    isAtLeast: (column, operand) => sql`${column} >= ${operand}`,
    isAtMost: (column, operand) => sql`${column} <= ${operand}`,
    isPresent: (column, operand) => (operand ? sql`${column} IS NOT NULL` : sql`${column} IS NULL`),
};

const CURSOR_SCHEMAS = {
    text: z.tuple([buildTextSchema(MAX_TEXT_LENGTH).nullable(), idSchema]),
    number: z.tuple([z.int(), idSchema]),
    date: z.tuple([dateSchema, idSchema]),
    nullableDate: z.tuple([dateSchema.nullable(), idSchema]),
    timestamp: z.tuple([timestampSchema, idSchema]),
};

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export const decodeCursor = (cursor, schema) => {
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
        throw new RuleViolationError('invalid_cursor', 'cursor is not a nextCursor of this list', {
            cursor: 'Reload the list.',
        });
    }
};

/** Returns a LIKE pattern that matches folded text containing `search` literally. */
export const buildSearchPattern = (search) => `%${foldText(search).replace(/[\\%_]/g, '\\$&')}%`;

const buildSortKey = (expression, type) => {
    switch (type) {
        case 'text':
            return sql`fold_text(${expression}) COLLATE "C"`;
        case 'nullableDate':
            return sql`coalesce(${expression}::date, 'infinity')`;
        default:
            return expression;
    }
};

const buildFilterConditions = (resource, query) =>
    getActiveFilters(resource, query).map((filter) =>
        OPERATOR_BUILDERS[filter.operator](buildColumn(filter.field), filter.operand),
    );

/** Returns the `count` of the `source` rows that match `query`, and the `amount` of their `amountField`. */
export const queryTotals = (context, { resource, source, query, amountField }) =>
    context.database.queryRow(sql`
        SELECT count(*) AS count,
            ${amountField ? sql`coalesce(sum(${buildColumn(amountField)}), 0)` : sql`0`} AS amount
        FROM (${source}) AS record
        WHERE ${join([sql`TRUE`, ...buildFilterConditions(resource, query)], ' AND ')}`);

/** Selects the page of `query` from the rows of the `source` SELECT, and one more row. */
export const buildPageStatement = ({ resource, source, query }) => {
    const { field, type, isDescending } = getSortOrder(resource, query);
    const sortKey = buildSortKey(buildColumn(field), type);
    const direction = raw(isDescending ? 'DESC' : 'ASC');

    const conditions = buildFilterConditions(resource, query);
    if (query.cursor) {
        const [value, id] = decodeCursor(query.cursor, CURSOR_SCHEMAS[type]);
        const comparison = raw(isDescending ? '<' : '>');
        conditions.push(sql`(${sortKey}, id) ${comparison} (${buildSortKey(value, type)}, ${id})`);
    }

    return sql`
        SELECT * FROM (${source}) AS record
        WHERE ${join([sql`TRUE`, ...conditions], ' AND ')}
        ORDER BY ${sortKey} ${direction}, id ${direction}
        LIMIT ${query.limit + 1}`;
};

/** Returns the `{ items, nextCursor }` of buildPageStatement. */
export const queryPage = async (context, { resource, source, query }) => {
    const rows = await context.database.queryRows(buildPageStatement({ resource, source, query }));
    const { field } = getSortOrder(resource, query);
    const items = rows.slice(0, query.limit);
    const lastItem = items.at(-1);
    const hasNextPage = rows.length > query.limit;
    return { items, nextCursor: hasNextPage ? encodeCursor([lastItem[field], lastItem.id]) : null };
};
