// A photo from the camera or the photo library, resized and without its EXIF coordinates.
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { moveToCache } from './fileSystem';

const PHOTO_OPTIONS = {
    mediaType: 'photo',
    maxWidth: 2000,
    maxHeight: 2000,
    // Below 1, both platforms re-encode even a small photo, which drops its metadata.
    quality: 0.8,
};

const PNG_FILE = { name: 'Photo.png', type: 'image/png' };
const JPEG_FILE = { name: 'Photo.jpg', type: 'image/jpeg' };

// The library reports every outcome in its response, and never rejects.
const convertResponse = async ({ didCancel, errorCode, assets }) => {
    if (didCancel) {
        return { status: 'cancelled' };
    }
    const asset = assets?.[0];
    // iOS returns an asset without a file when it cannot download the photo from iCloud.
    if (!asset?.fileSize) {
        return { status: errorCode === 'permission' ? 'denied' : 'failed' };
    }
    // The encoder writes PNG or JPEG, but `asset.type` can say image/jpg or the source's image/heic.
    const { name, type } = asset.type === PNG_FILE.type ? PNG_FILE : JPEG_FILE;
    const uri = await moveToCache(asset.uri, name);
    return { status: 'picked', file: { uri, name, type, size: asset.fileSize } };
};

// Without permission, iOS shows a black viewfinder. Android opens the camera app, which needs none.
const isCameraBlocked = async () =>
    Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;

const takePhoto = async () => {
    if (await isCameraBlocked()) {
        return { status: 'denied' };
    }
    return convertResponse(await launchCamera(PHOTO_OPTIONS));
};

const pickPhoto = async () => convertResponse(await launchImageLibrary(PHOTO_OPTIONS));

export const camera = { takePhoto, pickPhoto };
