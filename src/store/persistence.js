// Mirrors the state into the encrypted key-value store, one key per record, response and write.
// It runs synchronously after each action, so a write is on disk before it is sent.
import { setStorageFull } from './connection.slice';
import { INITIAL_SESSION } from './session.slice';

const STORE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

// A key is a path into the state, such as cache|<scope>|customers|<id>. URLs escape the separator.
const KEY_SEPARATOR = '|';

// How many path segments lie between each slice and its stored values. The cache precedes the
// queue, so a confirmed record is stored before its write is removed.
const KEY_DEPTHS = { session: 0, cache: 3, writeQueue: 2 };

const listChangedNames = (previousObject = {}, nextObject = {}) => [
    ...Object.keys(previousObject).filter((name) => !(name in nextObject)),
    ...Object.keys(nextObject).filter((name) => previousObject[name] !== nextObject[name]),
];

/** Returns a [key, value] entry for each stored value that differs. A removed one is undefined. */
const listDifferences = (key, depth, previousValue, nextValue) => {
    if (previousValue === nextValue) {
        return [];
    }
    if (depth === 0) {
        return [[key, nextValue]];
    }
    return listChangedNames(previousValue, nextValue).flatMap((name) =>
        listDifferences(
            key + KEY_SEPARATOR + name,
            depth - 1,
            previousValue?.[name],
            nextValue?.[name],
        ),
    );
};

export const createPersistence = (storage) => {
    // The values that storage has refused, as on a full disk. Each later change retries them.
    const unsavedValues = new Map();

    /** Returns false if storage refuses the value. */
    const saveEntry = ([key, value]) => {
        try {
            if (value === undefined) {
                storage.removeItem(key);
            } else {
                storage.setItem(key, JSON.stringify(value));
            }
            unsavedValues.delete(key);
            return true;
        } catch {
            unsavedValues.set(key, value);
            return false;
        }
    };

    const middleware = (store) => (next) => (action) => {
        const previousState = store.getState();
        const result = next(action);
        const nextState = store.getState();
        const entries = Object.entries(KEY_DEPTHS).flatMap(([sliceName, depth]) =>
            listDifferences(sliceName, depth, previousState[sliceName], nextState[sliceName]),
        );
        if (entries.length > 0) {
            entries.forEach(saveEntry);
            const isStorageFull = ![...unsavedValues].every(saveEntry);
            if (isStorageFull !== nextState.connection.isStorageFull) {
                store.dispatch(setStorageFull(isStorageFull));
            }
        }
        return result;
    };

    /** Whether the value at `path` in the state, such as ['writeQueue', 'writes', id], is on disk. */
    const isSaved = (path) => !unsavedValues.has(path.join(KEY_SEPARATOR));

    return { middleware, isSaved };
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
    const formatVersion = Number(storage.getItem(FORMAT_VERSION_KEY));
    if (formatVersion !== STORE_FORMAT_VERSION) {
        throw new Error(
            `store has formatVersion ${formatVersion}, expected ${STORE_FORMAT_VERSION}`,
        );
    }
};

export const restoreState = (storage) => {
    if (!storage.getItem(FORMAT_VERSION_KEY)) {
        storage.setItem(FORMAT_VERSION_KEY, String(STORE_FORMAT_VERSION));
    }
    assertSupportedFormat(storage);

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
