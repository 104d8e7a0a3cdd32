import fc from 'fast-check';

import { buildBudgetSeries, buildForecast, extrapolateAmounts } from './forecast.js';

const OPTIONS = { asOf: '2027-01-31', monthCount: 2 };

const buildSeries = (amountsByMonth) =>
    Object.entries(amountsByMonth).map(([month, amount]) => ({ month, amount }));

describe('extrapolateAmounts', () => {
    test('continues 100, 110, 120 with 130, 140', () => {
        expect(extrapolateAmounts([100, 110, 120], 2)).toEqual([130, 140]);
    });

    test('continues 300, 200, 100 with 0, -100', () => {
        expect(extrapolateAmounts([300, 200, 100], 2)).toEqual([0, -100]);
    });

    test.each([1, -1])('rounds %i / 2 away from zero', (amount) => {
        expect(extrapolateAmounts([0, 0, amount, 0], 1)).toEqual([amount]);
    });

    test('continues any straight line exactly', () => {
        const amount = fc.integer({ min: -1e12, max: 1e12 });
        const count = fc.integer({ min: 3, max: 12 });

        fc.assert(
            fc.property(amount, amount, count, (intercept, slope, length) => {
                const amounts = Array.from({ length }, (_, index) => intercept + slope * index);

                expect(extrapolateAmounts(amounts, 1)).toEqual([intercept + slope * length]);
            }),
            { seed: 1 },
        );
    });
});

describe('buildForecast', () => {
    test('starts with the current month, and ignores its postings', () => {
        const series = buildSeries({
            '2026-10': 100,
            '2026-11': 110,
            '2026-12': 120,
            '2027-01': 5,
        });

        expect(buildForecast(series, OPTIONS).forecast).toEqual(
            buildSeries({ '2027-01': 130, '2027-02': 140 }),
        );
    });

    test('counts months without postings as zero only after the first posting', () => {
        const series = buildSeries({ '2026-09': 100, '2026-11': 120 });

        expect(buildForecast(series, OPTIONS).actuals).toEqual(
            buildSeries({ '2026-09': 100, '2026-10': 0, '2026-11': 120, '2026-12': 0 }),
        );
    });

    test('ignores a posting 13 months ago', () => {
        const series = buildSeries({ '2025-12': 900, '2026-12': 120 });

        expect(buildForecast(series, OPTIONS).actuals).toEqual(buildSeries({ '2026-12': 120 }));
    });

    test('has no forecast when only 2 of 4 months have postings', () => {
        const series = buildSeries({ '2026-09': 100, '2026-11': 120 });

        expect(buildForecast(series, OPTIONS)).toMatchObject({
            hasEnoughHistory: false,
            postedMonthCount: 2,
            forecast: [],
        });
    });
});

describe('buildBudgetSeries', () => {
    const budget = { fiscalYear: 2026, monthly: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] };

    test('sums monthly[1] of each budget for August, with a July start', () => {
        expect(buildBudgetSeries([budget, budget], ['2026-08'], 7)).toEqual([
            { month: '2026-08', amount: 4 },
        ]);
    });

    test('omits a month whose fiscal year has no budget', () => {
        expect(buildBudgetSeries([budget], ['2027-06', '2027-07'], 7)).toEqual([
            { month: '2027-06', amount: 12 },
        ]);
    });
});
