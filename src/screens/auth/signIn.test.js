import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
    createClient,
    createTestOrganization,
    createTestUser,
    generateEmail,
    TEST_PASSWORD,
} from '../../../test/support/clients';
import { readSignInCode, setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pressButtons,
    pressLink,
    renderApp,
} from '../../../test/support/testApp';
import { createTestDevice, emitLink } from '../../../test/support/testDevice';

const NEW_PASSWORD = 'a newly chosen password';

const api = setUpTestApi();

const launchSignedOut = async () => renderApp(await createTestDevice(api));

const verifyEmailByCode = async (email) => {
    await fillFields({ 'E-mail': email });
    await pressButtons('Send link');
    await screen.findByLabelText('Code');
    await fillFields({ Code: readSignInCode(api, email) });
    await pressButtons('Continue');
};

/** Returns the app link on the page that the mailed link opens. */
const requestMagicLink = async (purpose) => {
    const { email } = (await createTestUser(api)).user;
    const client = createClient(api);
    await client.post('/auth/magic', { email, purpose });
    const [linkPath] = api.mailer.mails.at(-1).text.match(/\/auth\/link\S+/);
    return (await client.get(linkPath)).text.match(/href="(.+?)"/)[1];
};

test('signing in by password opens the organization picker', async () => {
    const admin = await createTestOrganization(api);
    await launchSignedOut();

    await fillFields({ 'E-mail': admin.user.email, Password: TEST_PASSWORD });
    await pressButtons('Sign in');

    expect(await screen.findByRole('button', { name: 'Meghna Builders' })).toBeOnTheScreen();
});

test('a wrong password shows an inline error', async () => {
    await launchSignedOut();

    await fillFields({ 'E-mail': generateEmail(), Password: 'incorrect' });
    await pressButtons('Sign in');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('a new account sets a name and a password after the code', async () => {
    const email = generateEmail();
    await launchSignedOut();
    await pressLink('Create an account');
    await verifyEmailByCode(email);

    await fillFields({ 'Your name': 'Lipi Chowdhury', 'New password': NEW_PASSWORD });
    await pressButtons('Continue');
    await screen.findByText('Choose a firm');

    const response = await createClient(api).post('/auth/login', { email, password: NEW_PASSWORD });
    expect(response.body.user.name).toBe('Lipi Chowdhury');
});

test('"Forgot password?" asks for a new password after the code', async () => {
    const { user } = await createTestUser(api);
    await launchSignedOut();

    await pressLink('Forgot password?');
    await verifyEmailByCode(user.email);

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
});

test('a reset link asks for a new password on a device that did not request it', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(await requestMagicLink('reset_password'));

    await launchSignedOut();

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
});

test('a link that launches the app signs in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(await requestMagicLink());

    await launchSignedOut();

    expect(await screen.findByText('Choose a firm')).toBeOnTheScreen();
});

test('a link that arrives while the app runs signs in', async () => {
    const url = await requestMagicLink();
    await launchSignedOut();
    await screen.findByLabelText('Password');

    await act(async () => emitLink(url));

    expect(await screen.findByText('Choose a firm')).toBeOnTheScreen();
});

test('a link that arrives while signed in names the current user', async () => {
    const url = await requestMagicLink();
    const admin = await createTestOrganization(api);
    await launchApp(admin);

    await act(async () => emitLink(url));

    expect(
        screen.getByText(`signed in as ${admin.user.email}`, { exact: false }),
    ).toBeOnTheScreen();
});

test('a link that arrived while signed in works after signing out', async () => {
    const url = await requestMagicLink('reset_password');
    await launchApp(await createTestOrganization(api));
    await act(async () => emitLink(url));
    await pressButtons('Sign out', 'Sign out');
    await screen.findByLabelText('Password');

    await act(async () => emitLink(url));

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
});

test('"Get a new code" after an expired reset link opens the reset form', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(
        'firmstead://sign-in?code=OLD&purpose=reset_password',
    );
    await launchSignedOut();

    await pressButtons('Get a new code');

    expect(await screen.findByText('Reset your password')).toBeOnTheScreen();
});
