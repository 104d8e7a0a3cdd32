// The app's directories, and the file operations that several adapters share. react-native-fs takes
// plain paths; the other libraries and the app use percent-encoded file:// URIs.
import {
    CachesDirectoryPath,
    copyFile,
    DocumentDirectoryPath,
    exists,
    mkdir,
    moveFile,
    unlink,
} from '@dr.pogodin/react-native-fs';

import { createId } from '../utils/ids';
import { random } from './random';

// react-native-mmkv's default, and the only directory that existsMMKV and deleteMMKV use.
export const MMKV_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;
export const UPLOAD_DIRECTORY = `${DocumentDirectoryPath}/uploads`;
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;
// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 63;

export const convertPathToUri = (path) =>
    `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const convertUriToPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

export const createDirectory = (path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true });

/** Removes a file or a directory, if it exists. */
export const removePath = async (path) => {
    if (await exists(path)) {
        await unlink(path);
    }
};

// A long name loses its start, so that the extension stays.
const sanitizeFileName = (name) =>
    [...name.replace(RESERVED_CHARACTER_PATTERN, '-')].slice(-MAX_FILE_NAME_CODE_POINTS).join('');

/**
 * Resolves to an unused path, relative to `parentDirectory`, for a file called `name`. Each file has
 * its own directory, because names repeat and the share sheet displays them.
 */
export const allocateRelativePath = async (parentDirectory, name) => {
    const directoryName = createId({ random });
    await createDirectory(`${parentDirectory}/${directoryName}`);
    return `${directoryName}/${sanitizeFileName(name)}`;
};

export const allocateCachePath = async (name) =>
    `${CACHE_DIRECTORY}/${await allocateRelativePath(CACHE_DIRECTORY, name)}`;

const transferToCache = async (transferFile, sourceUri, name) => {
    const cachePath = await allocateCachePath(name);
    await transferFile(convertUriToPath(sourceUri), cachePath);
    return convertPathToUri(cachePath);
};

/** Resolves to the copy's URI. */
export const copyToCache = (sourceUri, name) => transferToCache(copyFile, sourceUri, name);

/** Takes over a library's temporary file, so that signing out removes it. Resolves to its new URI. */
export const moveToCache = (sourceUri, name) => transferToCache(moveFile, sourceUri, name);
