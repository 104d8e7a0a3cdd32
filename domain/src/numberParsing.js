// Reads numbers as people type them and spreadsheets save them. Forms and imports share it.
// Each parser returns { value } or { error }, where `error` is text for the user.
import Big from 'big.js';
import currencyCodes from 'currency-codes';

import { MINOR_UNITS_PER_UNIT } from './money.js';

// The digit zero in the Myanmar, Bengali, Devanagari, Persian and Arabic-Indic blocks, descending.
const ZERO_CODE_POINTS = [0x1040, 0x09e6, 0x0966, 0x06f0, 0x0660];
const NON_LATIN_DIGIT_PATTERN =
    /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u1040-\u1049]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const CURRENCY_SIGN = '[A-Z]{0,2}[$¢£¥৳฿\u20a0-\u20c0]';
const CURRENCY_ABBREVIATION = '(?:Rs|Rp|Tk|kr|Fr|zł|Kč|RM)\\.?';
const CURRENCY = [CURRENCY_SIGN, ...currencyCodes.codes(), CURRENCY_ABBREVIATION].join('|');
const LEADING_CURRENCY_PATTERN = new RegExp(`^([(+-]?) ?(?:${CURRENCY}) ?`, 'i');
const TRAILING_CURRENCY_PATTERN = new RegExp(` ?(?:${CURRENCY})([)-]?)$`, 'i');
const NEGATIVE_PATTERN = /^\((.*)\)$|^-(.*)$|^(.*)-$/;
// Groups of three (1,234,567), or the Indian system's twos before the last three (12,34,567).
const INTEGER_PATTERN = /^\d*$|^[1-9]\d{0,2}([,. '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const convertToLatinDigit = (digit) => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - ZERO_CODE_POINTS.find((zero) => zero <= codePoint));
};

export const convertToLatinDigits = (text) =>
    text
        .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
        .replace(NON_LATIN_DIGIT_PATTERN, convertToLatinDigit);

const normalizeNumberText = (text, decimalSeparator) =>
    convertToLatinDigits(text)
        .replace(/[\u061c\u200e\u200f]/g, '')
        .replace(/\u066b/g, decimalSeparator)
        .replace(/[’\u066c]/g, "'")
        .replace(/[−–]/g, '-')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(LEADING_CURRENCY_PATTERN, '$1')
        .replace(TRAILING_CURRENCY_PATTERN, '$1');

const parseBig = (text, decimalSeparator) => {
    const normalizedText = normalizeNumberText(text, decimalSeparator);
    const isNegative = NEGATIVE_PATTERN.test(normalizedText);
    const unsignedText = isNegative
        ? normalizedText.replace(NEGATIVE_PATTERN, '$1$2$3')
        : normalizedText.replace(/^\+/, '');
    const [integerText, fractionText = '', ...extraParts] = unsignedText
        .trim()
        .split(decimalSeparator);
    const isValid =
        /\d/.test(unsignedText) &&
        extraParts.length === 0 &&
        INTEGER_PATTERN.test(integerText) &&
        /^\d*$/.test(fractionText);
    if (!isValid) {
        return null;
    }
    const magnitude = new Big(`0${integerText.replace(/\D/g, '')}.${fractionText}0`);
    return isNegative ? magnitude.neg() : magnitude;
};

// Adding 0 turns the -0 of "-0" into 0.
const convertToNumber = (big) => big.toNumber() + 0;

/** Returns each decimal separator with which `text` is a number: both for "1.234", one for "1.5". */
export const listDecimalSeparators = (text) =>
    ['.', ','].filter((decimalSeparator) => parseBig(text, decimalSeparator) !== null);

/** `decimalSeparator` is '.' or ','. */
export const parseDecimal = (text, decimalSeparator) => {
    const number = parseBig(text, decimalSeparator);
    if (number === null) {
        return { error: `Enter a number like 12${decimalSeparator}5.` };
    }
    return { value: convertToNumber(number) };
};

/** Parses to minor units. A third decimal is an error, never rounded. */
export const parseAmount = (text, decimalSeparator) => {
    const number = parseBig(text, decimalSeparator);
    if (number === null) {
        return { error: `Enter an amount like 1234${decimalSeparator}50.` };
    }
    const amount = number.times(MINOR_UNITS_PER_UNIT);
    if (!amount.eq(amount.round())) {
        return { error: 'Use at most 2 decimals.' };
    }
    return { value: convertToNumber(amount) };
};
