/** Set `biometryName` to enrol biometrics, and `biometricOutcome` to decide the next prompts. */
export const createFakeKeychain = (storage) => {
    const keychain = {
        biometryName: null,
        // 'verified', 'cancelled', or 'invalidated' once the enrolment is removed or changed.
        biometricOutcome: 'verified',
        readTokens: async () => JSON.parse(storage.getItem('tokens') ?? 'null'),
        writeTokens: async (tokens) => storage.setItem('tokens', JSON.stringify(tokens)),
        clearTokens: async () => storage.removeItem('tokens'),
        readSignedOutTokens: async () => JSON.parse(storage.getItem('signedOutTokens') ?? '[]'),
        writeSignedOutTokens: async (sessionTokens) =>
            storage.setItem('signedOutTokens', JSON.stringify(sessionTokens)),
        getBiometryName: async () => keychain.biometryName,
        createBiometricSecret: async () => keychain.biometricOutcome !== 'cancelled',
        removeBiometricSecret: async () => {},
        verifyBiometrics: async () => keychain.biometricOutcome,
    };
    return keychain;
};
