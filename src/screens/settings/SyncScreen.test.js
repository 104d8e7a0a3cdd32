import { act, screen, waitFor } from '@testing-library/react-native';

import { createCustomer, createPostedEntry } from '../../../test/support/accounting';
import { createTestOrganization } from '../../../test/support/clients';
import { listCustomerNames, NO_RETRIES } from '../../../test/support/storeFixture';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pressButtons,
    pressRadio,
    restartApp,
} from '../../../test/support/testApp';
import { fillStorage } from '../../../test/support/testDevice';

const api = setUpTestApi();
let admin;
let customer;
let device;

beforeEach(async () => {
    api.setNow('2027-01-08T09:42:00+06:00');
    admin = await createTestOrganization(api);
    customer = await createCustomer(admin, { name: 'Padma' });
    device = await launchApp(admin, NO_RETRIES);
    await pressButtons('CRM', 'Padma');
});

const renameCustomer = async (name) => {
    await pressButtons('Edit');
    await fillFields({ Name: name });
    await pressButtons('Save');
};

const rejectNextPatch = (status) =>
    device.link.addFault({ kind: 'status', status, method: 'PATCH', count: 1 });

const queueRename = async (name) => {
    device.link.addFault({ kind: 'drop_request' });
    // A late response to an earlier read would mark the app as online, and remove the banner.
    await waitFor(() => expect(device.link.requests.every(({ res }) => res.closed)).toBe(true));
    await renameCustomer(name);
    await screen.findByText('1 change pending');
};

describe('reading without a connection', () => {
    test('a cold start shows the stored list and its age', async () => {
        device.link.disconnect();
        api.setNow('2027-01-10T12:00:00+06:00');

        await restartApp(device);
        await pressButtons('CRM');

        expect(
            await screen.findByText(/Showing what was loaded on 8 Jan at 9:4\d/),
        ).toBeOnTheScreen();
        expect(screen.getByText('Padma')).toBeOnTheScreen();
    });

    test('an open record shows the time of its own latest load', async () => {
        api.setNow('2027-01-08T09:52:00+06:00');
        await createCustomer(admin, { name: 'Jamuna' });
        await pressButtons('Home', 'CRM', 'Jamuna');
        await screen.findByRole('heading', { name: 'Jamuna' });
        device.link.addFault({ kind: 'status', pathPrefix: '/customers/' });
        await act(async () => device.network.emitStatus(true));

        expect(await screen.findByText(/Showing what was loaded at 9:5\d/)).toBeOnTheScreen();
    });

    test('search filters the stored records', async () => {
        device.link.disconnect();

        await fillFields({ 'Search customers': 'jamuna' });

        expect(await screen.findByText(/Nothing matches/)).toBeOnTheScreen();
    });

    test('a report that was loaded stays readable after a restart', async () => {
        await createPostedEntry(admin, { amount: 700 });
        await pressButtons('Accounting', 'Reports');
        await screen.findByLabelText(/^Total: /);
        device.link.disconnect();

        await restartApp(device);
        await pressButtons('Accounting', 'Reports');

        expect(await screen.findByLabelText('Total: debit 7.00, credit 7.00')).toBeOnTheScreen();
    });

    test('a report that was never loaded shows an offline message', async () => {
        device.link.disconnect();

        await pressButtons('Accounting', 'Reports');

        expect(await screen.findByText(/hasn’t been loaded on this device/)).toBeOnTheScreen();
    });

    test('the banner states no load time above a failed load', async () => {
        await pressButtons('Settings', /Audit log/);
        await screen.findByText('Added customer: Padma');
        device.link.disconnect();
        await pressButtons('Retry');
        await screen.findByText(/Showing what was loaded/);

        await pressButtons('Action', 'Deleted');
        await screen.findByText(/hasn’t been loaded on this device/);

        await waitFor(() => expect(screen.queryByText(/Showing what was loaded/)).toBeNull());
    });

    test('a request that times out shows the retry banner', async () => {
        device.config.requestTimeoutMs = 300;
        device.link.addFault({ kind: 'delay', delayMs: 600_000 });

        await pressButtons('Members');

        expect(await screen.findByText('Firmstead isn’t answering.')).toBeOnTheScreen();
    });
});

describe('rejected online writes', () => {
    test.each([
        [422, 'The server refused this value.'],
        [403, /Your role doesn’t allow this/],
    ])('status %i shows in the form', async (status, expectedText) => {
        rejectNextPatch(status);

        await renameCustomer('Jamuna');

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    test('a conflict shows both values and keeps the chosen one', async () => {
        await pressButtons('Edit');
        await admin.patch(`/customers/${customer.id}`, { name: 'Their name' });
        await fillFields({ Name: 'My name' });
        await pressButtons('Save');
        expect(await screen.findByText('Their name')).toBeOnTheScreen();

        await pressRadio('My name');
        await pressButtons('Keep selected');

        await waitFor(async () => expect(await listCustomerNames(admin)).toEqual(['My name']));
    });
});

describe('write queue', () => {
    test('Retry on the banner sends a pending write', async () => {
        await queueRename('Jamuna');
        device.link.clearFaults();

        await pressButtons('Retry');

        expect(await screen.findByText('All changes saved')).toBeOnTheScreen();
    });

    test('the sync list names a pending write', async () => {
        await queueRename('Jamuna');

        await pressButtons('1 change pending');

        expect(await screen.findByText('Edit customer: Jamuna')).toBeOnTheScreen();
    });

    test('with no organization open, the sync list names a write’s organization', async () => {
        await queueRename('Jamuna');
        device.link.reconnect();
        rejectNextPatch(422);
        await screen.findByRole('button', { name: 'Review' });

        await pressButtons('Settings', 'Switch firm', 'Review');

        expect(await screen.findByText(/made .* in Meghna Builders$/)).toBeOnTheScreen();
    });

    test('with no organization open, the sync list names a referenced record', async () => {
        device.link.addFault({ kind: 'drop_request' });
        await pressButtons('New deal');
        await fillFields({ Title: 'Roof' });
        await pressButtons('Save');
        await screen.findByText('1 change pending');
        device.link.reconnect();
        device.link.addFault({ kind: 'status', status: 422, method: 'POST', count: 1 });
        await screen.findByRole('button', { name: 'Review' });

        await pressButtons('Settings', 'Switch firm', 'Review');

        expect(await screen.findByText('Customer: Padma')).toBeOnTheScreen();
    });

    test('Discard removes a pending write', async () => {
        await queueRename('Jamuna');

        await pressButtons('1 change pending', 'Discard', 'Discard');

        expect(await screen.findByText('All changes saved')).toBeOnTheScreen();
    });

    test('Correct reopens a failed write with its values', async () => {
        await queueRename('Jamuna');
        device.link.reconnect();
        rejectNextPatch(422);

        await pressButtons('Review', 'Correct');

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Jamuna');
    });

    test('a corrected write replaces the failed one', async () => {
        await queueRename('Jamuna');
        device.link.reconnect();
        rejectNextPatch(422);

        await pressButtons('Review', 'Correct');
        await fillFields({ Name: 'Corrected' });
        await pressButtons('Save');

        expect(await screen.findByText('All changes saved')).toBeOnTheScreen();
        expect(await listCustomerNames(admin)).toEqual(['Corrected']);
    });

    test('signing out warns about a pending write', async () => {
        await queueRename('Jamuna');

        await pressButtons('Settings', 'Sign out');

        expect(await screen.findByText('Sign out with 1 unsent change?')).toBeOnTheScreen();
    });
});

describe('saving with full storage', () => {
    beforeEach(async () => {
        await fillStorage(device);
        await renameCustomer('Padma Textiles');
    });

    test('shows a storage error', async () => {
        expect(await screen.findByText(/out of storage, so nothing was saved/)).toBeOnTheScreen();
    });

    test('keeps the form’s values', async () => {
        await screen.findByText(/out of storage/);

        expect(screen.getByDisplayValue('Padma Textiles')).toBeOnTheScreen();
    });
});
