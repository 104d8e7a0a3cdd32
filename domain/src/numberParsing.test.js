import fc from 'fast-check';

import { listDecimalSeparators, parseAmount, parseDecimal } from './numberParsing.js';

test.each([
    ['110', '.', 11000],
    ['1,234.56', '.', 123456],
    ['1.234,56', ',', 123456],
    ['1 234,5', ',', 123450],
    ['1’234.50', '.', 123450],
    ['1,23,456.00', '.', 12345600],
    ['(50.00)', '.', -5000],
    ['−50', '.', -5000],
    ['50-', '.', -5000],
    ['-$1,200', '.', -120000],
    ['$ (50.00)', '.', -5000],
    ['12,50 €', ',', 1250],
    ['BDT 500', '.', 50000],
    ['৳১,২৩৪.৫০', '.', 123450],
    ['￥１，２３４．５０', '.', 123450],
    ['-0', '.', 0],
    ['.5', '.', 50],
    ['12.', '.', 1200],
    ['1.500', '.', 150],
])('parseAmount reads "%s" with separator "%s" as %i', (text, decimalSeparator, expectedAmount) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ value: expectedAmount });
});

test.each(['', 'abc', '12,5', '1.2.3', '1e3', '5k', '--5', '0,500'])(
    'parseAmount rejects "%s"',
    (text) => {
        expect(parseAmount(text, '.')).toEqual({ error: 'Enter an amount like 1234.50.' });
    },
);

test('parseAmount rejects a third decimal instead of rounding', () => {
    expect(parseAmount('1.005', '.')).toEqual({ error: 'Use at most 2 decimals.' });
});

test.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['bn-BD', '.'],
    ['ar-EG', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
])('parseAmount reads back any amount formatted for %s', (locale, decimalSeparator) => {
    const numberFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    const property = fc.property(fc.integer(), (amount) => {
        expect(parseAmount(numberFormat.format(amount / 100), decimalSeparator)).toEqual({
            value: amount,
        });
    });
    fc.assert(property, { seed: 1 });
});

test('parseDecimal keeps every decimal', () => {
    expect(parseDecimal('1.234,5678', ',')).toEqual({ value: 1234.5678 });
});

test.each([
    ['1.234', ['.', ',']],
    ['1.5', ['.']],
    ['1.234,5', [',']],
    ['abc', []],
])('listDecimalSeparators of "%s" is %j', (text, expectedSeparators) => {
    expect(listDecimalSeparators(text)).toEqual(expectedSeparators);
});
