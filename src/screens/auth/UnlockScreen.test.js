import { act, screen, waitFor } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';

import { createTestOrganization, TEST_PASSWORD } from '../../../test/support/clients';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    pressButtons,
    pressLink,
    renderApp,
    restartApp,
} from '../../../test/support/testApp';
import { createTestDevice, emitAppState } from '../../../test/support/testDevice';
import { storeSession } from '../../../test/support/testStore';

const LOCK_TITLE = 'Firmstead is locked';

const api = setUpTestApi();
let device;

// Accepts the offer that a launch with a stored session makes.
beforeEach(async () => {
    device = await createTestDevice(api);
    device.keychain.biometryName = 'Face ID';
    await storeSession(device, await createTestOrganization(api));
    await renderApp(device);
    await pressButtons('Turn on');
    await screen.findByRole('button', { name: 'Settings' });
});

const changeAppState = (appState) => act(async () => emitAppState(appState));

const restartAndEnterPassword = async (biometricOutcome) => {
    device.keychain.biometricOutcome = biometricOutcome;
    await restartApp(device);
    await fillFields({ Password: TEST_PASSWORD });
    await pressButtons('Unlock');
};

test('verified biometrics open the app at launch', async () => {
    await restartApp(device);

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a cancelled prompt keeps the app hidden', async () => {
    device.keychain.biometricOutcome = 'cancelled';

    await restartApp(device);

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Meghna Builders')).not.toBeOnTheScreen();
});

describe.each(['cancelled', 'invalidated'])('after biometric outcome %s', (outcome) => {
    test('the password unlocks the app', async () => {
        await restartAndEnterPassword(outcome);

        await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen());
    });

    test('unlocking keeps the write queue', async () => {
        device.link.addFault({ kind: 'drop_request', pathPrefix: '/customers', method: 'POST' });
        await pressButtons('CRM', 'Add customer');
        await fillFields({ Name: 'Padma' });
        await pressButtons('Save');
        await screen.findByText('1 change pending');

        await restartAndEnterPassword(outcome);

        await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen());
        expect(
            screen.getByText('1 change pending', { includeHiddenElements: true }),
        ).toBeOnTheScreen();
    });
});

test.each([
    [30, false],
    [120, true],
])('after %i s in the background, isLocked is %s', async (seconds, isLocked) => {
    device.keychain.biometricOutcome = 'cancelled';
    await changeAppState('background');
    api.setNow(addSeconds(api.getNow(), seconds));

    await changeAppState('active');

    expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

test('the lock is offered again after a changed enrolment', async () => {
    await restartAndEnterPassword('invalidated');

    expect(await screen.findByText('Unlock with Face ID?')).toBeOnTheScreen();
});

test('app state "inactive" renders the privacy overlay', async () => {
    await changeAppState('inactive');

    expect(screen.getByLabelText('Firmstead is hidden')).toBeOnTheScreen();
});

test('"Sign out" on the lock screen asks first', async () => {
    device.keychain.biometricOutcome = 'cancelled';
    await restartApp(device);

    await pressLink('Sign out');

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

test('the offer says when the lock could not be turned on', async () => {
    await restartAndEnterPassword('invalidated');
    device.keychain.biometricOutcome = 'cancelled';

    await pressButtons('Turn on');

    expect(await screen.findByText(/The lock wasn’t turned on/)).toBeOnTheScreen();
});
