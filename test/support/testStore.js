// The app's store without its screens.
import { createAppStore } from '../../src/store/createAppStore';
import { loadMemberships } from '../../src/store/requests.thunks';
import { setOrgId, startSession } from '../../src/store/session.slice';
import { startSync } from '../../src/store/sync.thunks';

const ignoreCall = () => {};

const stopSyncByStore = new Map();

/** Stops the store's background work, as when the app is killed. */
export const closeStore = (store) => {
    stopSyncByStore.get(store)();
    stopSyncByStore.delete(store);
};

afterEach(() => [...stopSyncByStore.keys()].forEach(closeStore));

/** Leaves `device` as after an earlier launch on which `client` signed in and opened its organization. */
export const storeSession = async (device, client) => {
    await device.keychain.writeTokens({ ...client.tokens, userId: client.user.id });
    const store = await createAppStore(device);
    store.dispatch(startSession({ user: client.user }));
    await store.dispatch(loadMemberships());
    store.dispatch(setOrgId(client.organization?.id ?? null));
};

/** Restores the store from `device` and starts syncing, as App does at launch. */
export const openStore = async (device) => {
    const storage = Object.create(await device.storage.openStorage());
    const keychain = { ...device.keychain };
    const store = await createAppStore({
        ...device,
        keychain,
        storage: { openStorage: async () => storage },
    });
    const stopSync = store.dispatch(startSync());

    stopSyncByStore.set(store, () => {
        stopSync();
        // A killed app cannot store the responses that are still in flight.
        Object.assign(storage, { setItem: ignoreCall, removeItem: ignoreCall });
        Object.assign(keychain, { writeTokens: ignoreCall, clearTokens: ignoreCall });
    });
    return store;
};
