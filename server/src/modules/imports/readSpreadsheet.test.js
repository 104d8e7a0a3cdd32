import iconv from 'iconv-lite';

import { EMPLOYEE_FIELDS } from '@firmstead/domain/imports/importFields';
import { buildWorkbook } from '../../../../test/support/imports.js';
import { readSpreadsheet } from './readSpreadsheet.js';

const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const INFLATED_SIZE_OFFSET = 24;

const readCells = async (content) => {
    const [{ rows }] = await readSpreadsheet(Buffer.from(content), EMPLOYEE_FIELDS);
    return rows.map(({ cells }) => cells);
};

test.each([';', '\t', '|'])('splits on %j below a title that has commas', async (delimiter) => {
    const text = `Staff, all sites, 2026\nName${delimiter}Salary\nLee, Ann${delimiter}1,50`;

    expect((await readCells(text)).at(-1)).toEqual(['Lee, Ann', '1,50']);
});

test.each([
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16le', true],
    ['windows-1252', false],
])('decodes %s with addBOM %s', async (encoding, addBOM) => {
    const content = iconv.encode('Name,Job title\r\nJosé Müller,Head of accounting\r\n', encoding, {
        addBOM,
    });

    expect(await readCells(content)).toEqual([
        ['Name', 'Job title'],
        ['José Müller', 'Head of accounting'],
    ]);
});

test.each(['utf-8', 'windows-1252'])(
    'decodes one accented name after 5,000 ASCII rows in %s',
    async (encoding) => {
        const text = `Name,Job title\r\n${'Ann Lee,Senior site engineer\r\n'.repeat(5000)}José,Clerk`;

        expect((await readCells(iconv.encode(text, encoding))).at(-1)).toEqual(['José', 'Clerk']);
    },
);

test('omits a separator row', async () => {
    expect(await readCells('Name\n-----\nAnn')).toEqual([['Name'], ['Ann']]);
});

test("reads a workbook's dates and numbers", async () => {
    const workbook = buildWorkbook([['Ann', new Date('2026-03-04'), 100.1 - 100]]);

    expect(await readCells(workbook)).toEqual([['Ann', '2026-03-04', 0.1]]);
});

test('rejects a workbook that declares an inflated size of 1 GB', async () => {
    const workbook = buildWorkbook([['Name']]);
    workbook.writeUInt32LE(
        1e9,
        workbook.lastIndexOf(CENTRAL_DIRECTORY_SIGNATURE) + INFLATED_SIZE_OFFSET,
    );

    await expect(readCells(workbook)).rejects.toMatchObject({ code: 'file_too_large' });
});

test.each([
    ['an empty file', '', 'is empty'],
    ['an unclosed quote', 'Name\n"Ann\nBen', 'Row 2 has a quotation mark'],
    ['a PDF', '%PDF-1.4\n%%EOF\n', 'can’t be read'],
    ['a truncated workbook', buildWorkbook([['Name']]).subarray(0, 200), 'can’t be read'],
])('rejects %s', async (_, content, expectedText) => {
    await expect(readCells(content)).rejects.toMatchObject({
        fieldErrors: { file: expect.stringContaining(expectedText) },
    });
});
