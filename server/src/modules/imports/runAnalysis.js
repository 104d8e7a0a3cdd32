// Parses and validates a file in a child process. The server's event loop stays free, and a file
// that exhausts the heap ends only that process.
import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';

import { HttpError } from '../../errors.js';

const ENTRY_PATH = fileURLToPath(new URL('analysisProcess.js', import.meta.url).href);
const MAX_PROCESS_COUNT = 2;
const MAX_HEAP_MEGABYTES = 768;
const TIMEOUT_MS = 60_000;

const limitConcurrency = pLimit(MAX_PROCESS_COUNT);

// The timeout and V8's out-of-memory abort both end the process with a signal.
const createExitError = (exitCode, signal) =>
    signal
        ? new HttpError(413, 'file_too_large', `analysis process ended with signal ${signal}`, {
              file: 'This file is too large to read. Split it into smaller files.',
          })
        : new Error(`analysis process exited with code ${exitCode} before it answered`);

const sendToNewProcess = (request) =>
    new Promise((resolve, reject) => {
        const childProcess = fork(ENTRY_PATH, {
            execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
            serialization: 'advanced',
            timeout: TIMEOUT_MS,
        });
        childProcess.once('message', (reply) => {
            resolve(reply);
            childProcess.disconnect();
        });
        childProcess.on('error', reject);
        childProcess.once('exit', (exitCode, signal) => reject(createExitError(exitCode, signal)));
        childProcess.send(request);
    });

/** `request` is { resourceName, content, options, state }. Resolves to analyzeImport's result. */
export const runAnalysis = async (request) => {
    const { analysis, rejection, error } = await limitConcurrency(() => sendToNewProcess(request));
    if (rejection) {
        throw new HttpError(
            rejection.status,
            rejection.code,
            rejection.message,
            rejection.fieldErrors,
        );
    }
    if (error) {
        throw error;
    }
    return analysis;
};
