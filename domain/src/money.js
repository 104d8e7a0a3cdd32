// Amounts are integer minor units: 110.00 is 11000.
import Big from 'big.js';

export const MINOR_UNITS_PER_UNIT = 100;

const amountFormat = new Intl.NumberFormat(undefined, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
});

/** Rounds a Big to an integer, half away from zero. Adding 0 turns -0 into 0. */
export const roundToMinorUnits = (value) => value.round(0, Big.roundHalfUp).toNumber() + 0;

/** Formats minor units for the runtime's locale: 123456 is "1,234.56" in English. */
export const formatAmount = (amount) => amountFormat.format(amount / MINOR_UNITS_PER_UNIT + 0);

/** Formats minor units for files that programs read: 123456 is "1234.56" in every locale. */
export const formatPlainAmount = (amount) => new Big(amount).div(MINOR_UNITS_PER_UNIT).toFixed(2);
