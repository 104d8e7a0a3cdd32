// Strings in the iOS keychain or the Android keystore, one per `service`. None leaves the device.
import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

export const SECRET_SERVICES = {
    tokens: 'app.firmstead.tokens',
    signedOutTokens: 'app.firmstead.signed-out-tokens',
    biometrics: 'app.firmstead.biometrics',
    storageKey: 'app.firmstead.storage-key',
};

const ACCOUNT_NAME = 'firmstead';

// When Android loses a keystore key, the library generates another, which can never decrypt the
// item. Its error code is shared with transient failures, so only the message identifies the loss.
const LOST_KEY_MESSAGE = 'Authentication tag verification failed';

/** Resolves to null if the secret is missing or permanently unreadable. Other failures reject. */
export const readSecret = async (service, options) => {
    try {
        const credentials = await getGenericPassword({ service, ...options });
        return credentials ? credentials.password : null;
    } catch (error) {
        if (error.message.includes(LOST_KEY_MESSAGE)) {
            return null;
        }
        throw error;
    }
};

export const writeSecret = (service, secret, options) =>
    setGenericPassword(ACCOUNT_NAME, secret, {
        service,
        // A token refresh can finish after the screen has locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        ...options,
    });

export const removeSecret = (service) => resetGenericPassword({ service });
