import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';

import { filterRecords } from '@firmstead/domain/listQuery';
import { sumField } from '@firmstead/domain/objects';
import { getResource } from '@firmstead/domain/resources';
import { selectStoredRecords } from '../store/cache.slice';
import { selectRecordsById } from '../store/records.selectors';

const sumMatches = (recordsById, { resourceName, query, excludedIds = [], amountField }) => {
    const records = Object.values(recordsById).filter(({ id }) => !excludedIds.includes(id));
    const matches = filterRecords(getResource(resourceName), records, query);
    return { count: matches.length, amount: amountField ? sumField(matches, amountField) : 0 };
};

const selectPendingTotal = (state, total) => {
    const confirmedRecordsById = selectStoredRecords(state, total.resourceName);
    const recordsById = selectRecordsById(state, total.resourceName);
    if (recordsById === confirmedRecordsById) {
        return total;
    }
    const before = sumMatches(confirmedRecordsById, total);
    const after = sumMatches(recordsById, total);
    return {
        ...total,
        count: total.count + after.count - before.count,
        amount: total.amount + after.amount - before.amount,
    };
};

/**
 * Applies pending writes to the server's `totals` of lists.
 * Each is { resourceName, query, excludedIds?, amountField?, count, amount }.
 */
export const usePendingTotals = (totals) =>
    useSelector((state) => totals.map((total) => selectPendingTotal(state, total)), isEqual);
