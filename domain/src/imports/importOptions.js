// The limits of an import, and the choices that a request can make about its file.
import * as z from 'zod';

import { buildEnumSchema, dateSchema } from '../fields.js';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;

/** A file that exceeds a limit; the API responds with 413. `userMessage` is text for the user. */
export class ImportLimitError extends Error {
    constructor(message, userMessage) {
        super(message);
        this.name = 'ImportLimitError';
        this.code = 'file_too_large';
        this.fieldErrors = { file: userMessage };
    }
}

export const createRowLimitError = () =>
    new ImportLimitError(
        `file exceeds ${MAX_IMPORT_ROW_COUNT} rows`,
        `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
    );

const parseJson = (text, context) => {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue('Choose the columns again.');
        return z.NEVER;
    }
};

// From a field's name to its column: a zero-based index, a heading, or null for none.
const mappingSchema = z.record(z.string(), z.union([z.int().min(0), z.string(), z.null()]));

/** Multipart fields, so each arrives as text. From `sheet` on, each answers one question. */
export const IMPORT_OPTION_FIELDS = {
    dryRun: z.stringbool('Use true or false.').default(false),
    mapping: z.string().transform(parseJson).pipe(mappingSchema).default({}),
    openingDate: dateSchema.optional(),
    sheet: z.string().optional(),
    firstRow: buildEnumSchema(['header', 'data']).optional(),
    dateOrder: buildEnumSchema(['dmy', 'mdy', 'ymd']).optional(),
    decimalSeparator: buildEnumSchema(['.', ',']).optional(),
    invalidPhones: buildEnumSchema(['omit']).optional(),
    repeatedRows: buildEnumSchema(['merge', 'add']).optional(),
    existingRecords: buildEnumSchema(['skip', 'add']).optional(),
    balanceSign: buildEnumSchema(['normal', 'debit']).optional(),
    repeatedFile: buildEnumSchema(['import']).optional(),
};

/** Whether the answer to `question` decides which columns the file has. */
export const isLayoutQuestion = ({ option }) => option === 'sheet' || option === 'firstRow';
