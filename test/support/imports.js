// Sends import files and reads exports through the API. A file is its lines, or a Buffer.
import { strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { readBody } from './clients.js';

export const postImport = (client, resourceName, file, options = {}) =>
    client
        .post(`/imports/${resourceName}`)
        .field(options)
        .attach('file', Array.isArray(file) ? Buffer.from(file.join('\n')) : file, 'Import.csv');

export const importFile = (...parameters) => readBody(postImport(...parameters));

export const downloadExport = (client, tableName, query) =>
    readBody(client.get(`/exports/${tableName}`, query).responseType('blob'));

/** Returns an object by heading for each row. */
export const parseCsv = (content) =>
    Papa.parse(Buffer.from(content).toString(), { header: true, skipEmptyLines: true }).data;

export const readExportRows = async (...parameters) =>
    parseCsv(await downloadExport(...parameters));

/** Returns an object from each path in the archive to its bytes. */
export const downloadArchive = async (client) => unzipSync(await downloadExport(client, 'archive'));

const buildCellXml = (cell, address) => {
    if (cell instanceof Date) {
        return `<c r="${address}" t="d"><v>${cell.toISOString()}</v></c>`;
    }
    return typeof cell === 'number'
        ? `<c r="${address}"><v>${cell}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
};

const buildRowXml = (cells, rowIndex) => {
    const getAddress = (index) => `${String.fromCharCode(65 + index)}${rowIndex + 1}`;
    return `<row r="${rowIndex + 1}">${cells.map((cell, index) => buildCellXml(cell, getAddress(index))).join('')}</row>`;
};

/** Returns a minimal, uncompressed xlsx file that has `rows` in one sheet. */
export const buildWorkbook = (rows) => {
    const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
    return Buffer.from(
        zipSync(
            {
                'xl/workbook.xml': strToU8(
                    `<workbook xmlns:r="${relationships}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
                ),
                'xl/_rels/workbook.xml.rels': strToU8(
                    `<Relationships><Relationship Id="rId1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
                ),
                'xl/worksheets/sheet1.xml': strToU8(
                    `<worksheet><sheetData>${rows.map(buildRowXml).join('')}</sheetData></worksheet>`,
                ),
            },
            { level: 0 },
        ),
    );
};
