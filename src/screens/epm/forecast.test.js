import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBudget } from '../../../test/support/accounting';
import { readSharedFile } from '../../../test/support/attachments';
import { createTestOrganization } from '../../../test/support/clients';
import { postMonthlyIncome } from '../../../test/support/epm';
import { setUpTestApi } from '../../../test/support/testApi';
import { launchApp, pressButtons, pressMenuItem, renderApp } from '../../../test/support/testApp';
import { createTestDevice } from '../../../test/support/testDevice';
import { storeSession } from '../../../test/support/testStore';

const api = setUpTestApi();
let admin;

const openForecast = async () => {
    const device = await launchApp(admin);
    await pressButtons('Performance', 'Forecast');
    await screen.findByText('June 2027');
    return device;
};

beforeEach(async () => {
    api.setNow('2027-01-08T10:00:00+06:00');
    admin = await createTestOrganization(api, { fiscalStartMonth: 1 });
    await postMonthlyIncome(admin, { '2026-10': 30000, '2026-11': 20000, '2026-12': 10000 });
});

test('touching the chart shows that month’s amount', async () => {
    await openForecast();
    fireEvent(screen.getByTestId('forecast-chart'), 'layout', {
        nativeEvent: { layout: { width: 800 } },
    });

    fireEvent(await screen.findByRole('img'), 'responderGrant', { nativeEvent: { locationX: 60 } });

    expect(await screen.findByText('Actual 300.00')).toBeOnTheScreen();
});

test('adds a month while offline', async () => {
    (await openForecast()).link.disconnect();

    await pressButtons('More months');

    expect(await screen.findByText('July 2027')).toBeOnTheScreen();
});

test('says what an account group without postings needs', async () => {
    await openForecast();

    await pressButtons('Account group', 'All expenses');

    expect(
        await screen.findByText(/needs postings in 3 of the last 12 full months/),
    ).toBeOnTheScreen();
});

test('reports that the account groups failed to load', async () => {
    const device = await createTestDevice(api);
    device.link.addFault({ kind: 'status', pathPrefix: '/accounts' });
    await storeSession(device, admin);
    await renderApp(device);

    await pressButtons('Performance', 'Forecast');

    expect(await screen.findByText(/^The accounts couldn’t be loaded/)).toBeOnTheScreen();
});

test('the CSV leaves a month without a budget empty', async () => {
    await createBudget(admin, { account: 'Income', fiscalYear: 2027, amount: 5000 });
    const device = await openForecast();

    await pressMenuItem('Share as CSV', 'Export');

    const { text } = await waitFor(() => readSharedFile(device));
    expect(text).toContain('December 2026,100.00,,,\r\nJanuary 2027,,0.00,50.00,-50.00\r\n');
});
