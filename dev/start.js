// `npm run dev`: starts the API, the browser preview, and Metro for a device.
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';

import { getDevelopmentDatabaseUrl } from './databases.js';
import { startFakeApi } from './fake-api/startFakeApi.js';
import { API_PORT, METRO_PORT, PREVIEW_PORT } from './ports.js';
import { startPreviewServer } from './preview/startPreviewServer.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './seed/demoLogins.js';
import { startDevelopmentApi } from './server.js';

const { values: flags } = parseArgs({
    options: { 'fake-api': { type: 'boolean' }, 'preview-only': { type: 'boolean' } },
});

const startServices = async () => {
    const startApi = flags['fake-api'] ? startFakeApi : startDevelopmentApi;
    const api = await startApi({
        databaseUrl: getDevelopmentDatabaseUrl(),
        port: API_PORT,
        host: process.env.HOST,
    });
    const preview = await startPreviewServer({ apiUrl: api.url, port: PREVIEW_PORT });

    console.log(`\nPreview  ${preview.url} (the first load takes about a minute)`);
    console.log(`API      ${api.url}`);
    if (!flags['preview-only']) {
        console.log(`Metro    http://localhost:${METRO_PORT}`);
    }
    console.log(`\nTest logins, all with the password "${DEMO_PASSWORD}":`);
    DEMO_LOGINS.forEach(({ role, email }) => console.log(`  ${role.padEnd(12)}${email}`));
    console.log('\nMail is printed here.\n');

    if (!flags['preview-only']) {
        const command = `react-native start --no-interactive --port ${METRO_PORT}`;
        await concurrently([{ name: 'metro', command }]).result.catch(() => {
            throw new Error(`Metro stopped. If port ${METRO_PORT} is in use, set METRO_PORT.`);
        });
        process.exit(0);
    }
};

startServices().catch((error) => {
    console.error(error.message);
    process.exit(1);
});
