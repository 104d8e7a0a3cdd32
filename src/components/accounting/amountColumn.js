/** The layout of a table column that shows any amount up to MAX_AMOUNT in full. */
export const AMOUNT_COLUMN = { width: 150, isNumeric: true };
