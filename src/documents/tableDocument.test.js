import { createAmountCell } from '@firmstead/domain/csv';
import { convertTableToCsvRows, renderTableDocument } from './tableDocument';

const ORGANIZATION = { name: 'Meghna Builders' };
const COLUMNS = [{ title: 'Customer' }, { title: 'Balance', isNumeric: true }];

const renderCells = (cells, columns = COLUMNS) =>
    renderTableDocument({ title: 'Balances', columns, rows: [{ cells }] }, ORGANIZATION);

test('escapes markup in a cell', () => {
    expect(renderCells(['<b>=1+1'])).toContain('>&lt;b&gt;=1+1</td>');
});

test('formats an amount cell with grouping and 2 decimals', () => {
    expect(renderCells(['Padma', createAmountCell(-123450)])).toContain('>-1,234.50</td>');
});

test('repeats the first column on each page of a 13-month table', () => {
    const months = Array.from({ length: 13 }, (_, index) => ({ title: `Month ${index}` }));

    expect(renderCells(['Rent'], [{ title: 'Account' }, ...months]).match(/>Rent</g)).toHaveLength(
        3,
    );
});

test('pads a short CSV row to the column count', () => {
    const [, headingRow] = convertTableToCsvRows({
        columns: COLUMNS,
        rows: [{ cells: ['Overdue'] }],
    });

    expect(headingRow).toHaveLength(2);
});
