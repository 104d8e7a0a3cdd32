import {
    formatFiscalYear,
    getFiscalMonthIndex,
    getFiscalYear,
    getFiscalYearRange,
} from './fiscalYears.js';

describe('with a July start', () => {
    test('15 August is monthly[1]', () => {
        expect(getFiscalMonthIndex('2026-08-15', 7)).toBe(1);
    });

    test('30 June belongs to the year that started the previous July', () => {
        expect(getFiscalYear('2027-06-30', 7)).toBe(2026);
    });

    test('the year runs from 1 July through 30 June', () => {
        expect(getFiscalYearRange(2026, 7)).toEqual({ from: '2026-07-01', to: '2027-06-30' });
    });

    test('the label names both calendar years', () => {
        expect(formatFiscalYear(2026, 7)).toBe('FY 2026–27');
    });
});
