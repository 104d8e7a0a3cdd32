// The writes of every user of this device that the server has not confirmed. A write is:
//
//   id, sequence            Its identity, and its position in the sending order.
//   userId, orgId           Whose it is.
//   method, resourceName, recordId, body, previousValues?, file?, idempotencyKey
//   title, createdAt        For the sync list.
//   localDate               The organization's date at createdAt, for derived fields.
//   attemptCount, serverErrorCount
//   error                   Null while pending; set once the write has failed.
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { updateRecords } from './cache.slice';
import { selectUserId } from './session.slice';

const writeQueueSlice = createSlice({
    name: 'writeQueue',
    // `commandKeys` holds the idempotency key of each online-only write whose outcome is unknown.
    initialState: { writes: {}, commandKeys: {} },
    reducers: {
        storeWrites: (state, { payload: writes }) => {
            for (const write of writes) {
                state.writes[write.id] = write;
            }
        },
        removeWrites: (state, { payload: ids }) => {
            for (const id of ids) {
                delete state.writes[id];
            }
        },
        storeCommandKey: (state, { payload: { commandId, idempotencyKey } }) => {
            state.commandKeys[commandId] = idempotencyKey;
        },
        removeCommandKey: (state, { payload: commandId }) => {
            delete state.commandKeys[commandId];
        },
    },
    extraReducers: (builder) => {
        builder.addCase(updateRecords, (state, { payload: { confirmedWrite } }) => {
            if (confirmedWrite) {
                delete state.writes[confirmedWrite.id];
            }
        });
    },
});

export const { storeWrites, removeWrites, storeCommandKey, removeCommandKey } =
    writeQueueSlice.actions;

export const selectWrite = (state, id) => state.writeQueue.writes[id];

/** The signed-in user's writes, in sending order. */
export const selectUserWrites = createSelector(
    [(state) => state.writeQueue.writes, selectUserId],
    (writes, userId) =>
        Object.values(writes)
            .filter((write) => write.userId === userId)
            .sort((first, second) => first.sequence - second.sequence),
);

export const selectPendingWrites = createSelector([selectUserWrites], (writes) =>
    writes.filter((write) => !write.error),
);

export const selectFailedWrites = createSelector([selectUserWrites], (writes) =>
    writes.filter((write) => write.error),
);

export default writeQueueSlice.reducer;
