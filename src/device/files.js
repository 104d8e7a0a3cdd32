// Cache files (exports, downloads and picked files), and stored files, which await their upload.
import { copyFile, downloadFile as startDownload, writeFile } from '@dr.pogodin/react-native-fs';

import { NETWORK_TIMING } from '../config/network';
import {
    allocateCachePath,
    allocateRelativePath,
    CACHE_DIRECTORY,
    convertPathToUri,
    convertUriToPath,
    removePath,
    UPLOAD_DIRECTORY,
} from './fileSystem';

const writeCacheFile = async (name, content) => {
    const path = await allocateCachePath(name);
    await writeFile(path, content, 'utf8');
    return convertPathToUri(path);
};

// `path` is relative because iOS moves the app's directories on an update.
const storeFile = async ({ uri, name, type, size }) => {
    const path = await allocateRelativePath(UPLOAD_DIRECTORY, name);
    await copyFile(convertUriToPath(uri), `${UPLOAD_DIRECTORY}/${path}`);
    return { path, name, type, size };
};

const removeStoredFile = ({ path }) => {
    const [directoryName] = path.split('/');
    return removePath(`${UPLOAD_DIRECTORY}/${directoryName}`);
};

const getFileUri = (file) =>
    file.path ? convertPathToUri(`${UPLOAD_DIRECTORY}/${file.path}`) : file.uri;

/** Resolves to the response's status, or to undefined if no complete response arrives. */
const downloadToPath = (url, headers, path) =>
    new Promise((resolve) => {
        const handleFailure = () => resolve(undefined);
        const download = startDownload({
            fromUrl: url,
            toFile: path,
            headers,
            cacheable: false,
            connectionTimeout: NETWORK_TIMING.requestTimeoutMs,
            readTimeout: NETWORK_TIMING.requestTimeoutMs,
            backgroundTimeout: NETWORK_TIMING.fileTransferTimeoutMs,
            // After an interruption that iOS could resume, it calls this and never settles.
            resumable: handleFailure,
        });
        download.promise.then(({ statusCode }) => resolve(statusCode), handleFailure);
    });

const downloadFile = async ({ url, headers, name }) => {
    const path = await allocateCachePath(name);
    const status = await downloadToPath(url, headers, path);
    return { status, uri: status === 200 ? convertPathToUri(path) : undefined };
};

export const files = {
    writeCacheFile,
    clearCacheFiles: () => removePath(CACHE_DIRECTORY),
    storeFile,
    removeStoredFile,
    getFileUri,
    // The shape in which React Native's FormData takes a file.
    createUploadPart: (file) => ({ uri: getFileUri(file), name: file.name, type: file.type }),
    downloadFile,
};
