import sql, { raw } from 'sql-template-tag';

import { assignmentResource } from '@firmstead/domain/talent/training';
import { createRepository } from '../../database/createRepository.js';
import { buildEmployeeName, buildEmployeeSearchCondition } from '../hr/employees.repository.js';
import { buildOwnRecordsCondition } from '../hr/ownRecords.repository.js';

const buildCourseColumn = (columnName) => sql`(
    SELECT ${raw(columnName)} FROM courses
    WHERE org_id = assignments.org_id AND id = assignments.course_id)`;

export const assignmentRepository = createRepository({
    resource: assignmentResource,
    tableName: 'assignments',
    buildColumns: () => sql`
        course_id, employee_id, due, completed_at,
        ${buildCourseColumn('title')} AS course_title,
        ${buildCourseColumn('hours')} AS course_hours,
        ${buildEmployeeName('assignments')} AS employee_name`,
    buildSearchCondition: (pattern, context) => sql`
        ${buildEmployeeSearchCondition(pattern, context)} OR course_id IN (
            SELECT id FROM courses
            WHERE org_id = ${context.organization.id} AND fold_text(title) LIKE ${pattern})`,
    buildVisibilityCondition: (context) => buildOwnRecordsCondition(context, 'assignments.read'),
});

export const findIncompleteAssignment = async (context, { courseId, employeeId }) => {
    const [assignment] = await assignmentRepository.findRecords(
        context,
        sql`course_id = ${courseId} AND employee_id = ${employeeId} AND completed_at IS NULL`,
    );
    return assignment;
};
