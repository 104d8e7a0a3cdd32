// Dev entry: the real API on PostgreSQL, with the demo firm, a console mailer and fault injection.
import pino from 'pino';

import { createApp } from '../server/src/createApp.js';
import { createDatabase } from '../server/src/database/createDatabase.js';
import { prepareDatabase } from './databases.js';
import { createFaultInjector } from './faultInjector.js';
import { previewCors } from './previewCors.js';
import { seedDemoFirm } from './seed/seedDemoFirm.js';
import { startHttpServer } from './startHttpServer.js';

const consoleMailer = {
    sendMail: async ({ to, subject, text }) =>
        console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};

export const startDevelopmentApi = async ({ databaseUrl, port, host }) => {
    await prepareDatabase(databaseUrl);
    const logger = pino({ level: 'warn' });
    const database = createDatabase(databaseUrl, logger);
    await seedDemoFirm(database);

    const config = {
        publicUrl: process.env.PUBLIC_URL ?? `http://localhost:${port}`,
        trustedProxyCount: 0,
    };
    const app = createApp({
        config,
        database,
        mailer: consoleMailer,
        logger,
        getNow: () => new Date(),
    });
    return startHttpServer([previewCors, createFaultInjector().middleware, app], port, host);
};
