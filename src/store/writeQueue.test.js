import { createRandomGenerator } from '../../dev/createRandomGenerator';
import { createCustomer } from '../../test/support/accounting';
import { createTestOrganization, readBody } from '../../test/support/clients';
import {
    createStoreFixture,
    FAST_RETRIES,
    listCustomerNames,
    NO_RETRIES,
} from '../../test/support/storeFixture';
import { setUpTestApi } from '../../test/support/testApi';
import { emitAppState } from '../../test/support/testDevice';
import { waitUntil } from '../../test/support/waitUntil';
import {
    createRecord,
    deleteRecord,
    discardWrite,
    resolveConflict,
    retryWrite,
    updateRecord,
} from './writes.thunks';

const LINES = [{ desc: 'Survey', qty: 2, unitPrice: 5000 }];

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const createOfflineTablet = async (deviceConfig = NO_RETRIES) => {
    const tablet = await createStoreFixture(admin, deviceConfig);
    tablet.link.disconnect();
    return tablet;
};

const addInvoice = (tablet, customer) =>
    tablet.dispatch(createRecord('invoices', { customerId: customer.id, lines: LINES }));

describe('offline', () => {
    test('a create shows at once as pending', async () => {
        const tablet = await createOfflineTablet();

        await tablet.addCustomer('Padma');

        expect(tablet.getCustomers()).toMatchObject([{ name: 'Padma', syncStatus: 'pending' }]);
    });

    test('a delete hides the record at once', async () => {
        const customer = await createCustomer(admin);
        const tablet = await createOfflineTablet();

        await tablet.dispatch(deleteRecord('customers', customer));

        expect(tablet.getCustomers()).toEqual([]);
    });

    test('a pending invoice shows its total and its pending customer’s name', async () => {
        const tablet = await createOfflineTablet();
        const { record: customer } = await tablet.addCustomer('Padma');

        const { record: invoice } = await addInvoice(tablet, customer);

        expect(invoice).toMatchObject({ total: 10000, customerName: 'Padma', status: 'draft' });
    });

    test('a pending write survives a restart', async () => {
        const tablet = await createOfflineTablet();
        await tablet.addCustomer('Padma');

        await tablet.restartStore();

        expect(tablet.getCustomers()).toMatchObject([{ name: 'Padma', syncStatus: 'pending' }]);
    });
});

describe('replay', () => {
    test('on reconnect, a record’s create, edit and reference arrive in order', async () => {
        const tablet = await createOfflineTablet();
        const { record: customer } = await tablet.addCustomer('Padma');
        await tablet.editCustomer(customer, { name: 'Padma Textiles' });
        await addInvoice(tablet, customer);

        tablet.link.reconnect();
        await tablet.waitUntilSent();

        expect((await readBody(admin.get('/invoices'))).items).toMatchObject([
            { customerName: 'Padma Textiles' },
        ]);
    });

    test('starts on return to the foreground', async () => {
        const tablet = await createOfflineTablet();
        await tablet.addCustomer('Padma');
        tablet.link.clearFaults();

        emitAppState('active');
        await tablet.waitUntilSent();

        expect(await listCustomerNames(admin)).toEqual(['Padma']);
    });

    test('a second edit does not conflict with the server’s normalization of the first', async () => {
        const tablet = await createOfflineTablet();
        const { record: customer } = await tablet.addCustomer('  Padma  ');
        await tablet.editCustomer(customer, { name: 'Jamuna' });

        tablet.link.reconnect();
        await tablet.waitUntilSent();

        expect(await listCustomerNames(admin)).toEqual(['Jamuna']);
    });

    test('a write whose response was lost is applied once', async () => {
        const tablet = await createStoreFixture(admin, FAST_RETRIES);
        tablet.link.addFault({ kind: 'drop_response', method: 'POST', count: 1 });

        await tablet.addCustomer('Padma');
        await tablet.waitUntilSent();

        expect(tablet.getFailedWrites()).toEqual([]);
        expect(await listCustomerNames(admin)).toEqual(['Padma']);
    });

    test('1,000 writes arrive across a restart and randomly dropped responses', async () => {
        const getRandomNumber = createRandomGenerator(1).getNumber;
        const tablet = await createOfflineTablet({ ...FAST_RETRIES, getRandomNumber });
        const expectedNames = Array.from({ length: 500 }, (_, index) => `Edited ${1000 + index}`);
        for (const name of expectedNames) {
            const { record } = await tablet.addCustomer(`Before ${name}`);
            await tablet.editCustomer(record, { name });
        }

        tablet.link.reconnect();
        tablet.link.addFault({ kind: 'drop_response', probability: 0.15 });
        await waitUntil(() => tablet.getPendingWrites().length < 600);
        await tablet.restartStore();
        await tablet.waitUntilSent();

        expect(tablet.getFailedWrites()).toEqual([]);
        expect(await listCustomerNames(admin)).toEqual(expectedNames);
    });
});

describe('refusals', () => {
    const refuseWrites = (tablet, status, count) =>
        tablet.link.addFault({ kind: 'status', status, method: 'POST', count });

    test.each([403, 404, 409, 413, 422])('status %i flags the write', async (status) => {
        const tablet = await createStoreFixture(admin);
        refuseWrites(tablet, status, 1);

        await tablet.addCustomer('Refused');

        expect(tablet.getFailedWrites()).toMatchObject([
            { body: { name: 'Refused' }, error: { status } },
        ]);
    });

    test('the write after a flagged one is sent', async () => {
        const tablet = await createStoreFixture(admin);
        refuseWrites(tablet, 422, 1);

        await Promise.all([tablet.addCustomer('Refused'), tablet.addCustomer('Accepted')]);

        expect(await listCustomerNames(admin)).toEqual(['Accepted']);
    });

    test.each([
        ['status 429', { kind: 'status', status: 429 }],
        ['a network error', { kind: 'drop_request' }],
    ])('%s is retried without limit', async (description, fault) => {
        const tablet = await createStoreFixture(admin, FAST_RETRIES);
        tablet.link.addFault({ ...fault, method: 'POST', count: 20 });

        await tablet.addCustomer('Padma');
        await tablet.waitUntilSent();

        expect(await listCustomerNames(admin)).toEqual(['Padma']);
    });

    test.each([
        [5, 0],
        [6, 1],
    ])('%i responses of status 500 flag %i writes', async (responseCount, expectedCount) => {
        const tablet = await createStoreFixture(admin, FAST_RETRIES);
        refuseWrites(tablet, 500, responseCount);

        await tablet.addCustomer('Padma');
        await tablet.waitUntilSent();

        expect(tablet.getFailedWrites()).toHaveLength(expectedCount);
    });

    describe('with an invoice for a refused customer', () => {
        let tablet;

        beforeEach(async () => {
            tablet = await createStoreFixture(admin);
            refuseWrites(tablet, 422, 1);
            const { failedWrite } = await tablet.addCustomer('Padma');
            await addInvoice(tablet, failedWrite.body);
        });

        test('the invoice is flagged too', () => {
            expect(tablet.getFailedWrites()[1].error.code).toBe('dependency_failed');
        });

        test('retrying the customer also sends the invoice', async () => {
            await tablet.dispatch(retryWrite(tablet.getFailedWrites()[0]));

            expect((await readBody(admin.get('/invoices'))).items).toHaveLength(1);
        });

        test('discarding the customer also discards the invoice', async () => {
            await tablet.dispatch(discardWrite(tablet.getFailedWrites()[0]));

            expect(tablet.getFailedWrites()).toEqual([]);
        });
    });
});

describe('two tablets', () => {
    let customer;
    let secondTablet;

    beforeEach(async () => {
        customer = await createCustomer(admin, { name: 'Original' });
        const firstTablet = await createStoreFixture(admin);
        secondTablet = await createStoreFixture(admin);
        await firstTablet.editCustomer(customer, { name: 'First' });
    });

    const getStoredCustomer = () => readBody(admin.get(`/customers/${customer.id}`));

    test('edits of different fields both apply', async () => {
        await secondTablet.dispatch(
            updateRecord('customers', customer, { name: 'Original', industry: 'Retail' }),
        );

        expect(await getStoredCustomer()).toMatchObject({ name: 'First', industry: 'Retail' });
    });

    test.each([
        [['name'], 'Second'],
        [[], 'First'],
    ])('resolving a conflict with keptFields %j stores "%s"', async (keptFields, expectedName) => {
        const { failedWrite } = await secondTablet.editCustomer(customer, {
            name: 'Second',
            industry: 'Retail',
        });

        await secondTablet.dispatch(resolveConflict(failedWrite, keptFields));

        expect(await getStoredCustomer()).toMatchObject({ name: expectedName, industry: 'Retail' });
    });
});
