// One reading of the device's position. The geolocation library never requests permission itself.
import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

const POSITION_TIMEOUT_MS = 10_000;

const POSITION_OPTIONS = {
    accuracy: { android: 'high', ios: 'nearestTenMeters' },
    timeout: POSITION_TIMEOUT_MS,
    maximumAge: 30_000,
    // Android: use GPS alone if the user declines Google's location accuracy dialog.
    forceRequestLocation: true,
};

const requestPermission = async () => {
    const permissions = Platform.select({
        ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
        // Android 12 ignores a request for the fine permission alone.
        android: [
            PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
            PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
    });
    return Object.values(await requestMultiple(permissions)).includes(RESULTS.GRANTED);
};

const convertPosition = ({ coords, mocked }) => ({
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    // Only Android reports `mocked`.
    isMocked: mocked === true,
});

const readPosition = () =>
    new Promise((resolve) => {
        // Android starts the library's timer only after its settings check, which has no timeout.
        const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
        const finishReading = (position) => {
            clearTimeout(timer);
            resolve(position);
        };
        Geolocation.getCurrentPosition(
            (position) => finishReading(convertPosition(position)),
            () => finishReading(null),
            POSITION_OPTIONS,
        );
    });

export const location = {
    /** Resolves to null if permission is denied, or no position arrives before the timeout. */
    getPosition: async () => ((await requestPermission()) ? readPosition() : null),
};
