// Sends one queued write and records its outcome.
import { pickFields } from '@firmstead/domain/objects';
import { convertToRequestError, DEVICE_ERROR, isTransientError } from '../services/RequestError';
import { createId } from '../utils/ids';
import { receiveRecords } from './cache.thunks';
import { setUpload } from './connection.slice';
import { sendRequest } from './requests.thunks';
import { selectCacheScope } from './session.slice';
import { DEPENDENCY_FAILED, dependsOnWrite, rebaseLaterEdits } from './writeDependencies';
import { selectFailedWrites, selectUserWrites, selectWrite, storeWrites } from './writeQueue.slice';

const MAX_SERVER_ERROR_COUNT = 6;

const buildRequest = (write, dispatch) => {
    const { method, resourceName, recordId, body, previousValues, file } = write;
    const reportProgress = ({ progress }) => dispatch(setUpload({ recordId, progress }));
    return {
        ...pickFields(write, ['method', 'userId', 'orgId', 'idempotencyKey', 'file']),
        url: method === 'POST' ? `/${resourceName}` : `/${resourceName}/${recordId}`,
        body: method === 'PATCH' ? { ...body, previousValues } : body,
        onUploadProgress: file && reportProgress,
    };
};

const confirmWrite =
    (write, record, scope) =>
    async (dispatch, getState, { device }) => {
        const change =
            write.method === 'DELETE' ? { removedIds: [write.recordId] } : { records: [record] };
        if (write.method !== 'DELETE') {
            dispatch(storeWrites(rebaseLaterEdits(write, record, selectUserWrites(getState()))));
        }
        dispatch(
            receiveRecords({
                ...change,
                scope,
                resourceName: write.resourceName,
                confirmedWrite: write,
            }),
        );
        if (write.file) {
            await device.files.removeStoredFile(write.file);
        }
    };

// A database outage, like a network error, fails every write alike and so flags none.
const countsTowardErrorLimit = ({ status, code }) =>
    (status >= 500 && code !== 'database_unavailable') || code === DEVICE_ERROR;

const isCorrectionOfAppliedCreate = (write, error) =>
    write.method === 'POST' && write.previousValues && error.code === 'idempotency_key_reused';

const convertCorrectionToEdit = (write, device) => ({
    ...write,
    method: 'PATCH',
    body: pickFields(write.body, Object.keys(write.previousValues)),
    idempotencyKey: createId(device),
});

/** Returns `write` after a failed attempt: still pending, or with its `error` set. */
const applyFailure = (write, error) => {
    const serverErrorCount = write.serverErrorCount + (countsTowardErrorLimit(error) ? 1 : 0);
    const isRetryable = isTransientError(error) && serverErrorCount < MAX_SERVER_ERROR_COUNT;
    const { status, code, fieldErrors, currentRecord } = error;
    return {
        ...write,
        serverErrorCount,
        attemptCount: write.attemptCount + 1,
        error: isRetryable ? null : { status, code, fieldErrors, currentRecord },
    };
};

/** Resolves to the RequestError if the write must be sent again later, and otherwise to null. */
export const sendWrite =
    (write) =>
    async (dispatch, getState, { device }) => {
        if (
            selectFailedWrites(getState()).some((failedWrite) => dependsOnWrite(write, failedWrite))
        ) {
            dispatch(
                storeWrites([{ ...write, error: { code: DEPENDENCY_FAILED, fieldErrors: {} } }]),
            );
            return null;
        }
        const scope =
            write.orgId === getState().session.orgId ? selectCacheScope(getState()) : undefined;
        try {
            const response = await dispatch(sendRequest(buildRequest(write, dispatch)));
            await dispatch(confirmWrite(write, response.data, scope));
            return null;
        } catch (caughtError) {
            const error = convertToRequestError(caughtError, device);
            const isDiscarded = !selectWrite(getState(), write.id);
            if (isDiscarded) {
                return null;
            }
            if (isCorrectionOfAppliedCreate(write, error)) {
                dispatch(storeWrites([convertCorrectionToEdit(write, device)]));
                return null;
            }
            const attemptedWrite = applyFailure(write, error);
            dispatch(storeWrites([attemptedWrite]));
            return attemptedWrite.error ? null : error;
        } finally {
            if (write.file) {
                dispatch(setUpload(null));
            }
        }
    };
