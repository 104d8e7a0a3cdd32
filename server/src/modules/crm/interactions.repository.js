import sql from 'sql-template-tag';

import { interactionResource } from '@firmstead/domain/crm/interactions';
import { createRepository } from '../../database/createRepository.js';
import { buildCustomerName } from './customers.repository.js';

export const interactionRepository = createRepository({
    resource: interactionResource,
    tableName: 'interactions',
    buildColumns: () => sql`
        customer_id, type, at, summary, user_id,
        ${buildCustomerName('interactions')} AS customer_name,
        (SELECT name FROM users WHERE id = interactions.user_id) AS user_name`,
});
