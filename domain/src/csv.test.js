import { buildCsv, createAmountCell } from './csv.js';

const formatRow = (cells) => buildCsv([cells]).slice(1, -2);

test('encodes accented text as UTF-8 after a byte order mark', () => {
    expect(Buffer.from(buildCsv([['é']])).toString('hex')).toBe('efbbbfc3a90d0a');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'prefixes the text %j with an apostrophe',
    (text) => {
        expect(formatRow([text])).toBe(`"'${text}"`);
    },
);

test('leaves text unchanged when it does not start a formula', () => {
    expect(formatRow(['<b>=1+1'])).toBe('<b>=1+1');
});

test('writes a negative amount as a number with 2 decimals', () => {
    expect(formatRow([createAmountCell(-123450)])).toBe('-1234.50');
});

test('writes a null amount as an empty cell', () => {
    expect(formatRow(['Rent', createAmountCell(null), 3])).toBe('Rent,,3');
});

test('quotes text that contains a comma or a quote', () => {
    expect(formatRow(['Bank, "current"'])).toBe('"Bank, ""current"""');
});
