// A table to export is { title, subtitle, columns, rows }.
//
//   column   { title, isNumeric?, isUnbroken? }. `isUnbroken` keeps its text on one line.
//   row      { cells, depth?, kind? }. `cells` are those of the domain's csv.js, `depth` indents the
//            first one, and `kind` is 'heading', 'subtotal' or 'total'.
import { AmountCell } from '@firmstead/domain/csv';
import { formatAmount } from '@firmstead/domain/money';
import { formatNumber } from '../utils/numberFormat';
import { html } from './html';
import { renderPage } from './pageLayout';

// A wider table continues on a new page, which repeats the first column.
const MAX_DATA_COLUMNS_PER_PAGE = 6;
const INDENT_POINTS = 14;

export const formatCell = (cell) => {
    if (cell instanceof AmountCell) {
        return formatAmount(cell.amount);
    }
    return typeof cell === 'number' ? formatNumber(cell) : cell;
};

const getColumnClass = ({ isNumeric, isUnbroken }) =>
    (isNumeric && 'numeric') || (isUnbroken && 'unbroken');

const paginateColumns = (columns) => {
    const [firstColumn, ...dataColumns] = columns.map((column, index) => ({ ...column, index }));
    const pageCount = Math.max(1, Math.ceil(dataColumns.length / MAX_DATA_COLUMNS_PER_PAGE));
    const columnsPerPage = Math.ceil(dataColumns.length / pageCount);
    return Array.from({ length: pageCount }, (_, pageIndex) => [
        firstColumn,
        ...dataColumns.slice(pageIndex * columnsPerPage, (pageIndex + 1) * columnsPerPage),
    ]);
};

const renderHeaderCell = (column) =>
    html`<th class="${getColumnClass(column)}">${column.title}</th>`;

const renderCell = ({ cells, depth = 0 }, column) => {
    const style = column.index === 0 && depth > 0 && `padding-left: ${depth * INDENT_POINTS}pt`;
    const text = formatCell(cells[column.index]);
    return html`<td class="${getColumnClass(column)}" style="${style}">${text}</td>`;
};

const renderBodyRow = (row, columns) =>
    html`<tr class="${row.kind}">
        ${columns.map((column) => renderCell(row, column))}
    </tr>`;

/** Returns a fragment. The header is a <thead>, which repeats on each printed page. */
export const renderTable = ({ columns, rows }) =>
    paginateColumns(columns).map(
        (pageColumns) =>
            html`<table>
                <thead>
                    <tr>
                        ${pageColumns.map(renderHeaderCell)}
                    </tr>
                </thead>
                <tbody>
                    ${rows.map((row) => renderBodyRow(row, pageColumns))}
                </tbody>
            </table>`,
    );

export const renderTableDocument = (table, organization) =>
    renderPage({ ...table, issuer: organization, body: renderTable(table) });

export const convertTableToCsvRows = ({ columns, rows }) => [
    columns.map(({ title }) => title),
    ...rows.map(({ cells }) => columns.map((_, index) => cells[index])),
];
