import { buildCrudPermissions, OWN_RECORDS } from '../roles.js';

const TALENT_ACCESS = { writers: ['talent'], readers: ['executive'] };

export const talentPermissions = {
    ...buildCrudPermissions('openings', TALENT_ACCESS),
    ...buildCrudPermissions('candidates', TALENT_ACCESS),
    ...buildCrudPermissions('courses', TALENT_ACCESS),
    ...buildCrudPermissions('assignments', {
        writers: ['talent'],
        readers: ['executive', OWN_RECORDS],
    }),
};
