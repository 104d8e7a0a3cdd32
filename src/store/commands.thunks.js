// Commands: the writes that need a connection, such as posting, paying or inviting.
import { isTransientError, RequestError } from '../services/RequestError';
import { createId } from '../utils/ids';
import { receiveRecords } from './cache.thunks';
import { invalidateData } from './connection.slice';
import { sendRequest } from './requests.thunks';
import { selectCacheScope, selectUserId } from './session.slice';
import {
    removeCommandKey,
    selectPendingWrites,
    selectWrite,
    storeCommandKey,
} from './writeQueue.slice';

/** A command must act on what the user sees, so pending writes to its records go first. */
const sendPrerequisiteWrites =
    ({ url, body }) =>
    async (dispatch, getState, { queueSender }) => {
        const commandText = JSON.stringify([url, body]);
        const writes = selectPendingWrites(getState()).filter(({ recordId }) =>
            commandText.includes(recordId),
        );
        if (writes.length === 0) {
            return;
        }
        await queueSender.sendPendingWrites();
        if (writes.some(({ id }) => selectWrite(getState(), id))) {
            throw new RequestError({ code: 'unsent_changes' });
        }
    };

/**
 * Sends `command` and resolves to { data, isReplay }. `resourceName` stores the response as a record.
 *
 * After a lost response, the next command with the same method, url and `targetId` reuses the
 * idempotency key, also after a restart. So a retry is applied once, even if its body was edited.
 */
export const runCommand =
    ({ method = 'POST', resourceName, targetId, ...command }) =>
    async (dispatch, getState, { device, persistence }) => {
        const scope = selectCacheScope(getState());
        await dispatch(sendPrerequisiteWrites(command));

        const { session, writeQueue } = getState();
        const commandId = [
            selectUserId(getState()),
            session.orgId,
            method,
            command.url,
            targetId,
        ].join(' ');
        const idempotencyKey = writeQueue.commandKeys[commandId] ?? createId(device);
        const isFirstAttempt = !(commandId in writeQueue.commandKeys);
        dispatch(storeCommandKey({ commandId, idempotencyKey }));
        if (!persistence.isSaved(['writeQueue', 'commandKeys', commandId])) {
            dispatch(removeCommandKey(commandId));
            throw new RequestError({ code: 'storage_full' });
        }

        try {
            const { data, headers } = await dispatch(
                sendRequest({ ...command, method, idempotencyKey }),
            );
            dispatch(removeCommandKey(commandId));
            if (resourceName) {
                dispatch(receiveRecords({ scope, resourceName, records: [data] }));
            }
            return { data, isReplay: headers['idempotent-replayed'] === 'true' };
        } catch (error) {
            // Only a 422 comes after the server has looked the key up, and so settles an earlier attempt.
            if (error.status === 422 || (isFirstAttempt && !isTransientError(error))) {
                dispatch(removeCommandKey(commandId));
            }
            throw error;
        } finally {
            dispatch(invalidateData());
        }
    };
