import { addCalendarDays } from '../dates.js';
import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    buildDecimalSchema,
    dateSchema,
    idSchema,
    nameSchema,
    timestampSchema,
} from '../fields.js';
import { filterById, filterByMaximum, filterByPresence } from '../filters.js';
import { buildEmployeeRecordTitle, deriveEmployeeReference } from '../hr/employees.js';

const DUE_SOON_DAY_COUNT = 7;

/** The list query for incomplete assignments that are overdue or due soon. */
export const buildDueAssignmentsQuery = (today) => ({
    isCompleted: false,
    dueTo: addCalendarDays(today, DUE_SOON_DAY_COUNT),
});

export const buildOverdueAssignmentsQuery = (today) => ({
    isCompleted: false,
    dueTo: addCalendarDays(today, -1),
});

/** Returns 'completed', 'overdue', 'due_soon' or 'assigned'. */
export const deriveAssignmentStatus = ({ due, completedAt }, today) => {
    if (completedAt) {
        return 'completed';
    }
    if (!due || due > addCalendarDays(today, DUE_SOON_DAY_COUNT)) {
        return 'assigned';
    }
    return due < today ? 'overdue' : 'due_soon';
};

export const assertEmployeeAssignable = (employee) => {
    if (employee.status !== 'active') {
        throw new RuleViolationError(
            'employee_not_active',
            `employee ${employee.id} has status ${employee.status}, expected active`,
            { employeeId: `${employee.name} no longer works here.` },
        );
    }
};

export const courseResource = defineResource({
    name: 'courses',
    label: 'Course',
    fields: {
        title: nameSchema,
        hours: buildDecimalSchema(2)
            .min(0, 'This can’t be negative.')
            .max(10_000, 'That’s too large.')
            .nullish(),
    },
    defaults: { assignedCount: 0, completedCount: 0, overdueCount: 0 },
    readOnlyFields: ['assignedCount', 'completedCount', 'overdueCount'],
    searchFields: ['title'],
    sortFields: { title: 'text' },
    defaultSort: 'title',
});

export const assignmentResource = defineResource({
    name: 'assignments',
    label: 'Assignment',
    fields: {
        courseId: idSchema,
        employeeId: idSchema,
        due: dateSchema.nullish(),
        completedAt: timestampSchema.nullish(),
    },
    immutableFields: ['courseId', 'employeeId'],
    readOnlyFields: ['courseTitle', 'courseHours', 'employeeName'],
    filters: {
        courseId: filterById('courseId'),
        employeeId: filterById('employeeId'),
        isCompleted: filterByPresence('completedAt'),
        dueTo: filterByMaximum('due'),
    },
    searchFields: ['courseTitle', 'employeeName'],
    sortFields: { due: 'nullableDate' },
    prefetchCount: 2000,
    getTitle: (assignment) =>
        buildEmployeeRecordTitle(assignment.courseTitle ?? 'Training', assignment),
    deriveFields: (assignment, context) => {
        const course = context.findRecord('courses', assignment.courseId);
        return {
            ...deriveEmployeeReference(assignment, context),
            courseTitle: course?.title,
            courseHours: course?.hours,
        };
    },
});
