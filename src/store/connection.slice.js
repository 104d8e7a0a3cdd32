// The state of the link to the API, and of the device store. None of it is persisted.
import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
    name: 'connection',
    initialState: {
        // The outcome of the latest request: 'online', 'offline' or 'timeout'.
        status: 'online',
        // Every visible list, record and report reloads when this changes.
        dataVersion: 0,
        // For each visible read whose reload failed, when its data was loaded.
        staleLoadTimes: {},
        // { recordId, progress } while a file uploads; progress is 0 to 1.
        upload: null,
        // Whether the device store has refused a value that is still unsaved.
        isStorageFull: false,
    },
    reducers: {
        setConnectionStatus: (state, { payload: status }) => {
            state.status = status;
        },
        invalidateData: (state) => {
            state.dataVersion += 1;
        },
        addStaleLoadTime: (state, { payload: { readId, loadedAt } }) => {
            state.staleLoadTimes[readId] = loadedAt;
        },
        removeStaleLoadTime: (state, { payload: readId }) => {
            delete state.staleLoadTimes[readId];
        },
        setUpload: (state, { payload: upload }) => {
            state.upload = upload;
        },
        setStorageFull: (state, { payload: isStorageFull }) => {
            state.isStorageFull = isStorageFull;
        },
    },
});

export const {
    setConnectionStatus,
    invalidateData,
    addStaleLoadTime,
    removeStaleLoadTime,
    setUpload,
    setStorageFull,
} = connectionSlice.actions;

export default connectionSlice.reducer;
