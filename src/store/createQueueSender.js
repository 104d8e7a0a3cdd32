// Sends the signed-in user's pending writes one at a time, in order, with exponential backoff.
import { invalidateData } from './connection.slice';
import { sendWrite } from './sendWrite';
import { selectPendingWrites } from './writeQueue.slice';

export const createQueueSender = (store, { minRetryDelayMs, maxRetryDelayMs }) => {
    let runPromise = null;
    let retryTimer = null;
    let retryDelayMs = minRetryDelayMs;
    let isStopped = false;

    const getNextWrite = () => (isStopped ? undefined : selectPendingWrites(store.getState())[0]);

    const scheduleRetry = ({ retryAfterMs = 0 }) => {
        if (getNextWrite()) {
            retryTimer = setTimeout(sendPendingWrites, Math.max(retryDelayMs, retryAfterMs));
            retryDelayMs = Math.min(retryDelayMs * 2, maxRetryDelayMs);
        }
    };

    const sendUntilBlocked = async () => {
        let settledCount = 0;
        try {
            while (getNextWrite()) {
                const transientError = await store.dispatch(sendWrite(getNextWrite()));
                if (transientError) {
                    scheduleRetry(transientError);
                    break;
                }
                settledCount += 1;
                retryDelayMs = minRetryDelayMs;
            }
        } finally {
            runPromise = null;
        }
        if (settledCount > 0) {
            store.dispatch(invalidateData());
        }
    };

    /** Resolves once the queue is empty, or its first write has to be retried later. */
    const sendPendingWrites = () => {
        clearTimeout(retryTimer);
        if (getNextWrite()) {
            runPromise ??= sendUntilBlocked();
        }
        return runPromise;
    };

    /** For a reconnect or Retry. An attempt in flight may fail for the old reason, so one follows it. */
    const retryPendingWrites = async () => {
        await runPromise;
        retryDelayMs = minRetryDelayMs;
        await sendPendingWrites();
    };

    const stopSending = () => {
        isStopped = true;
        clearTimeout(retryTimer);
    };

    return { sendPendingWrites, retryPendingWrites, stopSending };
};
