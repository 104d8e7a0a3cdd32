import { createCustomer, createIssuedInvoice } from '../../test/support/accounting';
import { createTestOrganization } from '../../test/support/clients';
import { createStoreFixture } from '../../test/support/storeFixture';
import { setUpTestApi } from '../../test/support/testApi';
import {
    EVICTION_MARGIN,
    MAX_RECORDS_PER_RESOURCE,
    MAX_STORED_RESPONSES,
} from '../config/storeLimits';
import { ignoreRequestError } from '../services/RequestError';
import { selectResponse, storeResponse } from './cache.slice';
import { receiveRecords } from './cache.thunks';
import { loadListPage, loadRecord } from './reads.thunks';
import { selectRecordsById } from './records.selectors';
import { selectCacheScope } from './session.slice';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const getStoredNames = (tablet) =>
    tablet
        .getCustomers()
        .map(({ name }) => name)
        .sort();

const receiveCustomers = (tablet, result) =>
    tablet.dispatch(
        receiveRecords({
            scope: selectCacheScope(tablet.getState()),
            resourceName: 'customers',
            ...result,
        }),
    );

test('a list that was never opened is loaded in the background', async () => {
    const invoice = await createIssuedInvoice(admin);

    const tablet = await createStoreFixture(admin);

    expect(selectRecordsById(tablet.getState(), 'invoices')).toHaveProperty(invoice.id);
});

test('a slower read restores a record that only left a filtered list', async () => {
    const customer = await createCustomer(admin, { name: 'A' });
    const tablet = await createStoreFixture(admin);
    receiveCustomers(tablet, { sequence: 1002, removedIds: [customer.id], isFiltered: true });

    receiveCustomers(tablet, { sequence: 1001, records: [customer] });

    expect(getStoredNames(tablet)).toEqual(['A']);
});

test('a 404 evicts the record', async () => {
    const customer = await createCustomer(admin);
    const tablet = await createStoreFixture(admin);
    await admin.delete(`/customers/${customer.id}`);

    await tablet.dispatch(loadRecord('customers', customer.id)).catch(ignoreRequestError);

    expect(tablet.getCustomers()).toEqual([]);
});

test.each([
    ['a complete list evicts every deleted record', 50, ['A', 'C', 'D']],
    ['a first page evicts only within its range', 2, ['A', 'C', 'D', 'E']],
])('%s', async (description, limit, expectedNames) => {
    const customers = await Promise.all(
        [...'ABCDE'].map((name) => createCustomer(admin, { name })),
    );
    const tablet = await createStoreFixture(admin);
    await admin.delete(`/customers/${customers[1].id}`);
    await admin.delete(`/customers/${customers[4].id}`);

    await tablet.dispatch(loadListPage('customers', { limit }));

    expect(getStoredNames(tablet)).toEqual(expectedNames);
});

test('a response to an earlier read does not replace a confirmed write', async () => {
    const customer = await createCustomer(admin, { name: 'Old' });
    const tablet = await createStoreFixture(admin);
    await tablet.editCustomer(customer, { name: 'New' });

    receiveCustomers(tablet, { records: [customer], sequence: 1 });

    expect(getStoredNames(tablet)).toEqual(['New']);
});

test('a resource past its eviction margin evicts its last records in sort order', async () => {
    const tablet = await createStoreFixture(admin);
    const buildCustomers = (name, count) =>
        Array.from({ length: count }, (_, index) => ({ id: `${name}-${index}`, name }));
    receiveCustomers(tablet, { records: buildCustomers('Zenith', EVICTION_MARGIN + 1) });
    receiveCustomers(tablet, { records: buildCustomers('Middle', MAX_RECORDS_PER_RESOURCE - 1) });

    receiveCustomers(tablet, { records: [{ id: 'new', name: 'Apex' }] });

    expect([...new Set(getStoredNames(tablet))]).toEqual(['Apex', 'Middle']);
});

test('one response past the limit evicts the oldest', async () => {
    const tablet = await createStoreFixture(admin);
    const scope = selectCacheScope(tablet.getState());

    for (let index = 0; index <= MAX_STORED_RESPONSES; index += 1) {
        tablet.dispatch(
            storeResponse({
                scope,
                url: `/${index}`,
                data: index,
                loadedAt: new Date(index).toISOString(),
            }),
        );
    }

    expect(['/0', '/1'].map((url) => selectResponse(tablet.getState(), url)?.data)).toEqual([
        undefined,
        1,
    ]);
});
