// Hermes has no `crypto`. The import defines getRandomValues with the platform's secure generator.
import 'react-native-get-random-values';

export const random = {
    getRandomBytes: (length) => globalThis.crypto.getRandomValues(new Uint8Array(length)),
};
