// What the server has sent, by cache scope: records by resource and id, computed responses by URL,
// and when each list was loaded. A scope is deleted as soon as the user no longer has it.
import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { MAX_STORED_LIST_LOADS, MAX_STORED_RESPONSES } from '../config/storeLimits';
import {
    endSession,
    expireSession,
    getCacheScope,
    selectCacheScope,
    setMemberships,
} from './session.slice';

const EMPTY_COLLECTION = {};

// A scope holds one collection per resource name, and these two.
const RESPONSES = 'responses';
const LIST_LOADS = 'listLoads';

const getOrCreateCollection = (state, scope, collectionName) => {
    state[scope] ??= {};
    state[scope][collectionName] ??= {};
    return state[scope][collectionName];
};

const evictOldestEntry = (collection, maxCount) => {
    const urls = Object.keys(collection);
    if (urls.length > maxCount) {
        const oldestUrl = urls.reduce((oldest, url) =>
            collection[url].loadedAt < collection[oldest].loadedAt ? url : oldest,
        );
        delete collection[oldestUrl];
    }
};

const cacheSlice = createSlice({
    name: 'cache',
    initialState: {},
    reducers: {
        // With a `confirmedWrite`, the write queue removes that write in the same action.
        updateRecords: (
            state,
            { payload: { scope, resourceName, records = [], removedIds = [] } },
        ) => {
            if (records.length === 0 && removedIds.length === 0) {
                return;
            }
            const collection = getOrCreateCollection(state, scope, resourceName);
            for (const record of records) {
                collection[record.id] = record;
            }
            for (const id of removedIds) {
                delete collection[id];
            }
        },
        storeResponse: (state, { payload: { scope, url, data, loadedAt } }) => {
            const responses = getOrCreateCollection(state, scope, RESPONSES);
            responses[url] = { data, loadedAt };
            evictOldestEntry(responses, MAX_STORED_RESPONSES);
        },
        storeListLoad: (state, { payload: { scope, url, isComplete, loadedAt } }) => {
            const listLoads = getOrCreateCollection(state, scope, LIST_LOADS);
            listLoads[url] = { isComplete, loadedAt };
            evictOldestEntry(listLoads, MAX_STORED_LIST_LOADS);
        },
    },
    extraReducers: (builder) => {
        builder.addCase(setMemberships, (state, { payload: memberships }) => {
            const currentScopes = memberships.map(getCacheScope);
            for (const scope of Object.keys(state)) {
                if (!currentScopes.includes(scope)) {
                    delete state[scope];
                }
            }
        });
        builder.addMatcher(isAnyOf(endSession, expireSession), () => ({}));
    },
});

export const { updateRecords, storeResponse, storeListLoad } = cacheSlice.actions;

export const selectCollections = (state) =>
    state.cache[selectCacheScope(state)] ?? EMPTY_COLLECTION;

export const selectStoredRecords = (state, resourceName) =>
    selectCollections(state)[resourceName] ?? EMPTY_COLLECTION;

export const selectResponse = (state, url) => selectCollections(state)[RESPONSES]?.[url];

export const selectListLoad = (state, url) => selectCollections(state)[LIST_LOADS]?.[url];

export default cacheSlice.reducer;
