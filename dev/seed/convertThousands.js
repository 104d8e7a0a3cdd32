import { MINOR_UNITS_PER_UNIT } from '@firmstead/domain/money';

/** Converts thousands of taka to minor units. */
export const convertThousands = (thousands) => thousands * 1000 * MINOR_UNITS_PER_UNIT;
