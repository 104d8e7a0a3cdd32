// The fake device, backed by the browser where that makes the preview more useful.
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeKeychain } from '../fakes/createFakeKeychain';
import FakeDateTimePickerDialog from '../fakes/FakeDateTimePickerDialog';
import FakeRichTextEditor from '../fakes/FakeRichTextEditor';
import { createBrowserFiles } from './createBrowserFiles';
import { createBrowserPickers } from './createBrowserPickers';
import { createBrowserSharing } from './createBrowserSharing';

const createBrowserStorage = (prefix) => ({
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
        Object.keys(localStorage)
            .filter((key) => key.startsWith(prefix))
            .map((key) => key.slice(prefix.length)),
});

export const createPreviewDevice = (apiUrl) => {
    const device = createFakeDevice({
        apiUrl,
        region: new Intl.Locale(navigator.language).region,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    window.addEventListener('online', () => device.network.emitStatus(true));
    window.addEventListener('offline', () => device.network.emitStatus(false));

    const files = createBrowserFiles();
    return {
        ...device,
        ...createBrowserPickers(files),
        ...createBrowserSharing(files),
        files,
        storage: { openStorage: async () => createBrowserStorage('store:') },
        keychain: createFakeKeychain(createBrowserStorage('keychain:')),
        DateTimePickerDialog: FakeDateTimePickerDialog,
        RichTextEditor: FakeRichTextEditor,
    };
};
