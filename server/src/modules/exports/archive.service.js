// The whole organization as a ZIP file of tables and attachments, from one database snapshot.
import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import yazl from 'yazl';

import { EXPORT_TABLES, getAttachmentPath } from '@firmstead/domain/exports/exportTables';
import { buildFileName } from '@firmstead/domain/fileNames';
import { RateLimitError } from '../../errors.js';
import { ContentResponse } from '../../http/responses.js';
import { findAttachmentContent } from '../attachments/attachments.repository.js';
import { createTableStream, readPages } from './tables.service.js';

// A snapshot holds a pooled connection for as long as its client takes to download.
const MAX_CONCURRENT_ARCHIVE_COUNT = 3;
const ARCHIVE_TIMEOUT_MS = 60 * 60 * 1000;
const RETRY_AFTER_SECONDS = 60;

const limitConcurrency = pLimit(MAX_CONCURRENT_ARCHIVE_COUNT);

async function* generateEntries(context) {
    for (const table of EXPORT_TABLES) {
        yield {
            path: `${table.name}.csv`,
            stream: createTableStream(context, table),
            compress: true,
        };
    }
    for await (const attachments of readPages(context, 'attachments')) {
        for (const attachment of attachments) {
            const stream = Readable.from(await findAttachmentContent(context, attachment));
            yield { path: getAttachmentPath(attachment), stream, compress: false };
        }
    }
}

/** Adds one entry at a time, at the pace at which `output` is read, until `output` closes. */
const writeArchive = async (context, output) => {
    const abortController = new AbortController();
    output.once('close', () => abortController.abort());
    const zipFile = new yazl.ZipFile();
    zipFile.on('error', (error) => output.destroy(error));
    zipFile.outputStream.pipe(output);

    await context.database.readSnapshot(async (database) => {
        for await (const { path, stream, compress } of generateEntries({ ...context, database })) {
            zipFile.addReadStream(stream, path, { compress, mtime: context.now });
            await finished(addAbortSignal(abortController.signal, stream));
        }
    });
    zipFile.end();
};

export const exportArchive = (context) => {
    if (limitConcurrency.activeCount >= MAX_CONCURRENT_ARCHIVE_COUNT) {
        throw new RateLimitError(RETRY_AFTER_SECONDS);
    }
    const output = new PassThrough({ signal: AbortSignal.timeout(ARCHIVE_TIMEOUT_MS) });
    limitConcurrency(() => writeArchive(context, output)).catch((error) => output.destroy(error));
    return new ContentResponse({
        contentType: 'application/zip',
        fileName: buildFileName(`${context.organization.name} ${context.today}`, 'zip'),
        content: output,
    });
};
