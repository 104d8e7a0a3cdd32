import { basename } from 'node:path';

import {
    contentsByPath,
    downloadFile,
    readFileAtUri,
    writeFile,
} from '../../test/support/libraries/mockFs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/support/libraries/mockFs'));

const storePickedFile = async () => {
    const name = 'মূসক 15% #1.pdf';
    const uri = await files.writeCacheFile(name, 'content');
    return files.storeFile({ uri, name, type: 'application/pdf', size: 7 });
};

describe('cache files', () => {
    test('keeps two files that have the same name', async () => {
        const firstUri = await files.writeCacheFile('Report.csv', 'first');
        const secondUri = await files.writeCacheFile('Report.csv', 'second');

        expect([firstUri, secondUri].map(readFileAtUri)).toEqual(['first', 'second']);
    });

    test('replaces the characters that a file name cannot hold', async () => {
        const uri = await files.writeCacheFile('FY 2026/27: Budget.csv', '');

        expect(decodeURIComponent(basename(uri))).toBe('FY 2026-27- Budget.csv');
    });

    test('shortens a long name, and keeps its extension', async () => {
        const uri = await files.writeCacheFile(`${'😀'.repeat(100)}.csv`, '');

        expect(decodeURIComponent(basename(uri))).toBe(`${'😀'.repeat(59)}.csv`);
    });

    test('removes every file when the cache is cleared', async () => {
        await files.writeCacheFile('Report.csv', 'content');

        await files.clearCacheFiles();

        expect(contentsByPath.size).toBe(0);
    });

    test('clears a cache that was never written', async () => {
        await expect(files.clearCacheFiles()).resolves.toBeUndefined();
    });
});

describe('stored files', () => {
    test('keeps a stored file when the cache is cleared', async () => {
        const storedFile = await storePickedFile();

        await files.clearCacheFiles();

        expect(readFileAtUri(files.getFileUri(storedFile))).toBe('content');
    });

    test('gives a stored file a relative path', async () => {
        expect((await storePickedFile()).path).not.toContain('/app/Documents');
    });

    test('removes a stored file', async () => {
        const storedFile = await storePickedFile();

        await files.removeStoredFile(storedFile);

        expect(readFileAtUri(files.getFileUri(storedFile))).toBeUndefined();
    });

    test('builds an upload part with a URI, a name and a type', () => {
        const storedFile = {
            path: '1/VAT return.pdf',
            name: 'VAT return.pdf',
            type: 'application/pdf',
        };

        expect(files.createUploadPart(storedFile)).toEqual({
            uri: 'file:///app/Documents/uploads/1/VAT%20return.pdf',
            name: 'VAT return.pdf',
            type: 'application/pdf',
        });
    });
});

describe('downloads', () => {
    const request = { url: 'https://api.example.com/file', headers: {}, name: 'Return.pdf' };

    test('resolves to the URI of the downloaded file', async () => {
        downloadFile.mockImplementationOnce(({ toFile }) => ({
            promise: writeFile(toFile, 'content').then(() => ({ statusCode: 200 })),
        }));

        const { uri } = await files.downloadFile(request);

        expect(readFileAtUri(uri)).toBe('content');
    });

    test('resolves to the status alone for an error response', async () => {
        downloadFile.mockReturnValueOnce({ promise: Promise.resolve({ statusCode: 401 }) });

        expect(await files.downloadFile(request)).toEqual({ status: 401 });
    });

    test('resolves without a status when the connection fails', async () => {
        downloadFile.mockImplementationOnce(() => ({
            promise: Promise.reject(new Error('timeout')),
        }));

        expect(await files.downloadFile(request)).toEqual({ status: undefined });
    });

    test('resolves without a status when iOS suspends an interrupted download', async () => {
        downloadFile.mockImplementationOnce(({ resumable }) => {
            resumable();
            return { promise: new Promise(() => {}) };
        });

        expect(await files.downloadFile(request)).toEqual({ status: undefined });
    });
});
