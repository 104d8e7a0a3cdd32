// An import's counts and messages as text for the user.
import { formatNumber } from '../../utils/numberFormat';

/** Gives "1 customer" or "1,359 journal entries". */
export const formatRecordCount = (count, [singular, plural]) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatMessageLocation = ({ row, column }) =>
    [row && `Row ${row}`, column].filter(Boolean).join(' · ') || 'This file';
