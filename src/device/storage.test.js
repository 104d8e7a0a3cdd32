import { directoryOptionsByPath } from '../../test/support/libraries/mockFs';
import {
    buildKeychainError,
    getGenericPassword,
    itemsByService,
    setGenericPassword,
} from '../../test/support/libraries/mockKeychain';
import { keychain } from './keychain';
import { storage } from './storage';

const mockStoresById = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/support/libraries/mockFs'));
jest.mock('react-native-keychain', () => require('../../test/support/libraries/mockKeychain'));
jest.mock('react-native-mmkv', () => ({
    existsMMKV: (id) => mockStoresById.has(id),
    deleteMMKV: (id) => mockStoresById.delete(id),
    createMMKV: (configuration) => {
        const store = mockStoresById.get(configuration.id) ?? { configuration, items: new Map() };
        if (store.configuration.encryptionKey !== configuration.encryptionKey) {
            throw new Error(`store ${configuration.id} has a different encryptionKey`);
        }
        mockStoresById.set(configuration.id, store);
        return {
            getString: (key) => store.items.get(key),
            set: (key, value) => store.items.set(key, value),
            remove: (key) => store.items.delete(key),
            getAllKeys: () => [...store.items.keys()],
        };
    },
}));

const storePendingWrite = async () => (await storage.openStorage()).setItem('write', 'pending');

const readStoredKeys = async () => (await storage.openStorage()).getAllKeys();

beforeEach(() => mockStoresById.clear());

test('keeps an item across launches', async () => {
    await storePendingWrite();

    expect((await storage.openStorage()).getItem('write')).toBe('pending');
});

test('removes an item', async () => {
    await storePendingWrite();

    (await storage.openStorage()).removeItem('write');

    expect(await readStoredKeys()).toEqual([]);
});

test('encrypts with AES-256 and a key of exactly 32 bytes', async () => {
    await storage.openStorage();

    expect(mockStoresById.get('firmstead').configuration).toMatchObject({
        encryptionType: 'AES-256',
        encryptionKey: expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
    });
});

test('excludes its directory from backups', async () => {
    await storage.openStorage();

    expect(directoryOptionsByPath.get('/app/Documents/mmkv')).toEqual({
        NSURLIsExcludedFromBackupKey: true,
    });
});

test.each(['E_AUTH_INTERACTION_NOT_ALLOWED', 'E_STORAGE_ACCESS_ERROR', 'E_INTERNAL_ERROR'])(
    'keeps its items when reading the key fails once with %s',
    async (code) => {
        await storePendingWrite();
        getGenericPassword.mockRejectedValueOnce(buildKeychainError(code));

        await expect(storage.openStorage()).rejects.toMatchObject({ code });

        expect(await readStoredKeys()).toEqual(['write']);
    },
);

test('creates no store when the key cannot be saved', async () => {
    setGenericPassword.mockRejectedValueOnce(buildKeychainError('E_STORAGE_ACCESS_ERROR'));

    await expect(storage.openStorage()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');

    expect(mockStoresById.size).toBe(0);
});

test('starts empty when the key is missing from the keychain', async () => {
    await storePendingWrite();
    itemsByService.clear();

    expect(await readStoredKeys()).toEqual([]);
});

test('starts empty when the Android keystore can no longer decrypt the key', async () => {
    await storePendingWrite();
    const message = 'Decryption failed: Authentication tag verification failed.';
    getGenericPassword.mockRejectedValueOnce(buildKeychainError('E_INTERNAL_ERROR', message));

    expect(await readStoredKeys()).toEqual([]);
});

test('removes the tokens that an earlier install left in the keychain', async () => {
    await storage.openStorage();
    await keychain.writeTokens({ sessionToken: 'session' });
    mockStoresById.clear();

    await storage.openStorage();

    expect(await keychain.readTokens()).toBeNull();
});
