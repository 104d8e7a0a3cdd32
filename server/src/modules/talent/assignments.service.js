import { RuleViolationError } from '@firmstead/domain/errors';
import { assertEmployeeAssignable } from '@firmstead/domain/talent/training';
import { getReferencedRecord } from '../../database/references.js';
import { employeeRepository } from '../hr/employees.repository.js';
import { assignmentRepository, findIncompleteAssignment } from './assignments.repository.js';

/** An employee may repeat a course, but has at most one incomplete assignment of it. */
const assertNotAlreadyAssigned = async (context, assignment) => {
    const duplicate = await findIncompleteAssignment(context, assignment);
    if (duplicate) {
        throw new RuleViolationError(
            'course_already_assigned',
            `incomplete assignment ${duplicate.id} has the same courseId and employeeId`,
            { employeeId: `${duplicate.employeeName} already has this course to do.` },
        );
    }
};

export const createAssignment = async (context, input) => {
    assertEmployeeAssignable(
        await getReferencedRecord(context, employeeRepository, input, 'employeeId'),
    );
    if (!input.completedAt) {
        await assertNotAlreadyAssigned(context, input);
    }
    return assignmentRepository.insertRecord(context, input);
};

export const updateAssignment = async (context, assignment, input) => {
    if (assignment.completedAt && input.completedAt === null) {
        await assertNotAlreadyAssigned(context, assignment);
    }
    return assignmentRepository.updateRecord(context, assignment, input);
};
