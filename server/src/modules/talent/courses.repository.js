import sql from 'sql-template-tag';

import { courseResource } from '@firmstead/domain/talent/training';
import { createRepository } from '../../database/createRepository.js';

const buildAssignmentCount = (condition) => sql`(
    SELECT count(*) FROM assignments
    WHERE org_id = courses.org_id AND course_id = courses.id AND ${condition})`;

export const courseRepository = createRepository({
    resource: courseResource,
    tableName: 'courses',
    buildColumns: ({ today }) => sql`
        title, hours, ${buildAssignmentCount(sql`TRUE`)} AS assigned_count,
        ${buildAssignmentCount(sql`completed_at IS NOT NULL`)} AS completed_count,
        ${buildAssignmentCount(sql`completed_at IS NULL AND due < ${today}`)} AS overdue_count`,
    buildSearchCondition: (pattern) => sql`fold_text(title) LIKE ${pattern}`,
});
