import { getClient, getCurrentScope } from '@sentry/react-native';

import { createTestCrashReporter } from '../../test/support/testCrashReporter';
import { RequestError } from '../services/RequestError';

// Sentry installs its handlers once, into these hooks of Hermes and React Native.
const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker };
ErrorUtils.setGlobalHandler(() => {});

const captureEvent = async (error) => {
    const { crashReporter, readEvents } = createTestCrashReporter();
    crashReporter.captureError(error);
    const [event] = await readEvents();
    return event;
};

afterEach(() => getCurrentScope().setClient(undefined));

test('starts no Sentry client without a DSN', () => {
    const { crashReporter } = createTestCrashReporter({ sentryDsn: '' });

    crashReporter.addNavigationBreadcrumb('Home');
    crashReporter.captureError(new Error('failure'));

    expect(getClient()).toBeUndefined();
});

test("sends an error's type, code and stack frames", async () => {
    const event = await captureEvent(new RequestError({ status: 422, code: 'invalid_input' }));

    const [exception] = event.exception.values;
    expect(exception.type).toBe('RequestError');
    expect(event.tags.error_code).toBe('invalid_input');
    expect(exception.stacktrace.frames).toContainEqual(
        expect.objectContaining({ filename: expect.stringContaining('crashReporter.test.js') }),
    );
});

test('names the release', async () => {
    expect((await captureEvent(new Error('failure'))).release).toBe('app.firmstead@1.0.0');
});

test.each([
    ['a message', new Error('Lakeview owes 110.00')],
    [
        'a message that resembles stack frames',
        new Error('Note:\nat Lakeview (Dhaka:10:30)\nLakeview@https://example.com/a'),
    ],
    ['a cause', new Error('failure', { cause: new Error('Lakeview') })],
    ['a property', new RequestError({ status: 409, currentRecord: { name: 'Lakeview' } })],
    ['a thrown string', 'Lakeview'],
    ['a thrown record', { name: 'Lakeview', code: 'Lakeview', Lakeview: true }],
])('omits user content in %s', async (_description, error) => {
    expect(JSON.stringify(await captureEvent(error))).not.toContain('Lakeview');
});

test('sends the navigation and request breadcrumbs', async () => {
    const { crashReporter, readEvents } = createTestCrashReporter();
    crashReporter.addNavigationBreadcrumb('Customers');
    crashReporter.addRequestBreadcrumb({ method: 'GET', route: '/customers/:id', status: 500 });

    crashReporter.captureError(new Error('failure'));

    const [event] = await readEvents();
    expect(event.breadcrumbs.map(({ data }) => data)).toEqual([
        { to: 'Customers' },
        { method: 'GET', url: '/customers/:id', status_code: 500 },
    ]);
});

test('reports an unhandled error', async () => {
    const { readEvents } = createTestCrashReporter();

    await ErrorUtils.getGlobalHandler()(new TypeError('failure'), true);

    expect(await readEvents()).toMatchObject([
        { level: 'fatal', exception: { values: [{ type: 'TypeError' }] } },
    ]);
});

test('reports an unhandled promise rejection', async () => {
    const { readEvents } = createTestCrashReporter();
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new RangeError('failure'));

    expect(await readEvents()).toMatchObject([{ exception: { values: [{ type: 'RangeError' }] } }]);
});

test('drops an event when Sentry is unreachable', async () => {
    const { crashReporter, mockSend, readEvents } = createTestCrashReporter();
    mockSend.mockRejectedValueOnce(new TypeError('Network request failed'));
    crashReporter.captureError(new RangeError('first'));
    await readEvents();
    mockSend.mockClear();

    crashReporter.captureError(new SyntaxError('second'));

    expect(await readEvents()).toMatchObject([
        { exception: { values: [{ type: 'SyntaxError' }] } },
    ]);
});
