import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { resumeSync } from '../store/sync.thunks';
import { findDependentWrites } from '../store/writeDependencies';
import {
    selectFailedWrites,
    selectPendingWrites,
    selectUserWrites,
} from '../store/writeQueue.slice';
import {
    discardWrite,
    resolveConflict,
    retryFailedWrites,
    retryWrite,
} from '../store/writes.thunks';

const selectOldestStaleLoadTime = ({ connection }) =>
    Object.values(connection.staleLoadTimes).sort()[0];

export const useSyncStatus = () => ({
    connectionStatus: useSelector((state) => state.connection.status),
    isStorageFull: useSelector((state) => state.connection.isStorageFull),
    staleLoadTime: useSelector(selectOldestStaleLoadTime),
    pendingWrites: useSelector(selectPendingWrites),
    failedWrites: useSelector(selectFailedWrites),
});

/** After a timeout the device is not offline: a command stays available, so it can be retried. */
export const useIsOffline = () => useSelector((state) => state.connection.status === 'offline');

export const useSyncActions = () => {
    const dispatch = useDispatch();
    return useMemo(
        () =>
            bindActionCreators(
                { resumeSync, retryWrite, retryFailedWrites, discardWrite, resolveConflict },
                dispatch,
            ),
        [dispatch],
    );
};

/** Returns `(write) => count` of the writes that discarding `write` also removes. */
export const useDependentWriteCounter = () => {
    const store = useStore();
    return (write) => findDependentWrites(write, selectUserWrites(store.getState())).length;
};
