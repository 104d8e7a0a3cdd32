// The fake file system, with object URLs as its URIs so that the browser can display the files.
import { createFakeFiles } from '../fakes/createFakeFiles';

export const createBrowserFiles = () => {
    const files = createFakeFiles();
    const objectUrlsByBlob = new WeakMap();

    /** Returns the blob's URI, which is the same on every call. */
    const registerBlob = (blob) => {
        const objectUrl = objectUrlsByBlob.get(blob) ?? URL.createObjectURL(blob);
        objectUrlsByBlob.set(blob, objectUrl);
        files.blobsByUri.set(objectUrl, blob);
        return objectUrl;
    };

    // A stored file has no blob after the page is reloaded.
    const convertToObjectUrl = (uri) =>
        files.blobsByUri.has(uri) ? registerBlob(files.blobsByUri.get(uri)) : uri;

    return {
        ...files,
        registerBlob,
        getFileUri: (file) => convertToObjectUrl(files.getFileUri(file)),
        downloadFile: async (request) => {
            const { status, uri } = await files.downloadFile(request);
            return { status, uri: convertToObjectUrl(uri) };
        },
    };
};
