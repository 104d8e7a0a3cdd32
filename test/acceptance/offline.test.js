import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createCustomer } from '../support/accounting';
import { createTestOrganization, readBody } from '../support/clients';
import { setUpTestApi } from '../support/testApi';
import { fillFields, launchApp, pressButtons } from '../support/testApp';

const api = setUpTestApi();

test('Acceptance check 11: Offline edit', async () => {
    const admin = await createTestOrganization(api);
    const customer = await createCustomer(admin, { name: 'Lakeview' });
    const device = await launchApp(admin);
    await pressButtons('CRM', 'Lakeview');
    device.link.disconnect();

    await pressButtons('Edit');
    await fillFields({ Name: 'Lakeview Clinic' });
    await pressButtons('Save');
    expect(await screen.findAllByText('Pending')).not.toHaveLength(0);

    device.link.reconnect();
    await waitForElementToBeRemoved(() => screen.queryAllByText('Pending'));
    expect((await readBody(admin.get(`/customers/${customer.id}`))).name).toBe('Lakeview Clinic');
});
