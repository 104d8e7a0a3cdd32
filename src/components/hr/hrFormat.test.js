import { formatDateRange, formatHourTotal } from './hrFormat';

test.each([
    ['2027-01-11', '2027-01-11', '11 Jan'],
    ['2027-01-11', '2027-01-13', '11–13 Jan'],
    ['2027-01-27', '2027-02-02', '27 Jan – 2 Feb'],
    ['2026-12-08', '2026-12-10', '8–10 Dec 2026'],
    ['2026-12-28', '2027-01-05', '28 Dec 2026 – 5 Jan 2027'],
])('in 2027, formats %s to %s as "%s"', (start, end, expectedText) => {
    expect(formatDateRange({ start, end }, '2027-01-08')).toBe(expectedText);
});

test('formats 2165 minutes as 36:05 hours', () => {
    expect(formatHourTotal(2165)).toBe('36:05');
});
