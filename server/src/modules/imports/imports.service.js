// An import is analyzed before the organization's lock, and stored under it in one transaction.
import { subtle } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { v7 as createId } from 'uuid';

import { omitFields, pickFields } from '@firmstead/domain/objects';
import { HttpError } from '../../errors.js';
import { describeError } from '../../logging.js';
import { addImportEvent } from '../audit/auditEvents.js';
import { IMPORTERS } from './importers.service.js';
import { analyzeTables, findPreviousImport, insertImport } from './imports.repository.js';
import { runAnalysis } from './runAnalysis.js';

const MIN_ROW_COUNT_TO_ANALYZE = 2_000;

class ImportRejectedError extends HttpError {
    constructor({ code, message, userMessage }, result) {
        super(422, code, message, { file: userMessage });
        this.responseFields = result;
    }
}

const loadImportState = async (context, resourceName, lookupKeys) => ({
    organization: context.organization,
    membership: pickFields(context.membership, ['role']),
    today: context.today,
    ...(await IMPORTERS[resourceName].loadState(context, lookupKeys)),
});

/** Resolves to the result of analyzeImport, and the `state` that the file was checked against. */
const analyzeFile = async (request, state) => ({
    ...(await runAnalysis({ ...request, state })),
    state,
});

/** Analyzes the file again if the current state differs from that of `analysis`. */
const refreshAnalysis = async (context, request, analysis) => {
    const state = await loadImportState(context, request.resourceName, analysis.lookupKeys);
    return isDeepStrictEqual(state, analysis.state) ? analysis : analyzeFile(request, state);
};

export const prepareImport = async (context, resourceName, { file, ...options }) => {
    const request = { resourceName, content: file.content, options };
    const fileHash = Buffer.from(await subtle.digest('SHA-256', file.content));
    // The file's lookupKeys are known only after its first analysis.
    const firstAnalysis = await analyzeFile(
        request,
        await loadImportState(context, resourceName, []),
    );
    const analysis =
        firstAnalysis.lookupKeys.length > 0
            ? await refreshAnalysis(context, request, firstAnalysis)
            : firstAnalysis;
    return { request, analysis, fileName: file.name, fileHash };
};

const findRejection = ({ previousImport, errors, errorCount, questions }, options) => {
    if (previousImport && !options.repeatedFile) {
        return {
            code: 'file_already_imported',
            message: `file was imported at ${previousImport.createdAt}; set repeatedFile to "import" to repeat it`,
            userMessage: 'This file has already been imported.',
        };
    }
    if (errorCount > 0) {
        const [{ row, message }] = errors;
        return {
            code: 'import_has_errors',
            message: `errorCount is ${errorCount}, expected 0`,
            userMessage: row ? `Row ${row}: ${message}` : message,
        };
    }
    const question = questions.find(({ answer }) => answer === null);
    return (
        question && {
            code: 'import_is_ambiguous',
            message: `${question.option} is required for this file`,
            userMessage: question.prompt,
        }
    );
};

export const runImport = async (context, { request, analysis, fileName, fileHash }) => {
    const { resourceName, options } = request;
    const previousImport = (await findPreviousImport(context, { resourceName, fileHash })) ?? null;
    if (options.dryRun) {
        return { importedCount: 0, previousImport, ...analysis.summary };
    }

    // Another write may have committed since prepareImport.
    const { summary, changes } = await refreshAnalysis(context, request, analysis);
    const result = { importedCount: 0, previousImport, ...summary };
    const rejection = findRejection(result, options);
    if (rejection) {
        throw new ImportRejectedError(rejection, result);
    }

    await IMPORTERS[resourceName].saveChanges(context, changes);
    const importedCount = summary.recordCount;
    const fields = { id: createId(), resource: resourceName, fileName, fileHash, importedCount };
    addImportEvent(context, await insertImport(context, fields));
    // This response is stored for replays, and `columns` holds cells that were not imported.
    return { ...omitFields(result, ['columns', 'previewRows']), importedCount };
};

/**
 * Until autovacuum runs, lists would be planned for the table sizes before a large import.
 * The response does not wait for this.
 */
export const refreshStatistics = (context, resourceName, result) => {
    if (result.rowCount >= MIN_ROW_COUNT_TO_ANALYZE) {
        analyzeTables(context, IMPORTERS[resourceName].tableNames).catch((error) =>
            context.logger.warn(describeError(error), 'ANALYZE failed'),
        );
    }
    return result;
};
