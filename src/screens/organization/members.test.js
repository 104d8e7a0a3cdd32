import { screen, within } from '@testing-library/react-native';

import {
    createTestMember,
    createTestOrganization,
    createTestUser,
    generateEmail,
    readBody,
    TEST_PASSWORD,
} from '../../../test/support/clients';
import { setUpTestApi } from '../../../test/support/testApi';
import { fillFields, launchApp, pressButtons, pressMenuItem } from '../../../test/support/testApp';

const MODULE_LABELS = ['HR', 'Accounting', 'CRM', 'Talent', 'Performance', 'Members'];

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

describe('Members', () => {
    test('shows a warning when the invitation mail fails', async () => {
        api.mailer.isAvailable = false;
        await launchApp(admin);

        await pressButtons('Members', 'Invite member');
        await fillFields({ 'E-mail': generateEmail() });
        await pressButtons('Send invitation');

        expect(await screen.findByText('The e-mail couldn’t be sent.')).toBeOnTheScreen();
    });

    test('an invited user joins from the organization picker', async () => {
        const invitee = await createTestUser(api);
        await admin.post('/memberships', { email: invitee.user.email, role: 'sales' });
        await launchApp(invitee);

        await pressButtons('Join');

        expect(await screen.findByRole('button', { name: 'CRM' })).toBeOnTheScreen();
    });

    test('removing a member revokes their access', async () => {
        const member = await createTestMember(admin, { role: 'sales', name: 'Tanvir Ahmed' });
        await launchApp(admin);

        await pressButtons('Members', 'Tanvir Ahmed');
        await pressMenuItem('Remove member');
        await pressButtons('Remove member');
        await screen.findByText('Tanvir Ahmed removed');

        expect((await member.get('/customers')).status).toBe(403);
    });

    test.each([
        ['accountant', ['Accounting']],
        ['sales', ['CRM']],
        ['employee', []],
    ])('the sidebar of role %s lists %j', async (role, expectedLabels) => {
        await launchApp(await createTestMember(admin, { role }));

        const sidebar = within(await screen.findByLabelText('Modules'));

        expect(MODULE_LABELS.filter((label) => sidebar.queryByText(label))).toEqual(expectedLabels);
    });
});

describe('Settings', () => {
    test('pasted coordinates are saved as the site', async () => {
        await launchApp(admin);

        await pressButtons('Settings', 'Site location');
        await fillFields({ 'Latitude and longitude': '23.8103, 90.4125' });
        await pressButtons('Save');
        await screen.findByText('Site saved');

        const organization = await readBody(admin.get(`/organizations/${admin.organization.id}`));
        expect(organization).toMatchObject({ siteLat: 23.8103, siteLng: 90.4125 });
    });

    test('the sidebar shows a pending rename of the organization', async () => {
        const device = await launchApp(admin);
        device.link.disconnect();

        await pressButtons('Settings', 'Firm details');
        await fillFields({ 'Firm name': 'Jamuna Builders' });
        await pressButtons('Save');

        expect(
            within(await screen.findByLabelText('Modules')).getByText('Jamuna Builders'),
        ).toBeOnTheScreen();
    });

    test('deleting the account returns to sign-in', async () => {
        await launchApp(await createTestMember(admin, { role: 'sales' }));

        await pressButtons('Settings', 'Delete my account');
        await fillFields({ 'Current password': TEST_PASSWORD });
        await pressButtons('Delete account');

        expect(await screen.findByText('to your Firmstead account')).toBeOnTheScreen();
    });
});
