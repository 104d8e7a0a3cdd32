import sql from 'sql-template-tag';

import { reviewCycleResource } from '@firmstead/domain/hr/reviews';
import { createRepository } from '../../database/createRepository.js';

const buildReviewCount = (status) => sql`(
    SELECT count(*) FROM reviews
    WHERE org_id = review_cycles.org_id AND cycle_id = review_cycles.id AND status = ${status})`;

export const reviewCycleRepository = createRepository({
    resource: reviewCycleResource,
    tableName: 'review_cycles',
    buildColumns: () => sql`
        name, criteria, due_date, ${buildReviewCount('draft')} AS draft_count,
        ${buildReviewCount('submitted')} AS submitted_count,
        ${buildReviewCount('acknowledged')} AS acknowledged_count`,
    buildSearchCondition: (pattern) => sql`fold_text(name) LIKE ${pattern}`,
});

export const findScoredCriteria = async (context, cycle) => {
    const rows = await context.database.queryRows(sql`
        SELECT DISTINCT criterion FROM reviews
        JOIN review_scores ON review_scores.org_id = reviews.org_id AND review_id = reviews.id
        WHERE reviews.org_id = ${cycle.orgId} AND cycle_id = ${cycle.id}`);
    return rows.map(({ criterion }) => criterion);
};
