const MIN_LARGE_AMOUNT = 10_000_000_000;

/** The layout of a table column that shows any amount up to MAX_AMOUNT in full. */
export const AMOUNT_COLUMN = { width: 150, isNumeric: true };

/** From 100,000,000.00 up. A grid with many amount columns widens them only for such an amount. */
export const isLargeAmount = (amount) => Math.abs(amount) >= MIN_LARGE_AMOUNT;
