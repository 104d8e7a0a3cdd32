// Jest's global set-up. Each run has its own database, so runs can overlap.
import {
    getDevelopmentDatabaseUrl,
    prepareDatabase,
    replaceDatabaseName,
} from '../../dev/databases.js';

const createTestDatabase = async () => {
    const databaseName = `firmstead_test_${process.pid}_${Date.now()}`;
    process.env.TEST_DATABASE_URL = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
    await prepareDatabase(process.env.TEST_DATABASE_URL);
};

export default createTestDatabase;
