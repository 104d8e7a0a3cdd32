// The session's tokens, and the biometric check. Android prompts on every write of a biometric item,
// so the rotating tokens are a plain item, and biometrics protect a secret that is written once.
import {
    ACCESS_CONTROL,
    ACCESSIBLE,
    BIOMETRY_TYPE,
    ERROR_CODE,
    getSupportedBiometryType,
    STORAGE_TYPE,
} from 'react-native-keychain';

import { readSecret, removeSecret, SECRET_SERVICES, writeSecret } from './secrets';

const BIOMETRY_NAMES = {
    [BIOMETRY_TYPE.FACE_ID]: 'Face ID',
    [BIOMETRY_TYPE.TOUCH_ID]: 'Touch ID',
    [BIOMETRY_TYPE.OPTIC_ID]: 'Optic ID',
    [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
    [BIOMETRY_TYPE.FACE]: 'face recognition',
    [BIOMETRY_TYPE.IRIS]: 'iris recognition',
};

// Being allowed to read the item is the proof; its value is irrelevant.
const BIOMETRIC_SECRET = 'enrolled';

const BIOMETRIC_OPTIONS = {
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without `storage`, Android stores the item unprotected when it has no strong biometrics.
    storage: STORAGE_TYPE.AES_GCM,
    authenticationPrompt: { title: 'Unlock Firmstead' },
};

const INVALIDATION_CODES = [
    ERROR_CODE.AUTH_INVALIDATED,
    ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
    ERROR_CODE.PASSCODE_NOT_SET,
];

/** Resolves to 'verified', 'invalidated', or 'cancelled' for any failure that allows a retry. */
const verifyBiometrics = async () => {
    try {
        const secret = await readSecret(SECRET_SERVICES.biometrics, BIOMETRIC_OPTIONS);
        return secret ? 'verified' : 'invalidated';
    } catch (error) {
        return INVALIDATION_CODES.includes(error.code) ? 'invalidated' : 'cancelled';
    }
};

const removeBiometricSecret = () => removeSecret(SECRET_SERVICES.biometrics);

/** Prompts once: iOS on the read, and Android on the write, which authorizes the next 5 seconds. */
const createBiometricSecret = async () => {
    try {
        // Android would reuse the keystore key of an earlier, invalidated secret.
        await removeBiometricSecret();
        await writeSecret(SECRET_SERVICES.biometrics, BIOMETRIC_SECRET, BIOMETRIC_OPTIONS);
    } catch {
        return false;
    }
    return (await verifyBiometrics()) === 'verified';
};

export const keychain = {
    readTokens: async () => JSON.parse((await readSecret(SECRET_SERVICES.tokens)) ?? 'null'),
    writeTokens: (tokens) => writeSecret(SECRET_SERVICES.tokens, JSON.stringify(tokens)),
    clearTokens: () => removeSecret(SECRET_SERVICES.tokens),
    readSignedOutTokens: async () =>
        JSON.parse((await readSecret(SECRET_SERVICES.signedOutTokens)) ?? '[]'),
    writeSignedOutTokens: (sessionTokens) =>
        writeSecret(SECRET_SERVICES.signedOutTokens, JSON.stringify(sessionTokens)),
    getBiometryName: async () => BIOMETRY_NAMES[await getSupportedBiometryType()] ?? null,
    createBiometricSecret,
    removeBiometricSecret,
    verifyBiometrics,
};
