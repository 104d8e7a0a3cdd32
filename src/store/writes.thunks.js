// Queueable writes. Online or not, each is persisted first and then sent in order.
import { getChangedFields } from '@firmstead/domain/changes';
import { omitFields, pickFields } from '@firmstead/domain/objects';
import { getResource } from '@firmstead/domain/resources';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { RequestError } from '../services/RequestError';
import { createId } from '../utils/ids';
import { invalidateData } from './connection.slice';
import { selectOrganization, selectRecord } from './records.selectors';
import { selectUserId } from './session.slice';
import { DEPENDENCY_FAILED, findDependentWrites } from './writeDependencies';
import {
    removeWrites,
    selectFailedWrites,
    selectUserWrites,
    selectWrite,
    storeWrites,
} from './writeQueue.slice';

const getPreviousValues = (record, changes) =>
    Object.fromEntries(Object.keys(changes).map((name) => [name, record[name] ?? null]));

const clearFailure = (write) => ({ ...write, error: null, serverErrorCount: 0 });

const waitAtMost = async (promise, timeoutMs) => {
    let timer;
    const timeoutPromise = new Promise((resolve) => {
        timer = setTimeout(resolve, timeoutMs);
    });
    await Promise.race([promise, timeoutPromise]);
    clearTimeout(timer);
};

/**
 * Makes `write` and its dependents pending, and starts sending. Online, it awaits the verdict.
 * Resolves to { record, isPending, failedWrite }.
 */
const submitWrite =
    (write) =>
    async (dispatch, getState, { device, queueSender }) => {
        const blockedWrites = findDependentWrites(write, selectUserWrites(getState())).filter(
            ({ error }) => error?.code === DEPENDENCY_FAILED,
        );
        dispatch(storeWrites([write, ...blockedWrites].map(clearFailure)));

        const sendPromise = queueSender.sendPendingWrites();
        if (getState().connection.status === 'online') {
            await waitAtMost(sendPromise, device.config.saveTimeoutMs);
        }
        const remainingWrite = selectWrite(getState(), write.id);
        return {
            record: selectRecord(getState(), write.resourceName, write.recordId),
            isPending: remainingWrite?.error === null,
            failedWrite: remainingWrite?.error ? remainingWrite : undefined,
        };
    };

/** Adds `write` to the queue. If it cannot be persisted, it restores the queue and throws. */
const persistWrite =
    (write, replacedWrite) =>
    (dispatch, getState, { persistence }) => {
        dispatch(storeWrites([write]));
        if (!persistence.isSaved(['writeQueue', 'writes', write.id])) {
            dispatch(replacedWrite ? storeWrites([replacedWrite]) : removeWrites([write.id]));
            throw new RequestError({ code: 'storage_full' });
        }
    };

/** A write that replaces a failed one takes its position, ahead of the writes that depend on it. */
const enqueueWrite =
    (fields, replacedWrite) =>
    async (dispatch, getState, { device }) => {
        const state = getState();
        const now = device.clock.getNow();
        const { timeZone } = selectOrganization(state) ?? device.config;
        const lastSequence = selectUserWrites(state).at(-1)?.sequence ?? 0;
        const write = clearFailure({
            idempotencyKey: createId(device),
            ...fields,
            id: replacedWrite?.id ?? createId(device),
            sequence: replacedWrite?.sequence ?? lastSequence + 1,
            userId: selectUserId(state),
            orgId: replacedWrite?.orgId ?? state.session.orgId,
            createdAt: now.toISOString(),
            localDate: getLocalDate(now, timeZone),
            attemptCount: 0,
        });
        dispatch(persistWrite(write, replacedWrite));
        return dispatch(submitWrite(write));
    };

export const retryWrite = submitWrite;

export const retryFailedWrites =
    () =>
    (dispatch, getState, { queueSender }) => {
        dispatch(storeWrites(selectFailedWrites(getState()).map(clearFailure)));
        return queueSender.sendPendingWrites();
    };

/** Removes `write` and the writes that depend on it. */
export const discardWrite =
    (write) =>
    async (dispatch, getState, { device, queueSender }) => {
        const writes = [write, ...findDependentWrites(write, selectUserWrites(getState()))];
        dispatch(removeWrites(writes.map(({ id }) => id)));
        dispatch(invalidateData());
        queueSender.sendPendingWrites();
        await Promise.all(
            writes
                .filter(({ file }) => file)
                .map(({ file }) => device.files.removeStoredFile(file)),
        );
    };

/**
 * A failed create may have been applied, as after a 5xx. Its correction keeps the idempotency key,
 * so the server reports that case, and sendWrite then sends the corrected fields as an edit.
 */
const buildCorrection = (failedCreate, body) => ({
    idempotencyKey: failedCreate.idempotencyKey,
    previousValues: {
        ...getPreviousValues(failedCreate.body, getChangedFields(failedCreate.body, body)),
        ...failedCreate.previousValues,
    },
});

/** A saved record is not in the cache after its eviction, or after a change of role. */
const addFallbackRecord = (result, fallbackRecord) => ({
    ...result,
    record: result.record ?? fallbackRecord,
});

/** `file` is a result of `device.files.storeFile`, to upload as the request's multipart file. */
export const createRecord =
    (resourceName, values, { replacedWrite, file } = {}) =>
    async (dispatch, getState, { device }) => {
        const body = { id: replacedWrite?.recordId ?? createId(device), ...values };
        const title = getResource(resourceName).getTitle(body);
        const correction = replacedWrite && buildCorrection(replacedWrite, body);
        const write = { method: 'POST', resourceName, recordId: body.id, body, file, title };
        const result = await dispatch(enqueueWrite({ ...write, ...correction }, replacedWrite));
        return addFallbackRecord(result, body);
    };

/** `record` is the version that the user edited. Only the `values` that differ from it are sent. */
export const updateRecord =
    (resourceName, record, values, { replacedWrite } = {}) =>
    async (dispatch) => {
        const body = getChangedFields(record, values);
        if (Object.keys(body).length === 0) {
            if (replacedWrite) {
                await dispatch(discardWrite(replacedWrite));
            }
            return { record, isPending: false };
        }
        const editedRecord = { ...record, ...body };
        const write = {
            method: 'PATCH',
            resourceName,
            recordId: record.id,
            body,
            previousValues: getPreviousValues(record, body),
            title: getResource(resourceName).getTitle(editedRecord),
        };
        return addFallbackRecord(await dispatch(enqueueWrite(write, replacedWrite)), editedRecord);
    };

export const deleteRecord = (resourceName, record) =>
    enqueueWrite({
        method: 'DELETE',
        resourceName,
        recordId: record.id,
        title: getResource(resourceName).getTitle(record),
    });

/** Resends a write that got 409. Of its conflicting fields, only `keptFields` keep the user's value. */
export const resolveConflict = (write, keptFields) => {
    const { fieldErrors, currentRecord } = write.error;
    const values = {
        ...omitFields(write.body, Object.keys(fieldErrors)),
        ...pickFields(write.body, keptFields),
    };
    return updateRecord(write.resourceName, currentRecord, values, { replacedWrite: write });
};
