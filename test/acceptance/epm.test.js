import { screen } from '@testing-library/react-native';

import { createTestOrganization } from '../support/clients';
import { postMonthlyIncome } from '../support/epm';
import { setUpTestApi } from '../support/testApi';
import { launchApp, pressButtons } from '../support/testApp';

const api = setUpTestApi();

test('Acceptance check 9: Short history', async () => {
    api.setNow('2027-01-08T10:00:00+06:00');
    const admin = await createTestOrganization(api);
    await postMonthlyIncome(admin, { '2026-11': 10000, '2026-12': 11000 });
    await launchApp(admin);

    await pressButtons('Performance', 'Forecast');

    expect(await screen.findByText('Not enough history')).toBeOnTheScreen();
});
