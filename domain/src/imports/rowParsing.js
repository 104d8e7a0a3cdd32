// Turns a table's rows into { rowNumber, ...values }, where a blank cell's field is undefined.
import { addFields } from '../objects.js';
import { formatCount } from '../text.js';
import { parseCell } from './cellParsing.js';
import { findCountryCode } from './countries.js';
import { chooseDateOrder, chooseDecimalSeparator } from './fileFormats.js';
import { quoteCell } from './importReport.js';

const COUNTRY_CELL_FIELD = { type: 'reference' };

const listDistinctTexts = (rows, fields, type) => {
    const cells = fields
        .filter((field) => field.type === type)
        .flatMap(({ columnIndex }) => rows.map((row) => row.cells[columnIndex]));
    return [...new Set(cells)].filter((cell) => typeof cell === 'string');
};

const parseRow = ({ rowNumber, cells }, fields, formats) => {
    const values = { rowNumber };
    const errors = [];
    for (const field of fields) {
        const cell = cells[field.columnIndex] ?? '';
        const { value, error } = parseCell(cell, field, formats);
        values[field.name] = value;
        if (error) {
            errors.push({ rowNumber, field, message: `${quoteCell(cell)}: ${error}` });
        }
    }
    return { values, errors };
};

const findMissingValueErrors = ({ values, errors }, requiredGroups) => {
    const isFilled = (field) =>
        values[field.name] !== undefined || errors.some((error) => error.field === field);
    return requiredGroups
        .filter((group) => !group.some((field) => field.isBlankAllowed || isFilled(field)))
        .map(([field]) => ({ rowNumber: values.rowNumber, field, message: 'Fill this in.' }));
};

const reportCellErrors = (errors, report) => {
    const phoneErrorCount = errors.filter(({ field }) => field.type === 'phone').length;
    const arePhonesOmitted =
        phoneErrorCount > 0 &&
        report.askQuestion(
            'invalidPhones',
            `${formatCount(phoneErrorCount, 'phone number')} can’t be read. Correct the file, or go on without.`,
            { omit: 'Leave those phone numbers empty' },
        );
    for (const { rowNumber, field, message } of errors) {
        if (arePhonesOmitted && field.type === 'phone') {
            report.addWarning(rowNumber, field.name, `Left empty. ${message}`);
        } else {
            report.addError(rowNumber, field.name, message);
        }
    }
};

export const parseRows = ({ rows, mapping, definition, state, report }) => {
    const fields = definition.fields
        .filter(({ name }) => name in mapping)
        .map((field) => ({ ...field, columnIndex: mapping[field.name] }));
    const requiredGroups = definition.requiredFields.map((names) =>
        fields.filter(({ name }) => names.includes(name)),
    );
    const formats = {
        today: state.today,
        dateOrder: chooseDateOrder(listDistinctTexts(rows, fields, 'date'), state.today, report),
        decimalSeparator: chooseDecimalSeparator(listDistinctTexts(rows, fields, 'amount'), report),
    };
    const findRowCountry = ({ cells }) => {
        const { value } = parseCell(cells[mapping.country] ?? '', COUNTRY_CELL_FIELD);
        return value ? findCountryCode(value) : state.organization.country;
    };

    const results = rows.map((row) =>
        parseRow(row, fields, addFields(formats, { country: findRowCountry(row) })),
    );
    reportCellErrors(
        results.flatMap((result) => [
            ...result.errors,
            ...findMissingValueErrors(result, requiredGroups),
        ]),
        report,
    );
    return results.map(({ values }) => values);
};
