import { findPostingError } from './journal.js';

const buildLines = (...amounts) => amounts.map(([debit, credit]) => ({ debit, credit }));

test('Dr 0.10 + 0.20 against Cr 0.30 can be posted', () => {
    expect(findPostingError(buildLines([10, 0], [20, 0], [0, 30]))).toBeNull();
});

test('Dr 100 against Cr 90 cannot be posted', () => {
    expect(findPostingError(buildLines([10000, 0], [0, 9000]))).toBe('Debits must equal credits');
});

test('lines without amounts cannot be posted', () => {
    expect(findPostingError(buildLines([0, 0], [0, 0]))).toBe(
        'Enter at least one debit and one credit',
    );
});
