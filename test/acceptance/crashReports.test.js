import { screen } from '@testing-library/react-native';

import { createCustomer } from '../support/accounting';
import { createTestOrganization } from '../support/clients';
import { setUpTestApi } from '../support/testApi';
import {
    fillFields,
    pressButtons,
    renderApp,
    resizeWindow,
    WINDOW_SIZES,
} from '../support/testApp';
import { createTestCrashReporter } from '../support/testCrashReporter';
import { createTestDevice } from '../support/testDevice';
import { storeSession } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const CUSTOMER_FIELDS = {
    name: 'Lakeview Clinic',
    address: '14 Gulshan Avenue',
    taxNumber: 'BIN-99887766',
};

const api = setUpTestApi();

/** Makes the next render throw `error`, by way of the clock that every screen reads. */
const crashApp = async (device, error) => {
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const clockSpy = jest.spyOn(device.clock, 'getNow').mockImplementation(() => {
        throw error;
    });
    await resizeWindow(WINDOW_SIZES.portrait);
    await screen.findByText('Something went wrong');
    clockSpy.mockRestore();
    consoleSpy.mockClear();
};

const launchOnCustomer = async (adapters) => {
    const admin = await createTestOrganization(api);
    const customer = await createCustomer(admin, CUSTOMER_FIELDS);
    const device = { ...(await createTestDevice(api)), ...adapters };
    await storeSession(device, admin);
    await renderApp(device);
    await pressButtons('CRM');
    await screen.findByText(customer.name);

    // These requests fail, so that their URLs, with the id and the search text, reach breadcrumbs.
    device.link.addFault({ kind: 'status', status: 500, pathPrefix: '/customers' });
    await pressButtons(customer.name);
    await screen.findByText(customer.address, { exact: false });
    await fillFields({ 'Search customers': 'Lakeview' });
    await waitUntil(() =>
        device.link.requests.some((request) => request.originalUrl.includes('Lakeview')),
    );
    return { admin, customer, device };
};

const crashOnCustomer = async () => {
    const { crashReporter, readEnvelopes } = createTestCrashReporter();
    const { admin, customer, device } = await launchOnCustomer({ crashReporter });
    await crashApp(device, new TypeError(`cannot render ${JSON.stringify(customer, null, 2)}`));
    return { admin, customer, payload: JSON.stringify(await readEnvelopes()) };
};

test('sends Sentry no user content after a crash on a screen of customer data', async () => {
    const { admin, customer, payload } = await crashOnCustomer();

    const userContent = [
        'Lakeview',
        customer.address,
        customer.taxNumber,
        customer.id,
        admin.user.email,
        admin.organization.name,
        admin.tokens.sessionToken,
    ];
    expect(userContent.filter((text) => payload.includes(text))).toEqual([]);
});

test('sends Sentry the error type, the route name and the request pattern', async () => {
    const { payload } = await crashOnCustomer();

    expect(payload).toContain('"type":"TypeError"');
    expect(payload).toContain('"to":"Customers"');
    expect(payload).toContain('"url":"/customers/:id"');
});

test('returns to Home from the crash screen', async () => {
    const { device } = await launchOnCustomer();
    await crashApp(device, new Error('render failed'));

    await pressButtons('Back to Home');

    expect(await screen.findByText(/^Good (morning|afternoon|evening)/)).toBeOnTheScreen();
});
