import { useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { filterRecords, sortRecords } from '@firmstead/domain/listQuery';
import { getResource } from '@firmstead/domain/resources';
import { ignoreRequestError } from '../services/RequestError';
import { selectListLoad } from '../store/cache.slice';
import { getListUrl, getPrefetchKey, loadAllPages, loadListPage } from '../store/reads.thunks';
import { selectRecordsById } from '../store/records.selectors';
import { buildUrl } from '../utils/urls';
import { useFocusedSelector } from './useFocusedSelector';
import { useLoadState, useRead } from './useRead';

const SEARCH_DELAY_MS = 250;

/** Returns the stored records that match `query`, with pending writes applied. Loads nothing. */
export const useStoredRecords = (resourceName, { search, ...filters } = {}) => {
    const resource = getResource(resourceName);
    const recordsById = useFocusedSelector((state) => selectRecordsById(state, resourceName));
    const filtersJson = JSON.stringify(filters);
    const sortedRecords = useMemo(() => {
        const query = JSON.parse(filtersJson);
        return sortRecords(
            resource,
            filterRecords(resource, Object.values(recordsById), query),
            query,
        );
    }, [resource, recordsById, filtersJson]);
    return useMemo(
        () => filterRecords(resource, sortedRecords, { search }),
        [resource, sortedRecords, search],
    );
};

const useList = (resourceName, query, loadList, { isEnabled = true } = {}) => {
    const records = useStoredRecords(resourceName, query);
    const key = isEnabled ? buildUrl(resourceName, query) : null;
    const read = useRead(key, () => loadList(resourceName, query), {
        delayMs: query.search ? SEARCH_DELAY_MS : 0,
    });
    const listLoad = useSelector((state) => selectListLoad(state, getListUrl(resourceName, query)));
    const prefetch = useSelector((state) => selectListLoad(state, getPrefetchKey(resourceName)));

    // An empty result is shown only when a load has established that nothing matches.
    const isLoaded = !isEnabled || Boolean(read.result || listLoad || prefetch?.isComplete);
    const loadedAt = [listLoad?.loadedAt, prefetch?.loadedAt].filter(Boolean).sort().at(-1);
    const loadState = useLoadState(read, { hasData: isLoaded || records.length > 0, loadedAt });
    return { list: { ...loadState, records, isLoaded }, firstPage: read.result };
};

/**
 * Returns the stored matches of `query` at once, and loads the server's first page.
 * The result is { records, loadNextPage, isLoading, error, isRefreshing, refreshData }, and
 * `isLoaded`, which is false while `records` holds only matches that other reads have stored.
 * While `options.isEnabled` is false, it loads nothing.
 */
export const useRecordList = (resourceName, query = {}, options) => {
    const dispatch = useDispatch();
    const { list, firstPage } = useList(resourceName, query, loadListPage, options);
    const pagingRef = useRef({});

    /** Loads pages until the server has sent more than `visibleCount` records, or the list ends. */
    const loadNextPage = async (visibleCount) => {
        if (pagingRef.current.firstPage !== firstPage) {
            pagingRef.current = {
                firstPage,
                lastPage: firstPage,
                recordCount: firstPage?.items.length,
            };
        }
        const paging = pagingRef.current;
        paging.visibleCount = visibleCount;
        if (paging.isLoading) {
            return;
        }
        paging.isLoading = true;
        try {
            while (paging.lastPage?.nextCursor && paging.recordCount <= paging.visibleCount) {
                paging.lastPage = await dispatch(
                    loadListPage(resourceName, query, paging.lastPage),
                );
                paging.recordCount += paging.lastPage.items.length;
            }
        } catch (error) {
            ignoreRequestError(error);
        } finally {
            paging.isLoading = false;
        }
    };

    return { ...list, loadNextPage };
};

/** Like useRecordList, but loads every page. For trees and other bounded lists. */
export const useCompleteRecordList = (resourceName, query = {}, options) =>
    useList(resourceName, query, loadAllPages, options).list;
