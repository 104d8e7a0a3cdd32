// Loads index.js with the libraries' real JavaScript, on mocked native modules.
import { AppRegistry, NativeModules, TurboModuleRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';

jest.mock('react-native-nitro-modules', () => ({}));
// On Android, importing it logs a deprecation warning about its own imports.
jest.mock('react-native-webview', () => ({}));

const NATIVE_MODULE = {
    getConstants: () => ({}),
    getConfig: () => ({ config: { API_URL: 'https://api.example.com' } }),
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
};

// Members with which a test controls a fake.
const FAKE_ONLY_FUNCTIONS = ['network.emitStatus'];

const listFunctions = (device) =>
    Object.entries(device)
        .flatMap(([adapterName, adapter]) =>
            Object.keys(adapter)
                .filter((name) => typeof adapter[name] === 'function')
                .map((name) => `${adapterName}.${name}`),
        )
        .filter((name) => !FAKE_ONLY_FUNCTIONS.includes(name))
        .sort();

const loadDevice = () => {
    // App's libraries load first, because they bring their own Jest set-up.
    require('../App');
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(NATIVE_MODULE);
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(NATIVE_MODULE);
    Object.assign(NativeModules, { RNCNetInfo: NATIVE_MODULE, RNFusedLocation: NATIVE_MODULE });
    const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');

    require('../../index');

    const [, getComponent] = registerSpy.mock.calls.find(([name]) => name === appName);
    return getComponent()().props.device;
};

test('passes App adapters with the same functions as the fakes', () => {
    expect(listFunctions(loadDevice())).toEqual(listFunctions(createFakeDevice()));
});
