// Starts and resumes synchronization with the server.
import { AppState } from 'react-native';

import { ignoreRequestError } from '../services/RequestError';
import { invalidateData, setConnectionStatus } from './connection.slice';
import { prefetchLists } from './reads.thunks';
import { loadMemberships } from './requests.thunks';
import { selectUserId } from './session.slice';

/** Sends the queue, and reloads the user's access, the visible data and the offline lists. */
export const resumeSync =
    () =>
    async (dispatch, getState, { http, queueSender }) => {
        http.sendRevocations();
        if (!selectUserId(getState())) {
            return;
        }
        dispatch(invalidateData());
        await Promise.all([
            queueSender.retryPendingWrites(),
            dispatch(loadMemberships()).catch(ignoreRequestError),
        ]);
        await dispatch(prefetchLists());
    };

/**
 * The network adapter misses a short outage, and so reports no reconnect after it. Without this
 * check, one failed request would disable every command until another request succeeds.
 */
const checkConnection =
    () =>
    async (dispatch, getState, { http }) => {
        if (getState().connection.status === 'offline') {
            await http
                .sendPublicRequest({ method: 'GET', url: '/health' })
                .then(() => dispatch(resumeSync()), ignoreRequestError);
        }
    };

/** Syncs now, on reconnect and on return to the foreground. Returns the function that stops it. */
export const startSync =
    () =>
    (dispatch, getState, { device, queueSender }) => {
        const unsubscribeFromNetwork = device.network.subscribeToStatus((isConnected) => {
            dispatch(isConnected ? resumeSync() : setConnectionStatus('offline'));
        });
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                dispatch(resumeSync());
            }
        });
        const connectionCheckTimer = setInterval(
            () => dispatch(checkConnection()),
            device.config.connectionCheckIntervalMs,
        );
        dispatch(resumeSync());

        return () => {
            clearInterval(connectionCheckTimer);
            unsubscribeFromNetwork();
            appStateSubscription.remove();
            queueSender.stopSending();
        };
    };
