// A fake device whose link to the test API can be cut or disturbed.
import { AppState } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFaultInjector } from '../../dev/faultInjector';
import { startHttpServer } from '../../dev/startHttpServer';

const servers = [];

afterEach(() => AppState.addEventListener.mockClear());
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

    // A slow test machine must not turn an online save into a pending one.
    const device = createFakeDevice({ apiUrl: server.url, saveTimeoutMs: 60_000, ...config });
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

/** Notifies the current AppState subscribers, through the mock in React Native's Jest preset. */
export const emitAppState = (appState) => {
    const { calls, results } = AppState.addEventListener.mock;
    calls
        .filter(
            ([eventName], index) =>
                eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
        )
        .forEach(([, listener]) => listener(appState));
};
