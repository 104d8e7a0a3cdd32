// The real crash reporter and Sentry client, on a transport that keeps its envelopes in memory.
import { flush, getIsolationScope } from '@sentry/react-native';

import { createCrashReporter } from '../../src/device/crashReporter';

const CONFIG = { sentryDsn: 'https://key@sentry.invalid/1', appVersion: '1.0.0' };

afterEach(() => {
    getIsolationScope().clearBreadcrumbs();
});

export const createTestCrashReporter = (config) => {
    const mockSend = jest.fn(async () => ({}));
    const createTransport = () => ({ send: mockSend, flush: async () => true });
    const crashReporter = createCrashReporter({ ...CONFIG, ...config }, createTransport);

    const readEnvelopes = async () => {
        await flush();
        return mockSend.mock.calls.map(([envelope]) => envelope);
    };
    // An envelope is [header, items], and an item is [header, payload].
    const readEvents = async () =>
        (await readEnvelopes()).flatMap(([, items]) => items.map(([, payload]) => payload));

    return { crashReporter, mockSend, readEnvelopes, readEvents };
};
