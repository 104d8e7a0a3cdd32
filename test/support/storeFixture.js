// A signed-in store on a test device, with shorthands for the customer writes that sync tests use.
import { selectRecordsById } from '../../src/store/records.selectors';
import { resumeSync } from '../../src/store/sync.thunks';
import { selectFailedWrites, selectPendingWrites } from '../../src/store/writeQueue.slice';
import { createRecord, updateRecord } from '../../src/store/writes.thunks';
import { readBody } from './clients';
import { createTestDevice } from './testDevice';
import { closeStore, openStore, storeSession } from './testStore';
import { waitUntil } from './waitUntil';

export const FAST_RETRIES = { minRetryDelayMs: 1, maxRetryDelayMs: 4 };
export const NO_RETRIES = { minRetryDelayMs: 3_600_000 };

export const createStoreFixture = async (client, deviceConfig) => {
    const device = await createTestDevice(client.api, deviceConfig);
    await storeSession(device, client);
    let store = await openStore(device);
    await store.dispatch(resumeSync());

    const getPendingWrites = () => selectPendingWrites(store.getState());
    return {
        device,
        link: device.link,
        dispatch: (action) => store.dispatch(action),
        getState: () => store.getState(),
        getCustomers: () => Object.values(selectRecordsById(store.getState(), 'customers')),
        getPendingWrites,
        getFailedWrites: () => selectFailedWrites(store.getState()),
        addCustomer: (name) => store.dispatch(createRecord('customers', { name })),
        editCustomer: (customer, values) =>
            store.dispatch(updateRecord('customers', customer, values)),
        waitUntilSent: () => waitUntil(() => getPendingWrites().length === 0),
        restartStore: async () => {
            closeStore(store);
            store = await openStore(device);
        },
    };
};

export const listCustomerNames = async (client, cursor) => {
    const { items, nextCursor } = await readBody(client.get('/customers', { limit: 500, cursor }));
    const laterNames = nextCursor ? await listCustomerNames(client, nextCursor) : [];
    return [...items.map(({ name }) => name), ...laterNames];
};
