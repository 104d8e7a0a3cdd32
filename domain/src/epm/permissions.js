import { buildCrudPermissions, OWN_RECORDS } from '../roles.js';

export const epmPermissions = {
    ...buildCrudPermissions('goals', { writers: ['executive'], readers: ['hr', OWN_RECORDS] }),
    ...buildCrudPermissions('strategies', { writers: ['executive'], readers: [] }),
    'forecast.read': ['executive'],
};
