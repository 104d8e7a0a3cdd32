import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { contentsByPath, readFileAtUri } from '../../test/support/libraries/mockFs';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/support/libraries/mockFs'));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
    types: { pdf: 'com.adobe.pdf', csv: 'public.comma-separated-values-text' },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
}));

beforeEach(() => {
    contentsByPath.set('/app/Caches/1/Document', 'content');
    pick.mockResolvedValue([
        { uri: 'content://1', name: 'VAT return.pdf', type: 'application/pdf', size: 7 },
    ]);
    keepLocalCopy.mockResolvedValue([
        { status: 'success', localUri: 'file:///app/Caches/1/Document' },
    ]);
});

test('resolves to a local copy of the picked file', async () => {
    const { status, file } = await documentPicker.pickDocument('attachment');

    expect(status).toBe('picked');
    expect(file).toMatchObject({ name: 'VAT return.pdf', type: 'application/pdf', size: 7 });
    expect(readFileAtUri(file.uri)).toBe('content');
});

test.each([
    ['attachment', 'com.adobe.pdf'],
    ['spreadsheet', 'public.comma-separated-values-text'],
])('offers, for the kind %s, the type %s', async (kind, expectedType) => {
    await documentPicker.pickDocument(kind);

    expect(pick.mock.lastCall[0].type).toContain(expectedType);
});

test('supplies the metadata that the provider omits', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, type: null, size: null }]);

    const { file } = await documentPicker.pickDocument('attachment');

    expect(file).toMatchObject({ name: 'Document', type: 'application/octet-stream', size: 7 });
});

test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('reports the error %s as %s', async (code, status) => {
    pick.mockRejectedValue({ code });

    expect(await documentPicker.pickDocument('attachment')).toEqual({ status });
});

test('reports failed when the file cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    expect(await documentPicker.pickDocument('attachment')).toEqual({ status: 'failed' });
});
