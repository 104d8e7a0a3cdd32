import { createCustomer, createIssuedInvoice } from '../../test/support/accounting';
import { createTestMember, createTestOrganization, listItems } from '../../test/support/clients';
import {
    createStoreFixture,
    FAST_RETRIES,
    listCustomerNames,
} from '../../test/support/storeFixture';
import { setUpTestApi } from '../../test/support/testApi';
import { fillStorage } from '../../test/support/testDevice';
import { waitUntil } from '../../test/support/waitUntil';
import { ignoreRequestError } from '../services/RequestError';
import { runCommand } from './commands.thunks';
import { loadListPage } from './reads.thunks';
import { createRecord } from './writes.thunks';

const api = setUpTestApi();
let admin;
let tablet;

beforeEach(async () => {
    admin = await createTestOrganization(api);
    tablet = await createStoreFixture(admin, FAST_RETRIES);
});

const correctCustomer = (values) =>
    tablet.dispatch(
        createRecord('customers', values, { replacedWrite: tablet.getFailedWrites()[0] }),
    );

describe('with full storage', () => {
    const sendQueuedWriteWithFullStorage = async () => {
        tablet.link.disconnect();
        await tablet.addCustomer('Padma');
        const setItemSpy = await fillStorage(tablet.device);
        tablet.link.reconnect();
        await tablet.waitUntilSent();
        return setItemSpy;
    };

    test('a new write is rejected and not queued', async () => {
        await fillStorage(tablet.device);

        await expect(tablet.addCustomer('Padma')).rejects.toMatchObject({ code: 'storage_full' });

        expect(tablet.getCustomers()).toEqual([]);
    });

    test('a rejected correction leaves the failed write in place', async () => {
        await tablet.addCustomer('');
        await fillStorage(tablet.device);

        await expect(correctCustomer({ name: 'Padma' })).rejects.toMatchObject({
            code: 'storage_full',
        });

        expect(tablet.getFailedWrites()).toMatchObject([{ body: { name: '' } }]);
    });

    test('a payment is not sent, because its idempotency key cannot be stored', async () => {
        const invoice = await createIssuedInvoice(admin);
        const command = { url: '/payments', body: { invoiceId: invoice.id, amount: 6000 } };
        await fillStorage(tablet.device);

        await expect(tablet.dispatch(runCommand(command))).rejects.toMatchObject({
            code: 'storage_full',
        });

        expect(await listItems(admin, '/payments')).toEqual([]);
    });

    test('a write that was queued earlier is sent', async () => {
        await sendQueuedWriteWithFullStorage();

        expect(await listCustomerNames(admin)).toEqual(['Padma']);
    });

    test('an unsaved record sets isStorageFull', async () => {
        await sendQueuedWriteWithFullStorage();

        expect(tablet.getState().connection.isStorageFull).toBe(true);
    });

    test('an unsaved record is stored once there is space', async () => {
        (await sendQueuedWriteWithFullStorage()).mockRestore();
        tablet.link.disconnect();

        await tablet.addCustomer('Jamuna');
        await tablet.restartStore();

        expect(tablet.getCustomers().map(({ name }) => name)).toEqual(['Padma', 'Jamuna']);
    });

    test('the app launches with its stored records', async () => {
        await tablet.addCustomer('Padma');
        await fillStorage(tablet.device);

        await tablet.restartStore();

        expect(tablet.getCustomers()).toMatchObject([{ name: 'Padma' }]);
    });
});

describe('correcting a failed create', () => {
    test('creates the record when the server had rejected it', async () => {
        await tablet.addCustomer('');

        await correctCustomer({ name: 'Padma' });

        expect(await listCustomerNames(admin)).toEqual(['Padma']);
    });

    test('edits the record when the server had applied it', async () => {
        tablet.link.addFault({ kind: 'drop_response', method: 'POST', count: 1 });
        tablet.link.addFault({ kind: 'status', status: 502, method: 'POST', count: 6 });
        await tablet.addCustomer('Padma');
        await tablet.waitUntilSent();

        const { failedWrite } = await correctCustomer({ name: 'Padma Textiles' });

        expect(failedWrite).toBeUndefined();
        expect(await listCustomerNames(admin)).toEqual(['Padma Textiles']);
    });
});

test('a database outage flags no write', async () => {
    tablet.link.addFault({
        kind: 'status',
        status: 503,
        code: 'database_unavailable',
        method: 'POST',
        count: 20,
    });

    await tablet.addCustomer('Padma');
    await tablet.waitUntilSent();

    expect(await listCustomerNames(admin)).toEqual(['Padma']);
});

test('a write that the device cannot send is flagged, and the queue moves on', async () => {
    tablet.device.files.createUploadPart = () => {
        throw new Error('ENOENT');
    };
    const file = { path: 'missing', name: 'Receipt.pdf' };

    await tablet.dispatch(createRecord('attachments', { ownerResource: 'obligations' }, { file }));
    await tablet.addCustomer('Padma');
    await tablet.waitUntilSent();

    expect(tablet.getFailedWrites()).toMatchObject([{ error: { code: 'device_error' } }]);
    expect(await listCustomerNames(admin)).toEqual(['Padma']);
});

describe('a saved record that is not in the cache', () => {
    test('is returned by an offline edit', async () => {
        tablet.link.disconnect();
        const customer = await createCustomer(admin);

        const { record } = await tablet.editCustomer(customer, { name: 'Jamuna' });

        expect(record).toEqual({ ...customer, name: 'Jamuna' });
    });

    test('is returned by a create whose response reveals a new role', async () => {
        const member = await createTestMember(admin, { role: 'sales' });
        const memberTablet = await createStoreFixture(member);
        await admin.patch(`/memberships/${member.membership.id}`, { role: 'admin' });

        const { record } = await memberTablet.addCustomer('Padma');

        expect(record).toMatchObject({ id: expect.any(String), name: 'Padma' });
    });
});

test('the app is online again after an outage that the network adapter did not report', async () => {
    const checkingTablet = await createStoreFixture(admin, { connectionCheckIntervalMs: 50 });
    const getStatus = () => checkingTablet.getState().connection.status;
    checkingTablet.link.addFault({ kind: 'drop_request' });
    await checkingTablet.dispatch(loadListPage('customers', {})).catch(ignoreRequestError);

    checkingTablet.link.clearFaults();
    await waitUntil(() => getStatus() !== 'offline');

    expect(getStatus()).toBe('online');
});
