// A column is { title, field, formatValue, permission? }. Only a role with `permission` gets it.
// `formatValue(value, organization)` returns a cell of csv.js, and never receives null.
import { createAmountCell } from '../csv.js';
import { convertToPlainText } from '../rich-text/parseRichText.js';
import { convertToSentenceCase } from '../text.js';
import { getLocalDate, getLocalTime } from '../timeZones.js';

export const defineColumnType = (formatValue) => (title, field, permission) => ({
    title,
    field,
    formatValue,
    permission,
});

export const buildColumn = defineColumnType((value) => value);

export const buildAmountColumn = defineColumnType(createAmountCell);

export const buildBooleanColumn = defineColumnType((value) => (value ? 'Yes' : 'No'));

export const buildEnumColumn = defineColumnType(convertToSentenceCase);

export const buildListColumn = defineColumnType((values) => values.join('; '));

export const buildRichTextColumn = defineColumnType(convertToPlainText);

export const buildTimeColumn = defineColumnType(
    (instant, { timeZone }) =>
        `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`,
);

/** The record's id and the ids in `fields`, which link the tables of an archive. */
export const buildIdColumns = (...fields) => [
    buildColumn('ID', 'id'),
    ...fields.map((field) =>
        buildColumn(convertToSentenceCase(field).replace(/ id$/, ' ID'), field),
    ),
];

export const STATUS_COLUMN = buildEnumColumn('Status', 'status');
export const CUSTOMER_COLUMN = buildColumn('Customer', 'customerName');
export const EMPLOYEE_COLUMN = buildColumn('Employee', 'employeeName');
