import { analyzeLines, changeStarterAccount } from '../../../test/support/importAnalysis.js';

const HEADER = 'Entry|Date|Account|Debit|Credit';

const buildRentLines = (reference, date = '2026-01-31') => [
    `${reference}|${date}|Rent|5|`,
    `${reference}|${date}|Cash||5`,
];

const analyzeJournal = (lines, options) => analyzeLines('journal', [HEADER, ...lines], options);

test.each([
    ['entries with equal content', [...buildRentLines(1), ...buildRentLines(2)]],
    ['entries without numbers', [...buildRentLines(''), ...buildRentLines('')]],
    [
        'entries of different years with one number',
        [...buildRentLines(1), ...buildRentLines(1, '2027-01-01')],
    ],
])('does not merge %s', (_, lines) => {
    expect(analyzeJournal(lines).entries).toHaveLength(2);
});

test('continues an entry on a row without a number or a date', () => {
    expect(analyzeJournal(['1|2026-01-31|Rent|5|', '||Cash||5']).entries[0].lines).toHaveLength(2);
});

test('reads one signed amount column', () => {
    const { entries } = analyzeLines('journal', [
        'Date|Account|Amount',
        '2026-01-31|Rent|5',
        '2026-01-31|Cash|(5)',
    ]);

    expect(entries[0].lines).toMatchObject([{ debit: 500 }, { credit: 500 }]);
});

test.each(['6200', 'RENT', '6200 · Rent', 'Overheads:Rent'])('finds the account "%s"', (text) => {
    const { previewRows } = analyzeJournal([`1|2026-01-31|${text}|5|`, '||Cash||5']);

    expect(previewRows[0].account).toBe('6200 · Rent');
});

test('reports both totals of an unbalanced entry', () => {
    const { errors } = analyzeJournal(['1|2026-01-31|Rent|100|', '1|2026-01-31|Cash||90']);

    expect(errors).toMatchObject([
        { row: 2, message: expect.stringContaining('debits of 100.00 and credits of 90.00') },
    ]);
});

test('reports an unknown account', () => {
    expect(analyzeJournal(['1|2026-01-31|Rent|5|', '||Csah||5']).errors).toMatchObject([
        { row: 3, column: 'Account' },
    ]);
});

test('reports an archived account', () => {
    const state = { accounts: changeStarterAccount('Rent', { archived: true }) };

    expect(analyzeJournal(buildRentLines(1), { state }).errors).toMatchObject([
        { row: 2, column: 'Account' },
    ]);
});

test('reports a date on or before lockDate', () => {
    const state = { organization: { lockDate: '2026-01-31' } };

    expect(analyzeJournal(buildRentLines(1), { state }).errors).toMatchObject([
        { row: 2, column: 'Date' },
    ]);
});
