// The entry of the child process that runAnalysis.js starts. It exits when the parent disconnects.
import { v7 as createId } from 'uuid';

import { analyzeImport } from '@firmstead/domain/imports/analyzeImport';
import { IMPORT_DEFINITIONS } from '@firmstead/domain/imports/importDefinitions';
import { ImportLimitError } from '@firmstead/domain/imports/importOptions';
import { readSpreadsheet } from './readSpreadsheet.js';

const analyzeFile = async ({ content, ...request }) => {
    const sheets = await readSpreadsheet(content, IMPORT_DEFINITIONS[request.resourceName].fields);
    return { analysis: analyzeImport({ ...request, sheets, createId }) };
};

// An Error loses its class and its own properties between processes.
const serializeError = (error) => {
    const { code, message, fieldErrors } = error;
    const status = error instanceof ImportLimitError ? 413 : 422;
    return fieldErrors ? { rejection: { status, code, message, fieldErrors } } : { error };
};

process.on('message', async (request) => {
    process.send(await analyzeFile(request).catch(serializeError));
});
