// react-native-permissions, with the constants that the adapters use.

export const PERMISSIONS = {
    ANDROID: {
        ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
        ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
    },
    IOS: {
        CAMERA: 'ios.permission.CAMERA',
        LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
    },
};
export const RESULTS = { BLOCKED: 'blocked', GRANTED: 'granted' };

export const request = jest.fn();

beforeEach(() => {
    request.mockReset().mockResolvedValue(RESULTS.GRANTED);
});

export const requestMultiple = async (permissions) =>
    Object.fromEntries(
        await Promise.all(
            permissions.map(async (permission) => [permission, await request(permission)]),
        ),
    );
