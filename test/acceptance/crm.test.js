import { screen } from '@testing-library/react-native';

import { dragCard } from '../support/boardActions';
import { createTestMember, createTestOrganization } from '../support/clients';
import { createDeal } from '../support/crm';
import { setUpTestApi } from '../support/testApi';
import { launchApp, pressButtons } from '../support/testApp';

const api = setUpTestApi();

test('Acceptance check 8: Won deal', async () => {
    const sales = await createTestMember(await createTestOrganization(api), { role: 'sales' });
    const deal = await createDeal(sales, { stage: 'lead', value: 375_000 });
    await launchApp(sales);
    await pressButtons('CRM', 'Deals');

    await dragCard(deal, { columnOffset: 3, columnCount: 5 });

    expect(await screen.findByRole('heading', { name: 'Create an invoice?' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount, BDT')).toHaveDisplayValue('3,750.00');
});
