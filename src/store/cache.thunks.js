// The one path by which records from a response enter or leave the cache.
import isEqual from 'fast-deep-equal';

import { sortRecords } from '@firmstead/domain/listQuery';
import { getResource } from '@firmstead/domain/resources';
import { EVICTION_MARGIN, MAX_RECORDS_PER_RESOURCE } from '../config/storeLimits';
import { selectStoredRecords, updateRecords } from './cache.slice';
import { selectCacheScope, setOrganization } from './session.slice';

/** Returns the ids to evict so that `newRecords` fit: the last ones in the default sort order. */
const findOverflowIds = (resourceName, storedRecords, newRecords) => {
    const addedCount = newRecords.filter(({ id }) => !(id in storedRecords)).length;
    const recordCount = Object.keys(storedRecords).length + addedCount;
    if (recordCount <= MAX_RECORDS_PER_RESOURCE + EVICTION_MARGIN) {
        return [];
    }
    const newIds = new Set(newRecords.map(({ id }) => id));
    const otherRecords = Object.values(storedRecords).filter(({ id }) => !newIds.has(id));
    return sortRecords(getResource(resourceName), otherRecords, {})
        .slice(MAX_RECORDS_PER_RESOURCE - newIds.size)
        .map(({ id }) => id);
};

/**
 * `scope` is the cache scope for which the request was sent; another scope's data is not stored.
 * `sequence` is a read's number from responseOrder; a write takes a new one.
 * With `isFiltered`, a removed record may only have left the filter, so a slower read can restore it.
 */
export const receiveRecords =
    (result) =>
    (dispatch, getState, { responseOrder }) => {
        const { scope, resourceName, records = [], removedIds = [], confirmedWrite } = result;
        if (!scope || scope !== selectCacheScope(getState())) {
            dispatch(updateRecords({ confirmedWrite }));
            return;
        }
        if (resourceName === 'organizations') {
            records.forEach((organization) => dispatch(setOrganization(organization)));
        }

        const sequence = result.sequence ?? responseOrder.takeSequence();
        const claimRecord = (id) => responseOrder.claimKey(`${resourceName}/${id}`, sequence);
        const isRemovable = (id) =>
            result.isFiltered
                ? !responseOrder.hasLaterData(`${resourceName}/${id}`, sequence)
                : claimRecord(id);
        const storedRecords = selectStoredRecords(getState(), resourceName);
        dispatch(
            updateRecords({
                scope,
                resourceName,
                confirmedWrite,
                records: records.filter(
                    (record) =>
                        claimRecord(record.id) && !isEqual(record, storedRecords[record.id]),
                ),
                removedIds: [
                    ...removedIds.filter(isRemovable),
                    ...findOverflowIds(resourceName, storedRecords, records),
                ],
            }),
        );
    };
