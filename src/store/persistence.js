// Mirrors the state into the encrypted key-value store, one key per record, response and write.
// It runs synchronously after each action, so a write is on disk before it is sent.
import { INITIAL_SESSION } from './session.slice';

const STORE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

// A key is a path into the state, such as cache|<scope>|customers|<id>. URLs escape the separator.
const KEY_SEPARATOR = '|';

// How many path segments lie between each slice and its stored values. The cache precedes the
// queue, so a confirmed record is stored before its write is removed.
const KEY_DEPTHS = { session: 0, cache: 3, writeQueue: 2 };

const saveDifferences = (storage, key, depth, previousValue, nextValue) => {
    if (previousValue === nextValue) {
        return;
    }
    if (depth > 0) {
        for (const name of Object.keys({ ...previousValue, ...nextValue })) {
            saveDifferences(
                storage,
                key + KEY_SEPARATOR + name,
                depth - 1,
                previousValue?.[name],
                nextValue?.[name],
            );
        }
    } else if (nextValue === undefined) {
        storage.removeItem(key);
    } else {
        storage.setItem(key, JSON.stringify(nextValue));
    }
};

export const createPersistenceMiddleware = (storage) => (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const nextState = store.getState();
    for (const [sliceName, depth] of Object.entries(KEY_DEPTHS)) {
        saveDifferences(storage, sliceName, depth, previousState[sliceName], nextState[sliceName]);
    }
    return result;
};

const setAtPath = (object, [name, ...remainingPath], value) => {
    if (remainingPath.length === 0) {
        object[name] = value;
        return;
    }
    object[name] ??= {};
    setAtPath(object[name], remainingPath, value);
};

const assertSupportedFormat = (storage) => {
    const formatVersion = Number(storage.getItem(FORMAT_VERSION_KEY) ?? STORE_FORMAT_VERSION);
    if (formatVersion !== STORE_FORMAT_VERSION) {
        throw new Error(
            `store has formatVersion ${formatVersion}, expected ${STORE_FORMAT_VERSION}`,
        );
    }
};

export const restoreState = (storage) => {
    assertSupportedFormat(storage);
    storage.setItem(FORMAT_VERSION_KEY, String(STORE_FORMAT_VERSION));

    const state = {
        session: INITIAL_SESSION,
        cache: {},
        writeQueue: { writes: {}, commandKeys: {} },
    };
    for (const key of storage.getAllKeys().filter((name) => name !== FORMAT_VERSION_KEY)) {
        setAtPath(state, key.split(KEY_SEPARATOR), JSON.parse(storage.getItem(key)));
    }
    const { user, biometricLock } = state.session;
    const launchFlags = { isRestored: user !== null, isLocked: biometricLock === 'enabled' };
    return { ...state, session: { ...state.session, ...launchFlags } };
};
