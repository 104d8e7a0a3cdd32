// A fake device whose link to the test API can be cut or disturbed.
import { AppState, Linking } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFaultInjector } from '../../dev/faultInjector';
import { startHttpServer } from '../../dev/startHttpServer';

// On a slow machine, no timer may change the outcome of a test that does not set it.
const TEST_TIMING = {
    requestTimeoutMs: 60_000,
    saveTimeoutMs: 60_000,
    connectionCheckIntervalMs: 3_600_000,
};

const servers = [];

afterAll(() => Promise.all(servers.map((server) => server.close())));

/** The device's `link` has addFault, clearFaults, disconnect, reconnect and the received `requests`. */
export const createTestDevice = async (api, { getRandomNumber, ...config } = {}) => {
    const { middleware, addFault, clearFaults } = createFaultInjector(getRandomNumber);
    const requests = [];
    const recordRequest = (request, response, next) => {
        requests.push(request);
        next();
    };
    const server = await startHttpServer([recordRequest, middleware, api.app]);
    servers.push(server);

    const device = createFakeDevice({ apiUrl: server.url, ...TEST_TIMING, ...config });
    const disconnect = () => {
        addFault({ kind: 'drop_request' });
        device.network.emitStatus(false);
    };
    const reconnect = () => {
        clearFaults();
        device.network.emitStatus(true);
    };
    return {
        ...device,
        clock: { getNow: api.getNow },
        link: { addFault, clearFaults, disconnect, reconnect, requests },
    };
};

/** Notifies the current subscribers of a module that React Native's Jest preset mocks. */
const emitEvent = (mockedModule, eventName, payload) => {
    const { calls, results } = mockedModule.addEventListener.mock;
    const isSubscribed = (index) => results[index].value.remove.mock.calls.length === 0;
    calls
        .filter(([name], index) => name === eventName && isSubscribed(index))
        .forEach(([, listener]) => listener(payload));
};

export const emitAppState = (appState) => emitEvent(AppState, 'change', appState);

export const emitLink = (url) => emitEvent(Linking, 'url', { url });

/** Makes `setItem` throw as MMKV does, until `mockRestore` is called on the result. */
export const fillStorage = async (device) =>
    jest.spyOn(await device.storage.openStorage(), 'setItem').mockImplementation((key) => {
        throw new Error(`Failed to set value for key "${key}"!`);
    });
