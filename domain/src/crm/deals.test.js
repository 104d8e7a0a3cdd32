import { buildDealInvoice, isDealOverdue } from './deals.js';

test("the invoice of a deal has one line of 1 × the deal's value, at 0% tax", () => {
    const deal = { id: 'deal', customerId: 'customer', title: 'Roof', value: 250_000 };

    expect(buildDealInvoice(deal)).toEqual({
        customerId: 'customer',
        dealId: 'deal',
        lines: [{ desc: 'Roof', qty: 1, unitPrice: 250_000 }],
        taxRate: 0,
    });
});

test.each([
    ['proposal', '2027-01-07', true],
    ['proposal', '2027-01-08', false],
    ['proposal', null, false],
    ['won', '2027-01-07', false],
])(
    'on 2027-01-08, isDealOverdue for %s and expectedClose %s is %s',
    (stage, expectedClose, expected) => {
        expect(isDealOverdue({ stage, expectedClose }, '2027-01-08')).toBe(expected);
    },
);
