// react-native-keychain in memory, with the constants that the adapters use.

export const itemsByService = new Map();

export const ACCESS_CONTROL = { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' };
export const ACCESSIBLE = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
};
export const BIOMETRY_TYPE = {
    FACE_ID: 'FaceID',
    TOUCH_ID: 'TouchID',
    OPTIC_ID: 'OpticID',
    FINGERPRINT: 'Fingerprint',
    FACE: 'Face',
    IRIS: 'Iris',
};
export const ERROR_CODE = {
    AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
    BIOMETRIC_NOT_ENROLLED: 'E_BIOMETRIC_NOT_ENROLLED',
    PASSCODE_NOT_SET: 'E_PASSCODE_NOT_SET',
};
export const STORAGE_TYPE = { AES_GCM: 'KeystoreAESGCM', AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

beforeEach(() => itemsByService.clear());

export const getGenericPassword = jest.fn(
    async ({ service }) => itemsByService.get(service) ?? false,
);

export const setGenericPassword = jest.fn(async (username, password, options) => {
    itemsByService.set(options.service, { username, password, ...options });
    return { service: options.service, storage: options.storage };
});

export const resetGenericPassword = async ({ service }) => {
    itemsByService.delete(service);
    return true;
};

export const getSupportedBiometryType = jest.fn(async () => null);

export const buildKeychainError = (code, message = code) =>
    Object.assign(new Error(message), { code });
