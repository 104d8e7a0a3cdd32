import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectListLoad } from '../store/cache.slice';
import { getPrefetchKey, loadRecord } from '../store/reads.thunks';
import { selectRecordsById } from '../store/records.selectors';
import { selectPendingWrites } from '../store/writeQueue.slice';
import { useLoadState, useRead } from './useRead';

/** Returns the stored record, with pending writes applied. Loads nothing. */
export const useStoredRecord = (resourceName, id) =>
    useSelector((state) => selectRecordsById(state, resourceName)[id]);

/** Counts how often `isStored` has turned false. */
const useEvictionCount = (isStored) => {
    const [state, setState] = useState({ isStored, evictionCount: 0 });
    if (state.isStored !== isStored) {
        setState({ isStored, evictionCount: state.evictionCount + (isStored ? 0 : 1) });
    }
    return state.evictionCount;
};

/**
 * Returns the stored record at once, and loads the server's. Without an `id` it loads nothing.
 * The result is { record, isLoading, error, isRefreshing, refreshData }.
 */
export const useRecord = (resourceName, id) => {
    const record = useStoredRecord(resourceName, id);
    const isUnsent = useSelector((state) =>
        selectPendingWrites(state).some(
            (write) => write.recordId === id && write.method === 'POST',
        ),
    );
    // A filtered list also evicts a record that has only left the filter, so an eviction reloads.
    const evictionCount = useEvictionCount(Boolean(record));
    const key = id && !isUnsent ? `${resourceName}/${id}/${evictionCount}` : null;
    const read = useRead(key, () => loadRecord(resourceName, id));

    const prefetch = useSelector((state) => selectListLoad(state, getPrefetchKey(resourceName)));
    const hasData = !id || Boolean(record);
    const loadedAt = read.loadedAt ?? prefetch?.loadedAt;
    return { ...useLoadState(read, { hasData, loadedAt }), record };
};

/** Returns a record that is only referred to, and loads it only when it is not stored. */
export const useReferencedRecord = (resourceName, id) => {
    const record = useStoredRecord(resourceName, id);
    useRead(id && !record ? `${resourceName}/${id}` : null, () => loadRecord(resourceName, id));
    return record;
};
