// A list filter is declared once. The server turns it into SQL, and the app applies it to stored
// records, so a list holds the same records online and offline.
import * as z from 'zod';

import { dateSchema, idSchema } from './fields.js';

const booleanParameterSchema = z.stringbool('Use true or false.');

export const filterByValue = (field, schema) => ({ field, operator: 'equals', schema });

export const filterById = (field) => filterByValue(field, idSchema);

export const filterByBoolean = (field) => filterByValue(field, booleanParameterSchema);

/** The query parameter is a comma-separated list of `values`. */
export const filterByEnum = (field, values) => ({
    field,
    operator: 'isOneOf',
    schema: z
        .string()
        .transform((text) => text.split(','))
        .pipe(z.array(z.enum(values))),
});

export const filterByMinimum = (field, schema = dateSchema) => ({
    field,
    operator: 'isAtLeast',
    schema,
});

export const filterByMaximum = (field, schema = dateSchema) => ({
    field,
    operator: 'isAtMost',
    schema,
});

/** `true` keeps the records whose `field` is not null. */
export const filterByPresence = (field) => ({
    field,
    operator: 'isPresent',
    schema: booleanParameterSchema,
});
