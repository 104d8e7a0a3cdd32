// In-memory adapters with the interface of src/device/. Tests and the preview pass them to App.
import { NETWORK_TIMING } from '../../src/config/network';
import { createFakeFiles } from './createFakeFiles';
import { createFakeKeychain } from './createFakeKeychain';

/** The interface that `storage.openStorage` resolves to, backed by a Map. */
const createMemoryStorage = (items = new Map()) => ({
    getItem: (key) => items.get(key),
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    getAllKeys: () => [...items.keys()],
});

const createFakeNetwork = () => {
    const listeners = new Set();
    return {
        /** `listener(isConnected)` is called on each change. Returns the function that unsubscribes. */
        subscribeToStatus: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitStatus: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
    };
};

const createFakeCrashReporter = () => {
    const errors = [];
    const breadcrumbs = [];
    return {
        errors,
        breadcrumbs,
        captureError: (error) => errors.push(error),
        addNavigationBreadcrumb: (routeName) => breadcrumbs.push({ routeName }),
        addRequestBreadcrumb: ({ method, route, status }) =>
            breadcrumbs.push({ method, route, status }),
    };
};

const createFakeShare = () => {
    const sharedFiles = [];
    return {
        sharedFiles,
        shareFile: async ({ uri, name, type }) => {
            sharedFiles.push({ uri, name, type });
        },
    };
};

// A picker resolves to { status: 'picked', file: { uri, name, type, size } }, or to a status of
// 'cancelled', 'denied' or 'failed'.
const cancelPicker = async () => ({ status: 'cancelled' });

/** Has every adapter except the DateTimePickerDialog and RichTextEditor components. */
export const createFakeDevice = (config) => {
    const storage = createMemoryStorage();
    const files = createFakeFiles();
    return {
        config: {
            appVersion: 'development',
            region: 'BD',
            timeZone: 'Asia/Dhaka',
            ...NETWORK_TIMING,
            ...config,
        },
        clock: { getNow: () => new Date() },
        random: { getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)) },
        storage: { openStorage: async () => storage },
        keychain: createFakeKeychain(createMemoryStorage()),
        network: createFakeNetwork(),
        crashReporter: createFakeCrashReporter(),
        files,
        // `pageSize` is 'A4' or 'Letter'. The fake's file holds the HTML.
        pdf: {
            createPdf: ({ html, name, pageSize }) =>
                files.writeCacheFile(name, `<!-- ${pageSize} -->${html}`),
        },
        share: createFakeShare(),
        // Resolves to { latitude, longitude, accuracyM, isMocked }, or null if denied or timed out.
        location: { getPosition: async () => null },
        camera: { takePhoto: cancelPicker, pickPhoto: cancelPicker },
        // `pickDocument(kind)` takes 'attachment' or 'spreadsheet'.
        documentPicker: { pickDocument: cancelPicker },
    };
};
