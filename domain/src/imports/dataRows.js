// Separates a table's records from its totals, repeated headers and footnotes.
import { listDecimalSeparators } from '../numberParsing.js';
import { listFilledCells } from './headings.js';
import { createRowLimitError, MAX_IMPORT_ROW_COUNT } from './importOptions.js';
import { quoteCell } from './importReport.js';

// The whole label must match, because "Total Fitness Ltd" is a name.
const TOTAL_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum)( ?[:(].*)?$/i;
const FOOTNOTE_PATTERN =
    /^[*#©]|: |\d:\d\d|^(generated|exported|printed|created|page)\b.*\d|^\(?\d+ (rows|records)\b|^end of /i;

const isNumberCell = (cell) => listDecimalSeparators(String(cell)).length > 0;

const isLabelledTotal = (row, isLastRow) => {
    const [label, ...otherCells] = listFilledCells(row);
    return (
        TOTAL_LABEL_PATTERN.test(label) &&
        otherCells.every(isNumberCell) &&
        (isLastRow || otherCells.length > 0)
    );
};

/** Footnotes are one-cell rows at the end of a wider table. The first of them reads like a note. */
const findFootnoteStart = (rows) => {
    const lastWideIndex = rows.findLastIndex((row) => listFilledCells(row).length > 1);
    const startIndex = rows.findIndex(
        (row, index) => index > lastWideIndex && FOOTNOTE_PATTERN.test(listFilledCells(row)[0]),
    );
    return lastWideIndex < 0 || startIndex < 0 ? rows.length : startIndex;
};

/** Returns the rows that hold records, and adds a warning for each other row. */
export const selectDataRows = ({ header, rows, mapping }, fields, report) => {
    const footnoteStart = findFootnoteStart(rows);
    const amountIndexes = fields
        .filter(({ type }) => type === 'amount')
        .map(({ name }) => mapping[name]);
    const hasOnlyAmounts = ({ cells }) =>
        cells.every((cell, index) => cell === '' || amountIndexes.includes(index));

    const findSkipReason = (row, index) => {
        const isLastRow = index >= footnoteStart - 1;
        if (isLabelledTotal(row, isLastRow) || (isLastRow && index > 1 && hasOnlyAmounts(row))) {
            return 'looks like a total';
        }
        if (header?.cells.every((cell, columnIndex) => cell === row.cells[columnIndex])) {
            return 'repeats the headings';
        }
        return index >= footnoteStart ? 'is below the table' : null;
    };

    const dataRows = [];
    rows.forEach((row, index) => {
        const skipReason = findSkipReason(row, index);
        if (skipReason) {
            const message = `${quoteCell(listFilledCells(row)[0])} ${skipReason}, so this row is left out.`;
            report.addWarning(row.rowNumber, null, message);
        } else if (header && row.cells.slice(header.cells.length).some((cell) => cell !== '')) {
            const message =
                'This row has more cells than there are headings. Put quotes around any value that contains the separator.';
            report.addError(row.rowNumber, null, message);
        } else {
            dataRows.push(row);
        }
    });
    if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
        throw createRowLimitError();
    }
    return dataRows;
};
