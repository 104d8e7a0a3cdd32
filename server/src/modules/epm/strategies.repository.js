import sql from 'sql-template-tag';

import { strategyResource } from '@firmstead/domain/epm/strategies';
import { createRepository } from '../../database/createRepository.js';

export const strategyRepository = createRepository({
    resource: strategyResource,
    tableName: 'strategies',
    buildColumns: () => sql`goal_id, text`,
});
