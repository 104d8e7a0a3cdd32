import { generatePDF } from 'react-native-html-to-pdf';

import { contentsByPath, readFileAtUri } from '../../test/support/libraries/mockFs';
import { pdf } from './pdf';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/support/libraries/mockFs'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const createPdf = (options) =>
    pdf.createPdf({ html: 'invoice', name: 'Invoice 7.pdf', pageSize: 'A4', ...options });

beforeEach(() => {
    let isConverting = false;
    generatePDF.mockImplementation(async ({ html }) => {
        if (isConverting) {
            throw new Error('Another PDF conversion is currently in progress');
        }
        isConverting = true;
        await new Promise(setImmediate);
        isConverting = false;
        const filePath = `/app/tmp/${crypto.randomUUID()}.pdf`;
        contentsByPath.set(filePath, html);
        return { filePath };
    });
});

test('resolves to a cache file with the given name', async () => {
    expect(await createPdf()).toMatch(/^file:\/\/\/app\/Caches\/.+\/Invoice%207\.pdf$/);
});

test.each([
    ['A4', 595, 842],
    ['Letter', 612, 792],
])('renders %s as %d by %d points', async (pageSize, width, height) => {
    await createPdf({ pageSize });

    expect(generatePDF).toHaveBeenLastCalledWith(expect.objectContaining({ width, height }));
});

test('serializes concurrent calls', async () => {
    const uris = await Promise.all([createPdf({ html: 'first' }), createPdf({ html: 'second' })]);

    expect(uris.map(readFileAtUri)).toEqual(['first', 'second']);
});

test('renders again after a failure', async () => {
    generatePDF.mockRejectedValueOnce(new Error('PDF conversion timed out'));
    await expect(createPdf()).rejects.toThrow('timed out');

    expect(readFileAtUri(await createPdf({ html: 'retry' }))).toBe('retry');
});
