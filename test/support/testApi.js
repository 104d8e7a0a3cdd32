// Runs the real API in the test process, on the test database, with a settable clock and a mailbox.
import pino from 'pino';

import { startHttpServer } from '../../dev/startHttpServer.js';
import { createApp } from '../../server/src/createApp.js';
import { createDatabase } from '../../server/src/database/createDatabase.js';

/** Each test file's clock starts here: Friday 8 January 2027, 10:00 in Dhaka. */
const TEST_START_TIME = '2027-01-08T10:00:00+06:00';

export const TEST_API_CONFIG = { publicUrl: 'https://firmstead.example', trustedProxyCount: 0 };

const createFakeMailer = () => {
    const mailer = {
        mails: [],
        isAvailable: true,
        sendMail: async (mail) => {
            if (!mailer.isAvailable) {
                throw new Error('the fake mailer has isAvailable false');
            }
            mailer.mails.push(mail);
        },
    };
    return mailer;
};

/** Call once at the top of a test file. It registers the hooks that start and stop the API. */
export const setUpTestApi = (databaseUrl = process.env.TEST_DATABASE_URL) => {
    const logger = pino({ level: 'error' });
    const database = createDatabase(databaseUrl, logger);
    const mailer = createFakeMailer();
    const defaultClockOffsetMs = Date.parse(TEST_START_TIME) - Date.now();
    let clockOffsetMs = defaultClockOffsetMs;
    let server;

    const getNow = () => new Date(Date.now() + clockOffsetMs);
    /** Moves the clock to `timestamp` for the current test. It keeps running from there. */
    const setNow = (timestamp) => {
        clockOffsetMs = new Date(timestamp) - Date.now();
    };
    const app = createApp({ config: TEST_API_CONFIG, database, mailer, logger, getNow });
    const api = { app, database, mailer, getNow, setNow };

    beforeAll(async () => {
        server = await startHttpServer([app]);
        api.url = server.url;
    });
    afterEach(() => {
        clockOffsetMs = defaultClockOffsetMs;
        Object.assign(mailer, { mails: [], isAvailable: true });
    });
    afterAll(async () => {
        // An unmounted app's last requests may still be running, and fail once the pool closes.
        logger.level = 'silent';
        await server.close();
        await database.close();
    });
    return api;
};

export const readSignInCode = (api, email) =>
    api.mailer.mails.findLast((mail) => mail.to === email).text.match(/code=([\w-]+)/)[1];
