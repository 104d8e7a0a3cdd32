// Loads lists, records and computed responses into the cache.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { MAX_PAGE_SIZE } from '@firmstead/domain/limits';
import { filterRecords, getActiveFilters, sortRecords } from '@firmstead/domain/listQuery';
import { omitFields } from '@firmstead/domain/objects';
import { hasPermission } from '@firmstead/domain/permissions';
import { getResource, RESOURCES } from '@firmstead/domain/resources';
import { MAX_RECORDS_PER_RESOURCE } from '../config/storeLimits';
import { ignoreRequestError } from '../services/RequestError';
import { buildUrl } from '../utils/urls';
import { selectListLoad, selectStoredRecords, storeListLoad, storeResponse } from './cache.slice';
import { receiveRecords } from './cache.thunks';
import { sendRequest } from './requests.thunks';
import { selectCacheScope, selectMembership } from './session.slice';

const PREFETCH_INTERVAL_MINUTES = 15;

const beginRead =
    () =>
    (dispatch, getState, { device, responseOrder }) => ({
        scope: selectCacheScope(getState()),
        sequence: responseOrder.takeSequence(),
        loadedAt: device.clock.getNow().toISOString(),
    });

/** The key under which a list's load time is stored. */
export const getListUrl = (resourceName, query) =>
    buildUrl(`/${resourceName}`, omitFields(query, ['search', 'sort', 'limit']));

/** The key under which a resource's background load is stored. */
export const getPrefetchKey = (resourceName) => `prefetch:${resourceName}`;

/** Returns the ids of stored matches that sort within `page`'s range, but that `page` lacks. */
const findMissingIds = ({ resource, query, storedRecords, page, previousPage }) => {
    const lowerBounds = previousPage?.items.slice(-1) ?? [];
    const upperBounds = page.nextCursor ? page.items.slice(-1) : [];
    const receivedIds = new Set([...lowerBounds, ...page.items].map(({ id }) => id));
    const candidates = filterRecords(resource, storedRecords, query).filter(
        ({ id }) => !receivedIds.has(id),
    );

    const sortedRecords = sortRecords(
        resource,
        [...lowerBounds, ...candidates, ...upperBounds],
        query,
    );
    const startIndex = previousPage ? sortedRecords.indexOf(lowerBounds[0]) + 1 : 0;
    const endIndex = page.nextCursor ? sortedRecords.indexOf(upperBounds[0]) : sortedRecords.length;
    return sortedRecords.slice(startIndex, endIndex).map(({ id }) => id);
};

/** Loads the first page of `query`, or the one after `previousPage`, and returns it. */
export const loadListPage = (resourceName, query, previousPage) => async (dispatch, getState) => {
    const read = dispatch(beginRead());
    const url = buildUrl(`/${resourceName}`, { ...query, cursor: previousPage?.nextCursor });
    const { data: page } = await dispatch(sendRequest({ method: 'GET', url }));
    if (read.scope !== selectCacheScope(getState())) {
        return { items: [], nextCursor: null };
    }

    const resource = getResource(resourceName);
    const storedRecords = Object.values(selectStoredRecords(getState(), resourceName));
    const removedIds = findMissingIds({ resource, query, storedRecords, page, previousPage });
    const isFiltered = getActiveFilters(resource, query).length > 0;
    dispatch(
        receiveRecords({ ...read, resourceName, records: page.items, removedIds, isFiltered }),
    );
    if (!query.search) {
        dispatch(
            storeListLoad({
                ...read,
                url: getListUrl(resourceName, query),
                isComplete: !page.nextCursor,
            }),
        );
    }
    return page;
};

/** Loads pages until the list ends or `maxCount` records have arrived, and returns the last page. */
export const loadAllPages =
    (resourceName, query, maxCount = MAX_RECORDS_PER_RESOURCE) =>
    async (dispatch) => {
        let page;
        let recordCount = 0;
        do {
            page = await dispatch(
                loadListPage(resourceName, { ...query, limit: MAX_PAGE_SIZE }, page),
            );
            recordCount += page.items.length;
        } while (page.nextCursor && recordCount < maxCount);
        return page;
    };

export const loadRecord = (resourceName, id) => async (dispatch) => {
    const read = dispatch(beginRead());
    try {
        const response = await dispatch(
            sendRequest({ method: 'GET', url: `/${resourceName}/${id}` }),
        );
        dispatch(receiveRecords({ ...read, resourceName, records: [response.data] }));
    } catch (error) {
        if (error.status === 404 || error.status === 403) {
            dispatch(receiveRecords({ ...read, resourceName, removedIds: [id] }));
        }
        throw error;
    }
};

export const loadResponse =
    (url) =>
    async (dispatch, getState, { responseOrder }) => {
        const read = dispatch(beginRead());
        const { data } = await dispatch(sendRequest({ method: 'GET', url }));
        if (
            read.scope === selectCacheScope(getState()) &&
            responseOrder.claimKey(url, read.sequence)
        ) {
            dispatch(storeResponse({ ...read, url, data }));
        }
        return data;
    };

const prefetchList =
    ({ name, prefetchCount }) =>
    async (dispatch, getState) => {
        const read = dispatch(beginRead());
        const lastLoad = selectListLoad(getState(), getPrefetchKey(name));
        if (
            lastLoad &&
            differenceInMinutes(read.loadedAt, lastLoad.loadedAt) < PREFETCH_INTERVAL_MINUTES
        ) {
            return;
        }
        const lastPage = await dispatch(loadAllPages(name, {}, prefetchCount));
        if (read.scope === selectCacheScope(getState())) {
            dispatch(
                storeListLoad({
                    ...read,
                    url: getPrefetchKey(name),
                    isComplete: !lastPage.nextCursor,
                }),
            );
        }
    };

/** Loads each list that the member may read, one request at a time, for later use offline. */
export const prefetchLists = () => async (dispatch, getState) => {
    const scope = selectCacheScope(getState());
    const membership = selectMembership(getState());
    const resources = RESOURCES.filter(
        ({ name, prefetchCount }) =>
            membership && prefetchCount > 0 && hasPermission(membership, `${name}.read`),
    );
    for (const resource of resources) {
        await dispatch(prefetchList(resource)).catch(ignoreRequestError);
        if (scope !== selectCacheScope(getState()) || getState().connection.status !== 'online') {
            return;
        }
    }
};
