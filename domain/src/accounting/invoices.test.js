import fc from 'fast-check';

import { calculateInvoiceTotals, getSettlementStatus } from './invoices.js';

const buildLine = (qty, unitPrice) => ({ qty, unitPrice });

describe('calculateInvoiceTotals', () => {
    test.each([
        ['2 × 50.00 at 10%', [buildLine(2, 5000)], 10, 11000],
        ['1 × 1.10 at 15%', [buildLine(1, 110)], 15, 127],
        ['three lines of 10.10 at 7.5%', Array(3).fill(buildLine(1, 1010)), 7.5, 3257],
        ['18.73 × 1.39', [buildLine(18.73, 139)], 0, 2603],
        [
            '100.00 less a discount line of 15.00',
            [buildLine(1, 10000), buildLine(1, -1500)],
            0,
            8500,
        ],
        ['a negative half cent, away from zero', [buildLine(-0.5, 1)], 0, -1],
    ])('totals %s', (description, lines, taxRate, expectedTotal) => {
        expect(calculateInvoiceTotals({ lines, taxRate }).total).toBe(expectedTotal);
    });

    test('gives tax as the total minus the rounded subtotal', () => {
        const totals = calculateInvoiceTotals({ lines: [buildLine(1.5, 111)], taxRate: 15 });

        expect(totals).toEqual({ net: 167, tax: 24, total: 191 });
    });

    test('equals BigInt arithmetic for any qty, unitPrice and taxRate', () => {
        const property = fc.property(
            fc.nat(1e8),
            fc.nat(1e8),
            fc.nat(1e5),
            (scaledQty, unitPrice, scaledRate) => {
                const scale = 10n ** 9n;
                const product = BigInt(scaledQty) * BigInt(unitPrice) * BigInt(1e5 + scaledRate);

                const { total } = calculateInvoiceTotals({
                    lines: [buildLine(scaledQty / 1e4, unitPrice)],
                    taxRate: scaledRate / 1e3,
                });

                expect(total).toBe(Number((product + scale / 2n) / scale));
            },
        );
        fc.assert(property, { seed: 1, numRuns: 500 });
    });
});

test.each([
    [0, 'issued'],
    [6000, 'partial'],
    [11000, 'paid'],
])('an invoice of 11000 with paidAmount %i is %s', (paidAmount, expectedStatus) => {
    expect(getSettlementStatus({ total: 11000, paidAmount, creditedAmount: 0 })).toBe(
        expectedStatus,
    );
});
