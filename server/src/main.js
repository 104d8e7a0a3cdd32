// Production entry: reads the environment, migrates, and serves until SIGTERM or SIGINT.
import { once } from 'node:events';
import pino from 'pino';

import { readConfig } from './config.js';
import { createApp } from './createApp.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createSmtpMailer } from './smtpMailer.js';

const startServer = async () => {
    const config = readConfig(process.env);
    await migrateDatabase(config.databaseUrl).catch((error) => {
        throw new Error(`DATABASE_URL is not usable: ${error.message || error.code}`);
    });

    const logger = pino();
    const database = createDatabase(config.databaseUrl, logger);
    const mailer = createSmtpMailer(config);
    const app = createApp({ config, database, mailer, logger, getNow: () => new Date() });

    const server = app.listen(config.port, config.host);
    await once(server, 'listening').catch((error) => {
        throw new Error(`HOST and PORT are not usable: ${error.message}`);
    });
    logger.info(server.address(), 'listening');

    const stopServer = () => server.close(() => database.close());
    process.once('SIGTERM', stopServer);
    process.once('SIGINT', stopServer);
};

startServer().catch((error) => {
    console.error(error.message);
    process.exit(1);
});
