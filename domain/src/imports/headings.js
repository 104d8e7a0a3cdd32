// Recognizes a header row. A row is { rowNumber, cells }; a cell is trimmed text or a number.
import { foldText } from '../text.js';

export const MAX_HEADER_SEARCH_ROW_COUNT = 30;

/** "Invoice No.", "invoice_number" and "INVOICE # (required)" all give "invoicenumber". */
export const normalizeHeading = (cell) =>
    foldText(String(cell))
        .replace(/\([^()]*\)/g, '')
        .replace(/_/g, ' ')
        .replace(/#|\b(no|nr|num)\b/g, 'number')
        .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export const listFilledCells = ({ cells }) => cells.filter((cell) => cell !== '');

/** Returns an object from field name to column index. A column serves the first field it matches. */
export const matchHeadings = (fields, cells) => {
    const headings = cells.map(normalizeHeading);
    const mapping = {};
    for (const field of fields) {
        const columnIndex = field.headings
            .map((heading) => headings.indexOf(normalizeHeading(heading)))
            .find((index) => index >= 0 && !Object.values(mapping).includes(index));
        if (columnIndex !== undefined) {
            mapping[field.name] = columnIndex;
        }
    }
    return mapping;
};

/** Returns { rowIndex, matchCount } of the row with the most known headings. Wider rows win ties. */
export const findBestHeader = (fields, rows) => {
    const [bestHeader] = rows
        .slice(0, MAX_HEADER_SEARCH_ROW_COUNT)
        .map((row, rowIndex) => ({
            rowIndex,
            matchCount: Object.keys(matchHeadings(fields, row.cells)).length,
            isWide: listFilledCells(row).length > 1,
        }))
        .sort(
            (first, second) => second.matchCount - first.matchCount || second.isWide - first.isWide,
        );
    return bestHeader ?? { rowIndex: 0, matchCount: 0 };
};
