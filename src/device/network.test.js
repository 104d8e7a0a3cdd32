import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

const mockListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: (listener) => {
        mockListeners.add(listener);
        return () => mockListeners.delete(listener);
    },
}));

const CONFIG = { apiUrl: 'https://api.example.com' };
const REACHABLE = { isConnected: true, isInternetReachable: true };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

const emitState = (state) => mockListeners.forEach((listener) => listener(state));

const collectStatuses = (states) => {
    const statuses = [];
    const unsubscribe = createNetwork(CONFIG).subscribeToStatus((status) => statuses.push(status));
    states.forEach(emitState);
    unsubscribe();
    return statuses;
};

test("checks reachability against the API's health route", async () => {
    createNetwork(CONFIG);

    const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe('https://api.example.com/health');
    expect(await reachabilityTest({ status: 200 })).toBe(true);
});

test('notifies once for each change', () => {
    const states = [REACHABLE, DISCONNECTED, UNREACHABLE, REACHABLE, REACHABLE];

    expect(collectStatuses(states)).toEqual([false, true]);
});

test('notifies when the app starts without a connection', () => {
    expect(collectStatuses([DISCONNECTED])).toEqual([false]);
});

test.each([
    { isConnected: null, isInternetReachable: false },
    { isConnected: true, isInternetReachable: null },
])('ignores the unknown state %j', (state) => {
    expect(collectStatuses([state])).toEqual([]);
});

test('stops notifying after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createNetwork(CONFIG).subscribeToStatus(listener);

    unsubscribe();
    emitState(DISCONNECTED);

    expect(listener).not.toHaveBeenCalled();
});
