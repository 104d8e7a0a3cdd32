// The life cycle that lists, records and reports share.
import { NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '../context/DeviceContext';
import { convertToRequestError } from '../services/RequestError';
import { addStaleLoadTime, removeStaleLoadTime } from '../store/connection.slice';
import { resumeSync } from '../store/sync.thunks';

/**
 * Dispatches `createThunk()` while the screen is focused: at first, and again when `key` changes or
 * the data is invalidated. A null `key` loads nothing. The result's `loadedAt` is the time of the
 * latest successful read of `key`, also after a later one has failed.
 */
export const useRead = (key, createThunk, { delayMs = 0 } = {}) => {
    const device = useDevice();
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const dataVersion = useSelector((state) =>
        isFocused && key !== null ? state.connection.dataVersion : null,
    );
    const [outcome, setOutcome] = useState({});
    const [isRefreshing, setIsRefreshing] = useState(false);

    const runRead = useEffectEvent(async () => {
        const startedAt = device.clock.getNow().toISOString();
        try {
            return { key, result: await dispatch(createThunk()), loadedAt: startedAt };
        } catch (error) {
            const loadedAt = outcome.key === key ? outcome.loadedAt : undefined;
            return { key, error: convertToRequestError(error, device), loadedAt };
        }
    });

    useEffect(() => {
        if (dataVersion === null) {
            return undefined;
        }
        let isCurrent = true;
        const timer = setTimeout(async () => {
            const newOutcome = await runRead();
            if (isCurrent) {
                setOutcome(newOutcome);
                setIsRefreshing(false);
            }
        }, delayMs);
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [key, dataVersion, delayMs]);

    const refreshData = () => {
        setIsRefreshing(key !== null);
        dispatch(resumeSync());
    };

    const isSettled = outcome.key === key;
    const { result, error, loadedAt } = isSettled ? outcome : {};
    return { result, error, loadedAt, isSettled, isRefreshing, refreshData };
};

/**
 * Returns what a screen needs to show `read`: { isLoading, error, isRefreshing, refreshData }.
 * With stored data, a failure is not an `error`: the sync banner shows `loadedAt` instead.
 */
export const useLoadState = (read, { hasData, loadedAt }) => {
    const dispatch = useDispatch();
    const readId = useId();
    const isFocused = useIsFocused();
    // The banner describes the screen, and not the sidebar's counts or a dialog's options.
    const isInScreen = useContext(NavigationRouteContext) !== undefined;
    const isStale = isInScreen && isFocused && hasData && Boolean(read.error && loadedAt);

    useEffect(() => {
        if (!isStale) {
            return undefined;
        }
        dispatch(addStaleLoadTime({ readId, loadedAt }));
        return () => dispatch(removeStaleLoadTime(readId));
    }, [dispatch, isStale, readId, loadedAt]);

    return {
        isLoading: !hasData && !read.error,
        error: hasData ? undefined : read.error,
        isRefreshing: read.isRefreshing,
        refreshData: read.refreshData,
    };
};
