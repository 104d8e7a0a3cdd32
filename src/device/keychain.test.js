import {
    buildKeychainError,
    getGenericPassword,
    getSupportedBiometryType,
    itemsByService,
    setGenericPassword,
} from '../../test/support/libraries/mockKeychain';
import { keychain } from './keychain';
import { SECRET_SERVICES } from './secrets';

jest.mock('react-native-keychain', () => require('../../test/support/libraries/mockKeychain'));

const TOKENS = { userId: 'user', sessionToken: 'session', refreshToken: 'refresh' };

describe('tokens', () => {
    test('reads the tokens that were written', async () => {
        await keychain.writeTokens(TOKENS);

        expect(await keychain.readTokens()).toEqual(TOKENS);
    });

    test('reads null after the tokens are cleared', async () => {
        await keychain.writeTokens(TOKENS);

        await keychain.clearTokens();

        expect(await keychain.readTokens()).toBeNull();
    });

    test('stores the tokens for this device only, without authentication', async () => {
        await keychain.writeTokens(TOKENS);

        expect(itemsByService.get(SECRET_SERVICES.tokens)).toMatchObject({
            accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
            storage: 'KeystoreAESGCM_NoAuth',
        });
    });
});

describe('biometrics', () => {
    test.each([
        ['FaceID', 'Face ID'],
        ['Fingerprint', 'fingerprint'],
        [null, null],
    ])('names the biometry type %s as %s', async (biometryType, expectedName) => {
        getSupportedBiometryType.mockResolvedValueOnce(biometryType);

        expect(await keychain.getBiometryName()).toBe(expectedName);
    });

    test('creates a secret that requires authentication on both platforms', async () => {
        expect(await keychain.createBiometricSecret()).toBe(true);

        expect(itemsByService.get(SECRET_SERVICES.biometrics)).toMatchObject({
            accessControl: 'BiometryCurrentSet',
            storage: 'KeystoreAESGCM',
        });
    });

    test.each([
        ['write', setGenericPassword],
        ['read', getGenericPassword],
    ])('fails to create the secret when the prompt of the %s is cancelled', async (_step, mock) => {
        mock.mockRejectedValueOnce(buildKeychainError('E_AUTH_CANCELED'));

        expect(await keychain.createBiometricSecret()).toBe(false);
    });

    test('reports verified when the secret is readable', async () => {
        await keychain.createBiometricSecret();

        expect(await keychain.verifyBiometrics()).toBe('verified');
    });

    test('reports invalidated when the secret no longer exists', async () => {
        await keychain.createBiometricSecret();
        await keychain.removeBiometricSecret();

        expect(await keychain.verifyBiometrics()).toBe('invalidated');
    });

    test.each([
        ['E_AUTH_CANCELED', 'cancelled'],
        ['E_BIOMETRIC_LOCKOUT', 'cancelled'],
        ['E_AUTH_INVALIDATED', 'invalidated'],
        ['E_BIOMETRIC_NOT_ENROLLED', 'invalidated'],
    ])('reports the error %s as %s', async (code, expectedOutcome) => {
        getGenericPassword.mockRejectedValueOnce(buildKeychainError(code));

        expect(await keychain.verifyBiometrics()).toBe(expectedOutcome);
    });
});
