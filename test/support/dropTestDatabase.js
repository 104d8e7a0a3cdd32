// Jest's global teardown.
import { dropDatabase } from '../../dev/databases.js';

const dropTestDatabase = () => dropDatabase(process.env.TEST_DATABASE_URL);

export default dropTestDatabase;
