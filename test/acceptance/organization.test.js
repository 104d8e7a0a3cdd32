import { screen } from '@testing-library/react-native';

import { createTestMember, createTestOrganization, createTestUser } from '../support/clients';
import { setUpTestApi } from '../support/testApi';
import { fillFields, launchApp, pressButtons, searchAndSelect } from '../support/testApp';

const ACCOUNT_CODE_PATTERN = /^\d{4}$/;

const api = setUpTestApi();

test('Acceptance check 1: New org setup', async () => {
    await launchApp(await createTestUser(api));

    await pressButtons('Create a firm');
    await fillFields({ 'Firm name': 'Meghna Builders' });
    await pressButtons('Industry', 'Construction');
    await searchAndSelect('Currency', 'BDT');
    await pressButtons('Create firm');

    expect((await screen.findAllByText(ACCOUNT_CODE_PATTERN)).length).toBeGreaterThanOrEqual(10);
    expect(await screen.findByLabelText('Cash balance: BDT 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open deals: BDT 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Headcount: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Goals on track: 0')).toBeOnTheScreen();
});

test('Acceptance check 10: Role restriction', async () => {
    const employee = await createTestMember(await createTestOrganization(api), {
        role: 'employee',
    });

    await launchApp(employee);

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByText('Accounting')).not.toBeOnTheScreen();
    expect((await employee.get('/journal')).status).toBe(403);
});

test('Acceptance check 12: Last admin', async () => {
    await launchApp(await createTestOrganization(api));

    await pressButtons('Members', 'Nadia Rahman', 'Change access', 'Role', 'Accountant', 'Save');

    expect(
        await screen.findByText(
            'Meghna Builders needs at least one admin. Make someone else an admin first.',
        ),
    ).toBeOnTheScreen();
});
