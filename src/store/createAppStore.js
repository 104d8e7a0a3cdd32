// Builds the Redux store. Thunks receive { device, http, queueSender, responseOrder }.
import { configureStore } from '@reduxjs/toolkit';

import { createHttpService } from '../services/http.service';
import cache from './cache.slice';
import connection, { setConnectionStatus } from './connection.slice';
import { createQueueSender } from './createQueueSender';
import { createResponseOrder } from './createResponseOrder';
import { createPersistenceMiddleware, restoreState } from './persistence';
import session, { expireSession, selectUserId } from './session.slice';
import writeQueue from './writeQueue.slice';

export const createAppStore = async (device) => {
    const storage = await device.storage.openStorage();
    const storedTokens = await device.keychain.readTokens();

    const services = { device, responseOrder: createResponseOrder() };
    const store = configureStore({
        reducer: { session, cache, writeQueue, connection },
        preloadedState: restoreState(storage),
        middleware: (getDefaultMiddleware) =>
            // The development checks walk every stored record on each action.
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(createPersistenceMiddleware(storage)),
    });
    services.queueSender = createQueueSender(store, device.config);
    services.http = createHttpService({
        device,
        storedTokens,
        onConnectionStatus: (status) => store.dispatch(setConnectionStatus(status)),
        onSessionExpired: () => store.dispatch(expireSession()),
    });

    const userId = selectUserId(store.getState());
    if (userId && userId !== storedTokens?.userId) {
        store.dispatch(expireSession());
    }
    return store;
};
