// An import's counts and messages as text for the user.
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

/** Gives "1 customer" or "1,359 journal entries". */
export const formatRecordCount = (count, [singular, plural]) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatMessageLocation = ({ row, column }) =>
    joinDetails([row && `Row ${row}`, column]) || 'This file';
