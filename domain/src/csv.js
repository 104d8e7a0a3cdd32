// CSV for spreadsheets. A cell is text, a number, an AmountCell, or null for an empty one.
import Papa from 'papaparse';

import { formatPlainAmount } from './money.js';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

// Papa's default pattern matches a negative amount, and misses text that contains a line break.
// Text that already looks escaped is escaped again, so that unescapeFormula restores it.
const FORMULA_PATTERN = /^(?!-\d+\.\d{2}$)'*[=+\-@\t\r]/;
const ESCAPE_PATTERN = /^'(?='*[=+\-@\t\r])/;

/** Minor units in a table, which a CSV holds as a plain number with 2 decimals. */
export class AmountCell {
    constructor(amount) {
        this.amount = amount;
    }

    // A deep comparison of two tables calls valueOf, and without it the much slower toString.
    valueOf() {
        return this.amount;
    }

    toString() {
        return formatPlainAmount(this.amount);
    }
}

/** A null or undefined `amount` gives an empty cell. */
export const createAmountCell = (amount) =>
    amount === null || amount === undefined ? null : new AmountCell(amount);

/** `rows` are one or more arrays of cells. Text that would run as a formula gets a leading '. */
export const buildCsvLines = (rows) =>
    `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;

/** A whole file, or the start of one. `rows` has the header first. */
export const buildCsv = (rows) => BYTE_ORDER_MARK + buildCsvLines(rows);

export const unescapeFormula = (text) => text.replace(ESCAPE_PATTERN, '');
