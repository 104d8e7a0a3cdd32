// Schemas for the field types that resources share. Their messages are shown to the user.
import * as z from 'zod';

import {
    MAX_AMOUNT,
    MAX_DATE,
    MAX_NAME_LENGTH,
    MAX_RICH_TEXT_LENGTH,
    MAX_TEXT_LENGTH,
    MIN_DATE,
} from './limits.js';
import { convertToPlainText } from './rich-text/parseRichText.js';
import { sanitizeRichText } from './rich-text/sanitizeRichText.js';

// PostgreSQL text cannot hold NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

const isDateInRange = (value) => value >= MIN_DATE && value.slice(0, 10) <= MAX_DATE;

export const buildTextSchema = (maxLength) =>
    z
        .string('Fill this in.')
        .trim()
        .max(maxLength, `Use at most ${maxLength} characters.`)
        .refine(
            (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
            'This has a character that can’t be saved.',
        );

/** Makes a text schema optional, and stores blank text as null. */
export const allowBlank = (schema) =>
    z
        .string('Enter text.')
        .transform((text) => text.trim() || null)
        .pipe(schema.nullable())
        .nullish();

export const buildDecimalSchema = (decimalPlaces) =>
    z
        .number('Enter a number.')
        .refine(
            (value) => Number(value.toFixed(decimalPlaces)) === value,
            `Use at most ${decimalPlaces} decimals.`,
        );

export const buildEnumSchema = (values) => z.enum(values, 'Choose one.');

export const idSchema = z.guid('Choose one.').toLowerCase();

export const booleanSchema = z.boolean('Choose yes or no.');

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH).min(1, 'Fill this in.');

export const textSchema = buildTextSchema(MAX_TEXT_LENGTH).min(1, 'Fill this in.');

/** HTML. Parsing sanitizes it, so a form queues exactly what the server will store. */
export const richTextSchema = buildTextSchema(MAX_RICH_TEXT_LENGTH)
    .transform(sanitizeRichText)
    .refine((html) => convertToPlainText(html) !== '', 'Write a note.');

export const emailSchema = z
    .string('Enter an e-mail address.')
    .trim()
    .toLowerCase()
    .max(254, 'That e-mail address is too long.')
    .pipe(z.email('Enter an e-mail address like you@company.com.'));

export const amountSchema = z
    .int({
        error: ({ input }) =>
            input === null || input === undefined
                ? 'Enter an amount.'
                : 'Enter an amount with at most 2 decimals.',
    })
    .min(-MAX_AMOUNT, 'That amount is too large.')
    .max(MAX_AMOUNT, 'That amount is too large.');

export const nonNegativeAmountSchema = amountSchema.min(0, 'This can’t be negative.');

export const positiveAmountSchema = amountSchema.min(1, 'Enter an amount above zero.');

export const dateSchema = z.iso
    .date('Choose a date.')
    .refine(isDateInRange, 'Choose a date between 1900 and 2199.');

export const timestampSchema = z.iso
    .datetime({ offset: true, error: 'Choose a date and time.' })
    .transform((value) => new Date(value).toISOString())
    .refine(isDateInRange, 'Choose a date between 1900 and 2199.');

export const yearSchema = z
    .int('Enter a year.')
    .min(1900, 'Enter a year from 1900.')
    .max(2199, 'Enter a year up to 2199.');
