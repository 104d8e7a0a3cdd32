// Builds the Redux store. Thunks receive { device, http, persistence, queueSender, responseOrder }.
import { configureStore } from '@reduxjs/toolkit';

import { createHttpService } from '../services/http.service';
import cache from './cache.slice';
import connection, { setConnectionStatus } from './connection.slice';
import { createQueueSender } from './createQueueSender';
import { createResponseOrder } from './createResponseOrder';
import { createPersistence, restoreState } from './persistence';
import session, { expireSession, selectUserId } from './session.slice';
import writeQueue from './writeQueue.slice';

export const createAppStore = async (device) => {
    const storage = await device.storage.openStorage();
    const storedTokens = await device.keychain.readTokens();

    const persistence = createPersistence(storage);
    const services = { device, persistence, responseOrder: createResponseOrder() };
    const store = configureStore({
        reducer: { session, cache, writeQueue, connection },
        preloadedState: restoreState(storage),
        middleware: (getDefaultMiddleware) =>
            // The development checks walk every stored record on each action.
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(persistence.middleware),
    });
    const clearExpiredSession = () => {
        store.dispatch(expireSession());
        return device.files.clearCacheFiles();
    };
    services.queueSender = createQueueSender(store, device.config);
    services.http = createHttpService({
        device,
        storedTokens,
        onConnectionStatus: (status) => store.dispatch(setConnectionStatus(status)),
        onSessionExpired: clearExpiredSession,
    });

    const userId = selectUserId(store.getState());
    if (userId && userId !== storedTokens?.userId) {
        await clearExpiredSession();
    }
    return store;
};
