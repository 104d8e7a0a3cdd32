// Finds the table in a file: its sheet, its header, its columns, and the column of each field.
import { RuleViolationError } from '../errors.js';
import {
    findBestHeader,
    listFilledCells,
    matchHeadings,
    MAX_HEADER_SEARCH_ROW_COUNT,
    normalizeHeading,
} from './headings.js';
import { findUnmappedFields } from './importDefinitions.js';
import { ImportLimitError, MAX_IMPORT_COLUMN_COUNT } from './importOptions.js';
import { quoteCell, truncateCell } from './importReport.js';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 200;
const NUMBER_OR_DATE_PATTERN = /^[(+-]?\d[\d\s.,/:()-]*$/;

/** Until the question is answered, the result is the first sheet that has known headings. */
const chooseSheet = (sheets, fields, report) => {
    if (sheets.length === 1) {
        return sheets[0];
    }
    const matchingSheets = sheets.filter(({ rows }) => findBestHeader(fields, rows).matchCount > 1);
    if (matchingSheets.length === 1) {
        report.addWarning(
            null,
            null,
            `Only the sheet ${quoteCell(matchingSheets[0].name)} is read.`,
        );
        return matchingSheets[0];
    }
    const labels = Object.fromEntries(sheets.map(({ name }) => [name, name]));
    const answer = report.askQuestion('sheet', 'Which sheet do you want to import?', labels);
    return sheets.find(({ name }) => name === answer) ?? matchingSheets[0] ?? sheets[0];
};

/** Title rows have one cell each, above rows that have several. */
const countTitleRows = (rows) =>
    Math.max(
        0,
        rows
            .slice(0, MAX_HEADER_SEARCH_ROW_COUNT)
            .findIndex((row) => listFilledCells(row).length > 1),
    );

const hasNumberOrDate = ({ cells }) => cells.some((cell) => NUMBER_OR_DATE_PATTERN.test(cell));

const askIsHeader = (row, report) => {
    const cellsText = listFilledCells(row).slice(0, SAMPLE_COUNT).map(quoteCell).join(', ');
    const answer = report.askQuestion(
        'firstRow',
        `Row ${row.rowNumber} starts with ${cellsText}. What is it?`,
        { header: 'Column headings', data: 'A record to import' },
    );
    return answer === 'header';
};

/** Returns the `startIndex` of the table in `rows`, and whether that row is a header. */
const findTableStart = (rows, fields, report) => {
    const { rowIndex, matchCount } = findBestHeader(fields, rows);
    const startIndex = countTitleRows(rows);
    // One known word can also be data, such as the job title "Manager".
    if (
        matchCount > 1 ||
        (matchCount === 1 && rowIndex <= startIndex && !hasNumberOrDate(rows[rowIndex]))
    ) {
        return { startIndex: rowIndex, hasHeader: true };
    }
    return {
        startIndex,
        hasHeader: !hasNumberOrDate(rows[startIndex]) && askIsHeader(rows[startIndex], report),
    };
};

/** Gives "A" for 0 and "AA" for 26, as a spreadsheet does. */
const formatColumnLetters = (index) =>
    (index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26));

const describeColumns = (header, rows) => {
    const columnCount = rows.reduce(
        (count, { cells }) => Math.max(count, cells.length),
        header?.cells.length ?? 0,
    );
    if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
        throw new ImportLimitError(
            `column count ${columnCount} exceeds ${MAX_IMPORT_COLUMN_COUNT}`,
            `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Remove those you don’t need.`,
        );
    }
    const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
    return Array.from({ length: columnCount }, (_, index) => {
        const texts = sampledRows.map(({ cells }) => truncateCell(cells[index] ?? ''));
        return {
            title: truncateCell(header?.cells[index] || `Column ${formatColumnLetters(index)}`),
            samples: [...new Set(texts)].filter(Boolean).slice(0, SAMPLE_COUNT),
        };
    });
};

/** Applies the request's mapping over the matched headings. */
const resolveMapping = ({ fields, headerCells, columnCount, requestedMapping }) => {
    const headings = headerCells.map(normalizeHeading);
    const chosenEntries = Object.entries(requestedMapping)
        .filter(([, column]) => column !== null)
        .map(([name, column]) => {
            const index = Number.isInteger(column)
                ? column
                : headings.indexOf(normalizeHeading(column));
            if (index < 0 || index >= columnCount || !fields.some((field) => field.name === name)) {
                throw new RuleViolationError(
                    'invalid_mapping',
                    `mapping of field "${name}" to column "${column}" matches no field or no column`,
                    { mapping: 'Choose the columns again.' },
                );
            }
            return [name, index];
        });
    const chosenIndexes = chosenEntries.map(([, index]) => index);
    const remainingFields = fields.filter(({ name }) => !(name in requestedMapping));
    const remainingCells = headerCells.map((cell, index) =>
        chosenIndexes.includes(index) ? '' : cell,
    );
    return {
        ...matchHeadings(remainingFields, remainingCells),
        ...Object.fromEntries(chosenEntries),
    };
};

const warnOfRepeatedHeadings = (header, mapping, report) => {
    const headings = header.cells.map(normalizeHeading);
    for (const [name, index] of Object.entries(mapping)) {
        if (headings.filter((heading) => heading && heading === headings[index]).length > 1) {
            const message = `Several columns have this heading. Column ${formatColumnLetters(index)} is used.`;
            report.addWarning(header.rowNumber, name, message);
        }
    }
};

/** A heading that the request names also identifies the header row. */
const addRequestedHeadings = (fields, requestedMapping) =>
    fields.map((field) => {
        const column = requestedMapping[field.name];
        return typeof column === 'string' ? { ...field, headings: [column] } : field;
    });

/** Returns { header, rows, columns, mapping }. `sheets` are { name, rows }, without empty rows. */
export const findTableLayout = ({ sheets, definition, requestedMapping, report }) => {
    const fields = addRequestedHeadings(definition.fields, requestedMapping);
    const sheet = chooseSheet(sheets, fields, report);
    const { startIndex, hasHeader } = findTableStart(sheet.rows, fields, report);
    for (const row of sheet.rows.slice(0, startIndex)) {
        const message = `${quoteCell(listFilledCells(row)[0])} is above the table, so it’s left out.`;
        report.addWarning(row.rowNumber, null, message);
    }

    const header = hasHeader ? sheet.rows[startIndex] : null;
    const rows = sheet.rows.slice(hasHeader ? startIndex + 1 : startIndex);
    const columns = describeColumns(header, rows);
    const mapping = resolveMapping({
        fields,
        headerCells: header?.cells ?? [],
        columnCount: columns.length,
        requestedMapping,
    });
    if (header) {
        warnOfRepeatedHeadings(header, mapping, report);
    }
    for (const { name, label } of findUnmappedFields(definition, mapping)) {
        report.addError(null, name, `Choose the column for “${label}”.`);
    }
    return { header, rows, columns, mapping };
};
