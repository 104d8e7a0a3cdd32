import sql from 'sql-template-tag';

import { openingResource } from '@firmstead/domain/talent/recruiting';
import { createRepository } from '../../database/createRepository.js';

export const openingRepository = createRepository({
    resource: openingResource,
    tableName: 'openings',
    buildColumns: () => sql`
        title, department, status, (
            SELECT coalesce(json_object_agg(stage, count), '{}') FROM (
                SELECT stage, count(*) FROM candidates
                WHERE org_id = openings.org_id AND opening_id = openings.id GROUP BY stage
            ) AS stage_counts
        ) AS candidate_counts`,
    buildSearchCondition: (pattern) =>
        sql`fold_text(title) LIKE ${pattern} OR fold_text(department) LIKE ${pattern}`,
});
