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
        dispatch(resumeSync());

        return () => {
            unsubscribeFromNetwork();
            appStateSubscription.remove();
            queueSender.stopSending();
        };
    };
