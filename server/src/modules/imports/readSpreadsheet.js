// Reads a CSV or xlsx file as sheets of { name, rows }. A row is { rowNumber, cells }, and is not empty.
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type/core';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

import { RuleViolationError } from '@firmstead/domain/errors';
import { findBestHeader, MAX_HEADER_SEARCH_ROW_COUNT } from '@firmstead/domain/imports/headings';
import {
    createRowLimitError,
    ImportLimitError,
    MAX_IMPORT_ROW_COUNT,
} from '@firmstead/domain/imports/importOptions';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_INFLATED_BYTES = 150 * 1024 * 1024;
// The exact limit applies later, once titles and totals are left out.
const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 1_000;
// A row that only draws a line, such as "-----", counts as empty.
const EMPTY_OR_RULE_PATTERN = /^([-=_*`]{3,})?$/;
const EXCEL_SIGNIFICANT_DIGITS = 15;

const createFileError = (message, userMessage) =>
    new RuleViolationError('unreadable_file', message, { file: userMessage });

// A formula's result carries binary rounding error: 100.1 - 100 is 0.0999999999999943.
const removeRoundingError = (number) =>
    Number(Number(number.toFixed(8)).toPrecision(EXCEL_SIGNIFICANT_DIGITS));

const convertCell = (cell) => {
    if (cell instanceof Date) {
        return cell.toISOString().slice(0, 10);
    }
    return typeof cell === 'number' ? removeRoundingError(cell) : String(cell ?? '').trim();
};

const convertRow = (cells, index) => ({ rowNumber: index + 1, cells: cells.map(convertCell) });

const isRowFilled = ({ cells }) => cells.some((cell) => !EMPTY_OR_RULE_PATTERN.test(cell));

const convertRows = (cellRows) => cellRows.map(convertRow).filter(isRowFilled);

/** The parser inflates each entry into a buffer of its declared size, so these sizes bound its memory. */
const assertInflatedSizeAllowed = (content) => {
    let inflatedBytes = 0;
    const addEntrySize = ({ originalSize }) => {
        inflatedBytes += originalSize;
        return false;
    };
    unzipSync(content, { filter: addEntrySize });
    if (inflatedBytes > MAX_INFLATED_BYTES) {
        throw new ImportLimitError(
            `inflated size ${inflatedBytes} exceeds ${MAX_INFLATED_BYTES} bytes`,
            'This workbook is too large once unpacked. Save the sheet you need as CSV.',
        );
    }
};

const readXlsx = async (content) => {
    assertInflatedSizeAllowed(content);
    const sheets = await readWorkbook(new Blob([content]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data) }));
};

/** Title rows and decimal commas mislead Papa's guess, so known headings take precedence over it. */
const chooseDelimiter = (text, fields) => {
    const parseStart = (config) =>
        Papa.parse(text, { preview: MAX_HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true, ...config });
    const countHeadings = (delimiter) =>
        findBestHeader(fields, convertRows(parseStart({ delimiter }).data)).matchCount;
    const guessedDelimiter = parseStart({ delimitersToGuess: DELIMITERS }).meta.delimiter;
    const candidates = [guessedDelimiter, ...DELIMITERS];
    const headingCounts = candidates.map(countHeadings);
    return candidates[headingCounts.indexOf(Math.max(...headingCounts))];
};

const readCsv = (content, fields) => {
    const decodedText = iconv.decode(content, chardet.detect(content));
    const text = decodedText.replace(/\r\n?/g, '\n');
    const rows = [];
    let rowIndex = 0;
    const addRow = ({ data, errors: [error] }) => {
        const row = convertRow(data, rowIndex);
        rowIndex += 1;
        if (error) {
            throw createFileError(
                `row ${row.rowNumber}: ${error.message}`,
                `Row ${row.rowNumber} has a quotation mark (") that isn’t closed where its cell ends.`,
            );
        }
        if (isRowFilled(row) && rows.push(row) > MAX_SHEET_ROW_COUNT) {
            throw createRowLimitError();
        }
    };
    Papa.parse(text, { delimiter: chooseDelimiter(text, fields), step: addRow });
    return [{ name: null, rows }];
};

const readSheets = async (content, fields) => {
    const { ext } = (await fileTypeFromBuffer(new Uint8Array(content))) ?? {};
    if (ext === 'xlsx' || ext === 'xlsm' || ext === 'zip') {
        return readXlsx(content);
    }
    // Short signatures also match text, such as "BM" in "BMW", so only these are ruled out.
    if (['cfb', 'ods', 'docx', 'pdf', 'png', 'jpg'].includes(ext)) {
        throw new Error(`unsupported file type ${ext}`);
    }
    return readCsv(content, fields);
};

const throwReadError = (error) => {
    throw error.fieldErrors
        ? error
        : createFileError(
              `file cannot be parsed: ${error.message}`,
              'This file can’t be read. Save it as .xlsx without a password, or as CSV UTF-8.',
          );
};

/** `fields` are those of the import's definition. */
export const readSpreadsheet = async (content, fields) => {
    const sheets = await readSheets(content, fields).catch(throwReadError);
    const filledSheets = sheets.filter(({ rows }) => rows.length > 0);
    if (filledSheets.length === 0) {
        throw createFileError('file has no rows', 'This file is empty.');
    }
    return filledSheets;
};
