// Production entry: reads the environment, migrates, and serves until SIGTERM or SIGINT.
import { once } from 'node:events';
import pino from 'pino';

import { readConfig } from './config.js';
import { createApp } from './createApp.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { closeServer } from './http/closeServer.js';
import { describeError } from './logging.js';
import { deleteExpiredCredentials } from './modules/auth/sessions.service.js';
import { createSmtpMailer } from './smtpMailer.js';

// Above the 60 s for which common proxies reuse an idle connection, so the proxy closes it first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const CLEANUP_INTERVAL_MS = 3_600_000;

const logger = pino();

const startCleanup = (database) => {
    const runCleanup = () =>
        deleteExpiredCredentials({ database, now: new Date() }).catch((error) =>
            logger.warn(describeError(error), 'cleanup failed'),
        );
    setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
    return runCleanup();
};

const exitWithFailure = (fields, message) => {
    logger.fatal(fields, message);
    process.exit(1);
};

const runServer = async () => {
    const config = readConfig(process.env);
    await migrateDatabase(config.databaseUrl).catch((error) => {
        throw new Error(`DATABASE_URL is not usable: ${error.message || error.code}`);
    });

    const database = createDatabase(config.databaseUrl, logger);
    const mailer = createSmtpMailer(config);
    const app = createApp({ config, database, mailer, logger, getNow: () => new Date() });
    await startCleanup(database);

    // The listeners stay, because npm and a supervisor can each deliver the same signal.
    const stopSignal = new Promise((resolve) =>
        process.on('SIGTERM', resolve).on('SIGINT', resolve),
    );
    const server = app.listen(config.port, config.host);
    server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    await once(server, 'listening').catch((error) => {
        throw new Error(`HOST and PORT are not usable: ${error.message}`);
    });
    logger.info(server.address(), 'listening');

    logger.info({ signal: await stopSignal }, 'stopping');
    setTimeout(() => exitWithFailure({}, 'shutdown timed out'), SHUTDOWN_TIMEOUT_MS).unref();
    await closeServer(server);
    await database.close();
};

// Node's default handler prints the error's message, which can hold user data.
process.on('uncaughtException', (error) =>
    exitWithFailure(describeError(error), 'uncaught exception'),
);

runServer().catch((error) => {
    console.error(error.message);
    process.exit(1);
});
