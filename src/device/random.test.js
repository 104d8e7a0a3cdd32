import { TurboModuleRegistry } from 'react-native';

test('takes its bytes from the native generator on an engine without crypto', () => {
    delete globalThis.crypto;
    globalThis.RN$Bridgeless = true;
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
        getRandomBase64: (byteCount) => Buffer.alloc(byteCount, 7).toString('base64'),
    });
    const { random } = require('./random');

    expect([...random.getRandomBytes(4)]).toEqual([7, 7, 7, 7]);
});
