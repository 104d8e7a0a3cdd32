import sql from 'sql-template-tag';

import { reviewResource } from '@firmstead/domain/hr/reviews';
import { createRepository } from '../../database/createRepository.js';
import { addUpdateEvent } from '../audit/auditEvents.js';
import { buildEmployeeSearchCondition } from './employees.repository.js';
import { buildOtherManagerCondition } from './managers.repository.js';
import { buildOwnRecordsCondition } from './ownRecords.repository.js';

const buildCycleColumn = (column) => sql`(
    SELECT ${column} FROM review_cycles WHERE org_id = reviews.org_id AND id = reviews.cycle_id)`;

// A draft is hidden from its employee in any role, unless they are the only manager to write it.
const buildVisibilityCondition = (context) => sql`
    ${buildOwnRecordsCondition(context, 'reviews.read')} AND (
        status <> 'draft' OR employee_id IS DISTINCT FROM ${context.membership.employeeId}
        OR NOT ${buildOtherManagerCondition(context)})`;

export const reviewRepository = createRepository({
    resource: reviewResource,
    tableName: 'reviews',
    buildColumns: () => sql`
        cycle_id, employee_id, comment, status, employee_name,
        ${buildCycleColumn(sql`name`)} AS cycle_name, ${buildCycleColumn(sql`criteria`)} AS criteria,
        ${buildCycleColumn(sql`due_date`)} AS due_date, (
            SELECT coalesce(json_object_agg(criterion, score
                ORDER BY array_position(${buildCycleColumn(sql`criteria`)}, criterion)), '{}')
            FROM review_scores WHERE org_id = reviews.org_id AND review_id = reviews.id
        ) AS scores`,
    buildSearchCondition: buildEmployeeSearchCondition,
    buildVisibilityCondition,
});

export const replaceReviewScores = async (context, review, scores) => {
    addUpdateEvent(context, reviewResource, review, { scores });
    await context.database.queryRows(sql`
        DELETE FROM review_scores WHERE org_id = ${review.orgId} AND review_id = ${review.id}`);
    await context.database.queryRows(sql`
        INSERT INTO review_scores (org_id, review_id, criterion, score)
        SELECT ${review.orgId}, ${review.id}, key, value::smallint
        FROM json_each_text(${JSON.stringify(scores)})`);
    return { ...review, scores };
};

export const findCycleReview = async (context, { cycleId, employeeId }) => {
    const condition = sql`cycle_id = ${cycleId} AND employee_id = ${employeeId}`;
    return (await reviewRepository.findRecords(context, condition))[0];
};
