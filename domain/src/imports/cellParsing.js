// Turns one cell into a field's value, and validates it with the schema that the forms use.
import { unescapeFormula } from '../csv.js';
import { RuleViolationError } from '../errors.js';
import { amountSchema, booleanSchema, dateSchema, emailSchema, nameSchema } from '../fields.js';
import { listDecimalSeparators, parseAmount } from '../numberParsing.js';
import { normalizePhoneField, phoneSchema } from '../phones.js';
import { parseDateText } from './dateParsing.js';

// What databases and people write for "no value". Free text can be "N/A", and a name anything.
const EMPTY_PATTERN = /^$/;
const DATABASE_NULL_PATTERN = /^(|NULL|\\N|#N\/A)$/;
const NO_VALUE_PATTERN = /^(|null|\\N|#?n\/a|none|[$€£]? *[-–—]+)$/i;

// Excel saves a long number as it displays it, such as 8.80171E+12, and so drops digits.
const SCIENTIFIC_PATTERN = /^-?\d[.,]\d+E[+-]\d+$/;
const DATE_SERIAL_PATTERN = /^\d{5}$/;
const TRUE_PATTERN = /^(yes|y|true|1|x)$/i;
const FALSE_PATTERN = /^(no|n|false|0)$/i;

const parseTextCell = (cell) => ({ value: unescapeFormula(String(cell)) });

const parseAmountCell = (cell, { decimalSeparator }) => {
    if (typeof cell === 'number') {
        return parseAmount(String(cell), '.');
    }
    const text = unescapeFormula(cell);
    const result = parseAmount(text, decimalSeparator);
    // A cell that only the other separator reads, such as "12,5", is not ambiguous.
    const separators = result.error ? listDecimalSeparators(text) : [];
    return separators.length === 1 ? parseAmount(text, separators[0]) : result;
};

const parseDateCell = (cell, formats) => {
    if (DATE_SERIAL_PATTERN.test(cell)) {
        return { error: 'This is a plain number. Format the column as Date, and save again.' };
    }
    const value = parseDateText(String(cell), formats);
    return value ? { value } : { error: 'Enter a date like 2026-01-31.' };
};

const parseBooleanCell = (cell) =>
    TRUE_PATTERN.test(cell) || FALSE_PATTERN.test(cell)
        ? { value: TRUE_PATTERN.test(cell) }
        : { error: 'Enter yes or no.' };

const parsePhoneCell = (cell, { country }) => {
    try {
        return { value: normalizePhoneField({ phone: parseTextCell(cell).value }, country).phone };
    } catch (error) {
        if (!(error instanceof RuleViolationError)) {
            throw error;
        }
        return { error: error.fieldErrors.phone };
    }
};

const defineType = (parseValue, schema, blankPattern = NO_VALUE_PATTERN) => ({
    parseValue,
    schema,
    blankPattern,
});

const FIELD_TYPES = {
    name: defineType(parseTextCell, nameSchema, EMPTY_PATTERN),
    text: defineType(parseTextCell, nameSchema, DATABASE_NULL_PATTERN),
    reference: defineType(parseTextCell, nameSchema),
    email: defineType(parseTextCell, emailSchema),
    phone: defineType(parsePhoneCell, phoneSchema),
    amount: defineType(parseAmountCell, amountSchema),
    date: defineType(parseDateCell, dateSchema),
    boolean: defineType(parseBooleanCell, booleanSchema),
};

/**
 * Returns { value } or { error }; a blank cell gives neither.
 * `formats` is { dateOrder, decimalSeparator, country, today }.
 */
export const parseCell = (cell, field, formats) => {
    const { parseValue, schema, blankPattern } = FIELD_TYPES[field.type];
    if (blankPattern.test(cell)) {
        return {};
    }
    if (SCIENTIFIC_PATTERN.test(cell)) {
        return { error: 'Digits may be missing. Format the column as Number, and save again.' };
    }
    const { value, error } = parseValue(cell, formats);
    if (error) {
        return { error };
    }
    const result = (field.schema ?? schema).safeParse(value);
    return result.success ? { value: result.data } : { error: result.error.issues[0].message };
};
