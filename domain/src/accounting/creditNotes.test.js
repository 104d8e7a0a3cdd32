import fc from 'fast-check';

import { calculateCreditNoteTax } from './creditNotes.js';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const calculateSuccessiveTaxes = (invoice, amounts) => {
    const creditNotes = [];
    for (const amount of amounts) {
        const input = { kind: 'credit', amount };
        creditNotes.push({ ...input, tax: calculateCreditNoteTax(invoice, input, creditNotes) });
    }
    return creditNotes.map(({ tax }) => tax);
};

test('a credit of 22 on a total of 110 with tax 10 has tax 2', () => {
    expect(calculateSuccessiveTaxes({ total: 11000, tax: 1000 }, [2200])).toEqual([200]);
});

test('credits whose shares each round up do not exceed the invoice tax', () => {
    expect(calculateSuccessiveTaxes({ total: 24, tax: 2 }, [6, 6, 6, 6])).toEqual([1, 0, 1, 0]);
});

test('an earlier write-off does not change the tax of a credit', () => {
    const writeOff = { kind: 'write_off', amount: 5500, tax: 0 };
    const credit = { kind: 'credit', amount: 2200 };

    expect(calculateCreditNoteTax({ total: 11000, tax: 1000 }, credit, [writeOff])).toBe(200);
});

test('credits that sum to the total return exactly the invoice tax', () => {
    const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1 });
    const property = fc.property(amountsArbitrary, fc.nat(50), (amounts, taxPercent) => {
        const total = sumValues(amounts);
        const tax = Math.floor((total * taxPercent) / 100);

        expect(sumValues(calculateSuccessiveTaxes({ total, tax }, amounts))).toBe(tax);
    });

    fc.assert(property, { seed: 1 });
});
