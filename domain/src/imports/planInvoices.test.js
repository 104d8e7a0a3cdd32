import { analyzeLines } from '../../../test/support/importAnalysis.js';

const analyzeInvoices = (lines) =>
    analyzeLines('invoices', ['Invoice #|Customer|Date|Due|Total|Paid', ...lines], {
        state: { takenNumbers: ['A-9'] },
    });

test('imports the total minus what was paid', () => {
    expect(analyzeInvoices(['A-1|Acme|2026-01-01||110|60']).invoices).toMatchObject([
        { total: 5000, dueDate: '2026-01-31' },
    ]);
});

test('omits a paid invoice', () => {
    expect(analyzeInvoices(['A-1|Acme|2026-01-01||110|110']).invoices).toEqual([]);
});

test('adds an unknown customer once', () => {
    const { customers } = analyzeInvoices(['A-1|Acme|2026-01-01||1|', 'A-2|ACME.|2026-01-01||1|']);

    expect(customers).toMatchObject([{ name: 'Acme' }]);
});

test.each([
    ['a stored number', ['A-9|Acme|2026-01-01||1|'], 'Invoice #'],
    ['a repeated number', ['A-1|Acme|2026-01-01||1|', 'A-1|Acme|2026-01-01||2|'], 'Invoice #'],
    ['a number beyond the counter', ['INV-99999999999999999|Acme|2026-01-01||1|'], 'Invoice #'],
    ['a due date before the issue date', ['A-1|Acme|2026-01-01|2025-12-31|1|'], 'Due'],
    ['a negative amount', ['A-1|Acme|2026-01-01||(50.00)|'], 'Total'],
    ['a missing amount', ['A-1|Acme|2026-01-01|||'], 'Total'],
])('reports %s', (_, lines, expectedColumn) => {
    expect(analyzeInvoices(lines).errors).toMatchObject([{ column: expectedColumn }]);
});
