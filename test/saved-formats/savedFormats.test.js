// The current code opens what each release saved. "MD5 checksum failed" means that a migration was
// edited after that release: add a new migration instead, or, before the release, `npm run save-format`.
import pg from 'pg';

import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { selectRecordsById } from '../../src/store/records.selectors';
import { selectFailedWrites, selectPendingWrites } from '../../src/store/writeQueue.slice';
import { createIssuedInvoice } from '../support/accounting';
import { PDF_CONTENT } from '../support/attachments';
import { createClient, listItems, readBody } from '../support/clients';
import { setUpScratchDatabase } from '../support/scratchDatabase';
import { listCustomerNames } from '../support/storeFixture';
import { setUpTestApi } from '../support/testApi';
import { createTestDevice } from '../support/testDevice';
import { openStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';
import { listSavedFormats, readSavedFormat } from './savedFormats';

/** Registers the hooks that serve the saved database, migrated, with the clock at `savedAt`. */
const setUpRestoredApi = ({ databaseSql, savedAt }) => {
    const databaseUrl = setUpScratchDatabase();
    const api = setUpTestApi(databaseUrl);
    beforeAll(async () => {
        const client = new pg.Client(databaseUrl);
        await client.connect();
        await client.query(databaseSql).finally(() => client.end());
        await migrateDatabase(databaseUrl);
    });
    beforeEach(() => api.setNow(savedAt));
    return api;
};

const restoreDevice = async (api, { storageEntries, files, admin }) => {
    const device = await createTestDevice(api);
    const storage = await device.storage.openStorage();
    storageEntries.forEach(([key, value]) => storage.setItem(key, value));
    for (const [uri, content] of files) {
        device.files.blobsByUri.set(uri, new Blob([Buffer.from(content, 'base64')]));
    }
    await device.keychain.writeTokens({ ...admin.tokens, userId: admin.user.id });
    return device;
};

describe.each(listSavedFormats())('reading %s', (fileName) => {
    const savedFormat = readSavedFormat(fileName);
    const api = setUpRestoredApi(savedFormat);
    const admin = createClient(api, savedFormat.admin);

    test('every record and report has its saved values', async () => {
        const readEntry = async ([url]) => [url, await readBody(admin.get(url))];

        const responses = await Promise.all(savedFormat.responses.map(readEntry));

        expect(responses).toMatchObject(savedFormat.responses);
    });

    test('an attachment has its saved content', async () => {
        const [obligation] = await listItems(admin, '/obligations');

        expect(await readBody(admin.get(obligation.fileUrl))).toEqual(PDF_CONTENT);
    });

    test('the offline device shows its records with the pending writes applied', async () => {
        const device = await restoreDevice(api, savedFormat);
        device.link.disconnect();

        const store = await openStore(device);

        expect(Object.values(selectRecordsById(store.getState(), 'customers'))).toMatchObject([
            { name: 'Renamed offline', balance: 2800, syncStatus: 'pending' },
            { name: 'Added offline', syncStatus: 'pending' },
        ]);
    });
});

describe.each(listSavedFormats())('writing to %s', (fileName) => {
    const savedFormat = readSavedFormat(fileName);
    const api = setUpRestoredApi(savedFormat);
    const admin = createClient(api, savedFormat.admin);

    const syncRestoredDevice = async () => {
        const store = await openStore(await restoreDevice(api, savedFormat));
        await waitUntil(() => selectPendingWrites(store.getState()).length === 0);
        return store;
    };

    test('the device sends its pending writes', async () => {
        await syncRestoredDevice();

        expect(await listCustomerNames(admin)).toEqual(['Added offline', 'Renamed offline']);
        expect(await listItems(admin, '/contacts')).toEqual([]);
        expect((await listItems(admin, '/attachments'))[0].name).toBe('Offline.pdf');
    });

    test('the device keeps its failed write', async () => {
        const store = await syncRestoredDevice();

        expect(selectFailedWrites(store.getState())).toMatchObject([{ body: { name: '' } }]);
    });

    test('invoice numbers continue', async () => {
        const [{ id: customerId }] = await listItems(admin, '/customers');

        const invoice = await createIssuedInvoice(admin, { customerId });

        expect(invoice.number).toMatch(/^INV-0*2$/);
    });
});
