// Numbers as the device's locale writes them.
import { formatAmount, MINOR_UNITS_PER_UNIT } from '@firmstead/domain/money';

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 4 });

export const DECIMAL_SEPARATOR = numberFormat.format(1.5).includes(',') ? ',' : '.';

export const formatNumber = (value) => numberFormat.format(value);

/** For tiles and cards: a whole amount has no decimals. */
export const formatShortAmount = (amount) =>
    amount % MINOR_UNITS_PER_UNIT === 0
        ? formatNumber(amount / MINOR_UNITS_PER_UNIT)
        : formatAmount(amount);

/** For debit and credit columns: zero is an empty cell. */
export const formatNonZeroAmount = (amount) => (amount ? formatAmount(amount) : '');
