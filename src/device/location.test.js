import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { request } from '../../test/support/libraries/mockPermissions';
import { location } from './location';

jest.mock('react-native-permissions', () =>
    require('../../test/support/libraries/mockPermissions'),
);
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const COORDINATES = { latitude: 23.8103, longitude: 90.4125, accuracy: 12, altitude: 4 };

const setPosition = (position) =>
    Geolocation.getCurrentPosition.mockImplementation((onSuccess) => onSuccess(position));

beforeEach(() => {
    setPosition({ coords: COORDINATES });
});
afterEach(() => jest.useRealTimers());

test('resolves to the position and its accuracy', async () => {
    expect(await location.getPosition()).toEqual({
        latitude: 23.8103,
        longitude: 90.4125,
        accuracyM: 12,
        isMocked: false,
    });
});

test('flags a position from a mock provider', async () => {
    setPosition({ coords: COORDINATES, mocked: true });

    expect((await location.getPosition()).isMocked).toBe(true);
});

test("requests the platform's foreground permissions", async () => {
    const expectedPermissions = Platform.select({
        ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
        android: [
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.ACCESS_COARSE_LOCATION',
        ],
    });

    await location.getPosition();

    expect(request.mock.calls.flat()).toEqual(expectedPermissions);
});

test.each(['denied', 'blocked', 'unavailable'])(
    'resolves to null when the permission is %s',
    async (result) => {
        request.mockResolvedValue(result);

        expect(await location.getPosition()).toBeNull();
    },
);

test('resolves to null when the library reports an error', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
        onError({ code: 2, message: 'No location provider available.' }),
    );

    expect(await location.getPosition()).toBeNull();
});

test('resolves to null after 10 seconds without a callback', async () => {
    jest.useFakeTimers();
    Geolocation.getCurrentPosition.mockImplementation(() => {});

    const positionPromise = location.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await positionPromise).toBeNull();
});
