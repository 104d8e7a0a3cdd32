// @dr.pogodin/react-native-fs in memory, with the failures of its native code.
import { dirname } from 'node:path';

export const contentsByPath = new Map();
export const directoryOptionsByPath = new Map();

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';

export const downloadFile = jest.fn();

beforeEach(() => {
    contentsByPath.clear();
    directoryOptionsByPath.clear();
});

/** Reads a file as a native library would, by decoding its URI. */
export const readFileAtUri = (uri) => contentsByPath.get(decodeURIComponent(new URL(uri).pathname));

const listTree = (rootPath) =>
    [...contentsByPath.keys(), ...directoryOptionsByPath.keys()].filter(
        (path) => path === rootPath || path.startsWith(`${rootPath}/`),
    );

const assertPathExists = (path) => {
    if (listTree(path).length === 0) {
        throw new Error(`ENOENT: no such file or directory, '${path}'`);
    }
};

export const exists = async (path) => listTree(path).length > 0;

export const mkdir = async (path, options) => {
    directoryOptionsByPath.set(path, options);
};

export const unlink = async (rootPath) => {
    assertPathExists(rootPath);
    for (const path of listTree(rootPath)) {
        contentsByPath.delete(path);
        directoryOptionsByPath.delete(path);
    }
};

export const writeFile = async (path, content) => {
    assertPathExists(dirname(path));
    contentsByPath.set(path, content);
};

export const copyFile = async (sourcePath, destinationPath) => {
    assertPathExists(sourcePath);
    if (contentsByPath.has(destinationPath)) {
        throw new Error(`EEXIST: file already exists, '${destinationPath}'`);
    }
    await writeFile(destinationPath, contentsByPath.get(sourcePath));
};

export const moveFile = async (sourcePath, destinationPath) => {
    await copyFile(sourcePath, destinationPath);
    await unlink(sourcePath);
};

export const stat = async (path) => {
    assertPathExists(path);
    return { size: Buffer.byteLength(contentsByPath.get(path)) };
};
