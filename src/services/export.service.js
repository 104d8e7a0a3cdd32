// Writes a CSV or a PDF to the cache directory, and opens the share sheet for it.
import { buildCsv } from '@firmstead/domain/csv';
import { buildFileName } from '@firmstead/domain/fileNames';

const LETTER_PAPER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const exportCsv = async (device, { title, rows }) => {
    const name = buildFileName(title, 'csv');
    const uri = await device.files.writeCacheFile(name, buildCsv(rows));
    await device.share.shareFile({ uri, name, type: 'text/csv' });
};

/** `country` selects the paper size. */
export const exportPdf = async (device, { title, html, country }) => {
    const name = buildFileName(title, 'pdf');
    const pageSize = LETTER_PAPER_COUNTRIES.includes(country) ? 'Letter' : 'A4';
    const uri = await device.pdf.createPdf({ html, name, pageSize });
    await device.share.shareFile({ uri, name, type: 'application/pdf' });
};
