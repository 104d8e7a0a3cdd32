import { randomUUID } from 'node:crypto';

import { createMissingDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases.js';

/** Call once at the top of a test file. Returns the URL of an empty database for that file alone. */
export const setUpScratchDatabase = () => {
    const databaseName = `firmstead_test_${randomUUID().replaceAll('-', '')}`;
    const databaseUrl = replaceDatabaseName(process.env.TEST_DATABASE_URL, databaseName);
    beforeAll(() => createMissingDatabase(databaseUrl));
    afterAll(() => dropDatabase(databaseUrl));
    return databaseUrl;
};
