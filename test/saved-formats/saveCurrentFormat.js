// `npm run save-format` saves this version's format. It runs under Jest, which the app's store needs.
import { execFileSync } from 'node:child_process';

import { pickFields } from '@firmstead/domain/objects';
import { version } from '../../package.json';
import { createRecord, deleteRecord } from '../../src/store/writes.thunks';
import { PDF_CONTENT } from '../support/attachments';
import { readBody } from '../support/clients';
import { createPopulatedOrganization } from '../support/populatedOrganization';
import { createStoreFixture, NO_RETRIES } from '../support/storeFixture';
import { setUpTestApi } from '../support/testApi';
import { writeSavedFormat } from './savedFormats';

const REPORT_URLS = [
    '/reports/trial-balance?to=2026-12-31',
    '/reports/balance-sheet?to=2026-12-31',
    '/reports/profit-and-loss?from=2026-01-01&to=2026-12-31',
    '/reports/cash-flow?from=2026-01-01&to=2026-12-31',
];

const api = setUpTestApi();

/** Leaves one failed write, and a pending create, edit, delete and upload. */
const fillWriteQueue = async (tablet, records) => {
    const { files } = tablet.device;
    await tablet.addCustomer('');
    tablet.link.disconnect();
    await tablet.addCustomer('Added offline');
    await tablet.editCustomer(records.customers[0], { name: 'Renamed offline' });
    await tablet.dispatch(deleteRecord('contacts', records.contacts[0]));
    const uri = await files.writeCacheFile('Offline.pdf', PDF_CONTENT);
    const file = await files.storeFile({ uri, name: 'Offline.pdf', type: 'application/pdf' });
    await tablet.dispatch(createRecord('attachments', { ownerResource: 'obligations' }, { file }));
};

const readResponses = async (admin, records) => {
    const recordUrls = Object.entries(records).flatMap(([resourceName, items]) =>
        items.map(({ id }) => `/${resourceName}/${id}`),
    );
    const readEntry = async (url) => [url, await readBody(admin.get(url))];
    return Promise.all([...recordUrls, ...REPORT_URLS].map(readEntry));
};

// Lines that start with a backslash are commands for psql, which a plain connection rejects.
const dumpDatabase = () =>
    execFileSync('pg_dump', [
        '--inserts',
        '--no-owner',
        '--no-privileges',
        '--no-comments',
        process.env.TEST_DATABASE_URL,
    ])
        .toString()
        .replace(/^\\.*$/gm, '');

const encodeFile = async ([uri, blob]) => [
    uri,
    Buffer.from(await blob.arrayBuffer()).toString('base64'),
];

test(`saves the format of version ${version}`, async () => {
    const { admin, records } = await createPopulatedOrganization(api, 'Meghna');
    const tablet = await createStoreFixture(admin, NO_RETRIES);
    await fillWriteQueue(tablet, records);
    const storage = await tablet.device.storage.openStorage();

    writeSavedFormat(version, {
        savedAt: api.getNow(),
        databaseSql: dumpDatabase(),
        storageEntries: storage.getAllKeys().map((key) => [key, storage.getItem(key)]),
        files: await Promise.all([...tablet.device.files.blobsByUri].map(encodeFile)),
        admin: pickFields(admin, ['tokens', 'user', 'organization']),
        responses: await readResponses(admin, records),
    });
});
