import { MAX_AMOUNT } from '../limits.js';
import { calculateVariance, spreadYearlyAmount, sumMonthlyAmounts } from './budgets.js';

test.each([0, 1, 100000, -100000, MAX_AMOUNT])('the spread of %d sums to it', (yearlyAmount) => {
    expect(sumMonthlyAmounts(spreadYearlyAmount(yearlyAmount))).toBe(yearlyAmount);
});

test('the spread gives the remainder to the first months', () => {
    expect(spreadYearlyAmount(1202)).toEqual([101, 101, ...Array(10).fill(100)]);
});

test.each([
    ['income', 120, 20, 'favourable'],
    ['income', 80, -20, 'unfavourable'],
    ['expense', 120, 20, 'unfavourable'],
    ['expense', 80, -20, 'favourable'],
    ['expense', 100, 0, null],
    ['asset', 120, 20, null],
])('%s of %d against a budget of 100 has variance %d, %s', (type, actual, variance, outcome) => {
    expect(calculateVariance({ type, actual, budget: 100 })).toEqual({ variance, outcome });
});
