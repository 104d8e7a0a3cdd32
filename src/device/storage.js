// The encrypted key-value store. Its key is in the keychain, and neither is part of a backup.
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { createDirectory, MMKV_DIRECTORY, removePath, UPLOAD_DIRECTORY } from './fileSystem';
import { random } from './random';
import { readSecret, removeSecret, SECRET_SERVICES, writeSecret } from './secrets';

const STORE_ID = 'firmstead';

// MMKV takes its key as a string of at most 32 bytes, which is 24 bytes in Base64.
const KEY_BYTE_COUNT = 24;

const generateKey = () =>
    globalThis.btoa(String.fromCharCode(...random.getRandomBytes(KEY_BYTE_COUNT)));

/** Removes everything that the app has stored, and resolves to a new encryption key. */
const resetStorage = async () => {
    deleteMMKV(STORE_ID);
    await removePath(UPLOAD_DIRECTORY);
    await Promise.all(Object.values(SECRET_SERVICES).map(removeSecret));

    const encryptionKey = generateKey();
    await writeSecret(SECRET_SERVICES.storageKey, encryptionKey);
    return encryptionKey;
};

// A store without its key is unreadable. A key without its store is left from an earlier install,
// because iOS keeps keychain items. A transient keychain error rejects before anything is removed.
const getEncryptionKey = async () => {
    const storedKey = await readSecret(SECRET_SERVICES.storageKey);
    return storedKey && existsMMKV(STORE_ID) ? storedKey : resetStorage();
};

const openStorage = async () => {
    await createDirectory(MMKV_DIRECTORY);
    const encryptionKey = await getEncryptionKey();
    const mmkv = createMMKV({ id: STORE_ID, encryptionKey, encryptionType: 'AES-256' });
    return {
        getItem: (key) => mmkv.getString(key),
        setItem: (key, value) => mmkv.set(key, value),
        removeItem: (key) => mmkv.remove(key),
        getAllKeys: () => mmkv.getAllKeys(),
    };
};

export const storage = { openStorage };
