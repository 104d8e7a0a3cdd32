// Builds the description of a REST resource that the server, the app and the fake API share.
import * as z from 'zod';

import { buildTextSchema, idSchema } from './fields.js';
import { DEFAULT_PAGE_SIZE, MAX_NAME_LENGTH, MAX_PAGE_SIZE } from './limits.js';
import { omitFields } from './objects.js';

const mapValues = (object, mapValue) =>
    Object.fromEntries(
        Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]),
    );

const buildCreateSchema = ({ fields, defaults, readOnlyFields }) => {
    const ignoredFields = ['orgId', 'createdAt', ...readOnlyFields];
    return z
        .strictObject({
            id: idSchema.optional(),
            ...mapValues(fields, (schema, name) =>
                name in defaults ? schema.default(defaults[name]) : schema,
            ),
            ...Object.fromEntries(ignoredFields.map((name) => [name, z.unknown().optional()])),
        })
        .transform((input) => omitFields(input, ignoredFields));
};

const buildUpdateSchema = ({ fields, immutableFields, updateOnlyFields }) =>
    z
        .strictObject({
            ...omitFields(fields, immutableFields),
            ...updateOnlyFields,
            previousValues: z.record(z.string(), z.unknown()),
        })
        .partial();

const buildQuerySchema = ({ filters, sortFields }) =>
    z.strictObject({
        limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
        cursor: z.string().optional(),
        search: buildTextSchema(MAX_NAME_LENGTH).optional(),
        sort: z.enum(Object.keys(sortFields).flatMap((name) => [name, `-${name}`])).optional(),
        ...mapValues(filters, (filter) => filter.schema.optional()),
    });

/**
 * @param definition.name The URL segment and the permission prefix.
 * @param definition.label What the user calls one record.
 * @param definition.fields A schema for each field that a client may set, without `.default()`.
 * @param definition.defaults A new record's values for omitted and server-owned fields.
 * @param definition.immutableFields The `fields` that a PATCH rejects.
 * @param definition.updateOnlyFields A schema for each field that only a PATCH may set.
 * @param definition.readOnlyFields Server-owned fields, which a create ignores.
 * @param definition.filters Query parameters, built with filters.js.
 * @param definition.searchFields The record fields that `search` matches.
 * @param definition.sortFields Each sortable field's type: 'text', 'nullableDate', or a non-null
 *     'number', 'date' or 'timestamp'. A null text sorts first, and a null date last.
 * @param definition.prefetchCount How many records the app loads in the background for offline use.
 * @param definition.getTitle Names one record for the user.
 * @param definition.getDescription Tells apart records with the same title, in a picker.
 * @param definition.deriveFields Computes server-owned fields for a record with a pending write,
 *     from `(record, { findRecord, membership, changes, now, today })`. `changes` is the write's body.
 */
export const defineResource = (definition) => {
    const resource = {
        defaults: {},
        immutableFields: [],
        updateOnlyFields: {},
        readOnlyFields: [],
        filters: {},
        searchFields: [],
        defaultSort: '-createdAt',
        prefetchCount: MAX_PAGE_SIZE,
        getTitle: (record) => record.name ?? record.title,
        deriveFields: () => ({}),
        ...definition,
        sortFields: { createdAt: 'timestamp', ...definition.sortFields },
    };
    return {
        ...resource,
        createSchema: buildCreateSchema(resource),
        updateSchema: buildUpdateSchema(resource),
        querySchema: buildQuerySchema(resource),
    };
};
