import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { contentsByPath, readFileAtUri } from '../../test/support/libraries/mockFs';
import { request } from '../../test/support/libraries/mockPermissions';
import { camera } from './camera';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/support/libraries/mockFs'));
jest.mock('react-native-permissions', () =>
    require('../../test/support/libraries/mockPermissions'),
);
jest.mock('react-native-image-picker', () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));

// The library re-encodes a photo within the size limits only when `quality` is below 1.
const buildLauncher =
    (type) =>
    async ({ quality = 1 }) => {
        contentsByPath.set('/app/tmp/photo', quality < 1 ? 'pixels' : 'pixels and EXIF');
        return { assets: [{ uri: 'file:///app/tmp/photo', type, fileSize: 6 }] };
    };

describe.each([
    ['takePhoto', launchCamera],
    ['pickPhoto', launchImageLibrary],
])('%s', (methodName, mockLauncher) => {
    const getPhoto = camera[methodName];

    test('resolves to a file without EXIF data', async () => {
        mockLauncher.mockImplementation(buildLauncher('image/jpeg'));

        const { file } = await getPhoto();

        expect(readFileAtUri(file.uri)).toBe('pixels');
    });

    test.each([
        ['image/jpg', 'image/jpeg', 'Photo.jpg'],
        ['image/heic', 'image/jpeg', 'Photo.jpg'],
        ['image/png', 'image/png', 'Photo.png'],
    ])('reports an asset of type %s as %s', async (assetType, type, name) => {
        mockLauncher.mockImplementation(buildLauncher(assetType));

        expect(await getPhoto()).toMatchObject({ status: 'picked', file: { type, name, size: 6 } });
    });

    test.each([
        [{ didCancel: true }, 'cancelled'],
        [{ errorCode: 'permission' }, 'denied'],
        [{ errorCode: 'camera_unavailable' }, 'failed'],
        [{ assets: [{ uri: 'file:///app/tmp/missing' }] }, 'failed'],
    ])('reports the response %j as %s', async (response, status) => {
        mockLauncher.mockResolvedValue(response);

        expect(await getPhoto()).toEqual({ status });
    });
});

test('requires the camera permission on iOS only', async () => {
    request.mockResolvedValue('blocked');
    launchCamera.mockImplementation(buildLauncher('image/jpeg'));

    const { status } = await camera.takePhoto();

    expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
});
