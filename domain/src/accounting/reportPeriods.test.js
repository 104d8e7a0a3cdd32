import { getPresetPeriods, listComparisonPeriods, resolvePeriod } from './reportPeriods.js';

test.each([
    ['thisMonth', '2027-01-01', '2027-01-08'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['thisQuarter', '2026-11-01', '2027-01-08'],
    ['lastQuarter', '2026-08-01', '2026-10-31'],
    ['thisYear', '2026-02-01', '2027-01-08'],
    ['lastYear', '2025-02-01', '2026-01-31'],
])('on 8 January 2027 with a February start, %s is %s through %s', (preset, from, to) => {
    expect(getPresetPeriods('2027-01-08', 2)[preset]).toEqual({ from, to });
});

test('a period defaults to the fiscal year to date', () => {
    expect(resolvePeriod({}, '2027-01-08', 7)).toEqual({ from: '2026-07-01', to: '2027-01-08' });
});

test('a monthly comparison clips its first and last month to the period', () => {
    expect(listComparisonPeriods({ from: '2027-01-31', to: '2027-03-10' }, 'months')).toEqual([
        { from: '2027-01-31', to: '2027-01-31' },
        { from: '2027-02-01', to: '2027-02-28' },
        { from: '2027-03-01', to: '2027-03-10' },
    ]);
});

test('a monthly comparison rejects 25 months', () => {
    expect(() => listComparisonPeriods({ from: '2025-01-01', to: '2027-01-01' }, 'months')).toThrow(
        'month count 25 exceeds 24',
    );
});

test('the previous year of February includes a leap day', () => {
    const period = { from: '2025-02-01', to: '2025-02-28' };

    expect(listComparisonPeriods(period, 'previous-year')).toEqual([
        { from: '2024-02-01', to: '2024-02-29' },
    ]);
});
