// A file system of Blobs by URI.

export const createFakeFiles = () => {
    const blobsByUri = new Map();
    const getStoredFileUri = ({ path }) => `file:///documents/${path}`;
    const getFileUri = (file) => (file.path ? getStoredFileUri(file) : file.uri);

    const writeCacheFile = async (name, content) => {
        const uri = `file:///cache/${encodeURIComponent(name)}`;
        blobsByUri.set(uri, new Blob([content]));
        return uri;
    };

    return {
        blobsByUri,
        /** Writes text as UTF-8, and resolves to the file's URI. */
        writeCacheFile,
        clearCacheFiles: async () => {
            [...blobsByUri.keys()]
                .filter((uri) => uri.startsWith('file:///cache/'))
                .forEach((uri) => blobsByUri.delete(uri));
        },
        /** Copies a picked file to where it survives a restart. The result has a relative `path`. */
        storeFile: async ({ uri, name, type, size }) => {
            const storedFile = { path: crypto.randomUUID(), name, type, size };
            blobsByUri.set(getStoredFileUri(storedFile), blobsByUri.get(uri));
            return storedFile;
        },
        removeStoredFile: async (storedFile) => {
            blobsByUri.delete(getStoredFileUri(storedFile));
        },
        /** `file` is a picked or a stored file, here and in createUploadPart. */
        getFileUri,
        createUploadPart: (file) =>
            new File([blobsByUri.get(getFileUri(file))], file.name, { type: file.type }),
        /** Resolves to { status, uri }. Without a response, `status` is undefined. */
        downloadFile: async ({ url, headers, name }) => {
            const response = await fetch(url, { headers }).catch(() => ({}));
            return {
                status: response.status,
                uri: response.ok ? await writeCacheFile(name, await response.blob()) : undefined,
            };
        },
    };
};
