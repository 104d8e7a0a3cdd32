import { screen } from '@testing-library/react-native';

import { dragCard, moveCard } from '../support/boardActions';
import { createTestMember, createTestOrganization, listItems } from '../support/clients';
import { createDeal } from '../support/crm';
import { createCandidate, setCameraPhoto } from '../support/talent';
import { setUpTestApi } from '../support/testApi';
import { launchApp, pressButtons, restartApp } from '../support/testApp';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

test('Acceptance check 7: Hiring', async () => {
    const recruiter = await createTestMember(admin, { role: 'talent' });
    const candidate = await createCandidate(recruiter, { name: 'Tania Haque', stage: 'offer' });
    await launchApp(recruiter);
    await pressButtons('Talent', 'Candidates');

    await dragCard(candidate, { columnOffset: 1, columnCount: 6 });
    await pressButtons('Hire', /Tania Haque/);

    expect(await screen.findByText('Employee record')).toBeOnTheScreen();
    expect(await listItems(admin, '/employees')).toMatchObject([
        { name: 'Tania Haque', status: 'active' },
    ]);
});

test('an offline deal move, résumé photo and hire each arrive once after a restart', async () => {
    const deal = await createDeal(admin);
    const candidate = await createCandidate(admin, { name: 'Tania Haque', stage: 'offer' });
    const device = await launchApp(admin);
    await setCameraPhoto(device);
    await pressButtons('Talent', 'Candidates');
    await screen.findByText(candidate.name);
    await pressButtons('CRM', 'Deals');
    await screen.findByText(deal.title);
    device.link.disconnect();

    await moveCard(deal, 'Won');
    await pressButtons('Save draft', 'Talent', 'Candidates', /Tania Haque/, 'Take photo');
    await screen.findByRole('button', { name: 'Remove file' });
    await pressButtons('Move to', 'Hired', 'Hire');
    await screen.findByText(/The employee is added once/);
    await restartApp(device);
    await screen.findByText('5 changes pending');
    device.link.reconnect();
    await screen.findByText('All changes saved');

    expect(await listItems(admin, '/deals')).toMatchObject([{ stage: 'won' }]);
    expect(await listItems(admin, '/invoices')).toMatchObject([{ dealId: deal.id }]);
    expect(await listItems(admin, '/attachments')).toMatchObject([{ ownerId: candidate.id }]);
    expect(await listItems(admin, '/employees')).toMatchObject([{ name: 'Tania Haque' }]);
});
