// Runs `npm run dev`'s preview and API on free ports, with the demo firm in a database of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { launchBrowser, openPreviewPage, signInToDemoFirm } from '../../dev/preview/browser.js';
import { setUpScratchDatabase } from './scratchDatabase.js';

// Metro's first build of the bundle happens within this.
const START_TIMEOUT_MS = 400_000;

const readPreviewUrl = async (devProcess) => {
    for await (const line of createInterface(devProcess.stdout)) {
        if (line.startsWith('Preview')) {
            return line.match(/http:\S+/)[0];
        }
    }
    throw new Error('dev/start.js ended without printing the preview URL');
};

/** Call once at the top of a test file. Returns `openPage(role, viewport)`, which signs in. */
export const setUpTestPreview = () => {
    let devProcess;
    let browser;
    let url;

    // afterAll hooks run in declaration order, and the API must exit before its database is dropped.
    afterAll(async () => {
        await browser.close();
        if (devProcess.kill()) {
            await once(devProcess, 'exit');
        }
    });
    const databaseUrl = setUpScratchDatabase();

    beforeAll(async () => {
        browser = await launchBrowser();
        devProcess = spawn(process.execPath, ['dev/start.js', '--preview-only'], {
            env: {
                ...process.env,
                DATABASE_URL: databaseUrl,
                HOST: '127.0.0.1',
                PORT: 0,
                PREVIEW_PORT: 0,
            },
            stdio: ['ignore', 'pipe', 'inherit'],
        });
        url = await readPreviewUrl(devProcess);
        await openPreviewPage(browser, { url });
    }, START_TIMEOUT_MS);

    afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

    return async (role, viewport) => {
        const page = await openPreviewPage(browser, { url, viewport });
        await signInToDemoFirm(page, role);
        return page;
    };
};
