import sql from 'sql-template-tag';

import { leaveTypeResource } from '@firmstead/domain/hr/leave';
import { createRepository } from '../../database/createRepository.js';

export const leaveTypeRepository = createRepository({
    resource: leaveTypeResource,
    tableName: 'leave_types',
    buildColumns: () => sql`name, annual_days`,
    buildSearchCondition: (pattern) => sql`fold_text(name) LIKE ${pattern}`,
});
