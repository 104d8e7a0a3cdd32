import {
    deriveObligationStatus,
    getDueDay,
    getNextDueDate,
    isObligationDueSoon,
} from './obligations.js';

const OBLIGATION = { status: 'open', dueDate: '2027-03-15' };

test.each([
    ['2027-03-07', false],
    ['2027-03-08', true],
    ['2027-03-15', true],
])('on %s, isObligationDueSoon for 15 March is %s', (today, expected) => {
    expect(isObligationDueSoon(OBLIGATION, today)).toBe(expected);
});

test('a filed obligation is not due soon', () => {
    expect(isObligationDueSoon({ ...OBLIGATION, status: 'filed' }, '2027-03-14')).toBe(false);
});

test.each([
    ['2027-03-15', 'open'],
    ['2027-03-16', 'overdue'],
])('on %s, an obligation due on 15 March is %s', (today, expected) => {
    expect(deriveObligationStatus(OBLIGATION, today)).toBe(expected);
});

test.each([
    ['monthly', '2026-12-15', '2027-01-15'],
    ['monthly', '2027-01-30', '2027-02-28'],
    ['quarterly', '2026-09-30', '2026-12-31'],
    ['yearly', '2028-02-29', '2029-02-28'],
])('a %s obligation due on %s is next due on %s', (recurrence, dueDate, expected) => {
    expect(getNextDueDate({ recurrence, dueDate, dueDay: getDueDay(dueDate) })).toBe(expected);
});
