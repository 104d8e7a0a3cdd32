// Restricts what a member does with records that belong to an employee.
import { RuleViolationError } from '@firmstead/domain/errors';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { getReferencedRecord } from '../../database/references.js';
import { ForbiddenError } from '../../errors.js';
import { employeeRepository } from './employees.repository.js';
import { hasOtherManager } from './managers.repository.js';

export const isOwnRecord = ({ membership }, { employeeId }) => employeeId === membership.employeeId;

export const assertRolePermission = ({ membership }, permission, fieldErrors) => {
    if (!hasRolePermission(membership, permission)) {
        throw new ForbiddenError(
            `role ${membership.role} lacks permission ${permission} for this record or field`,
            fieldErrors,
        );
    }
};

/** A manager decides on their own record only when no other manager exists. */
export const assertIndependentManager = async (context, record, userMessage) => {
    if (isOwnRecord(context, record) && (await hasOtherManager(context))) {
        throw new ForbiddenError(
            `employeeId ${record.employeeId} is the member's own, and another manager exists`,
            { status: userMessage },
        );
    }
};

/**
 * Loads the employee that `input.employeeId` names, by default the member's own.
 * Any other employee needs a role that holds `permission`.
 */
export const getTargetEmployee = (context, input, permission) => {
    const employeeId = input.employeeId ?? context.membership.employeeId;
    if (!employeeId) {
        throw new RuleViolationError(
            'employee_required',
            'employeeId is required when the member is not linked to an employee',
            { employeeId: 'Choose an employee.' },
        );
    }
    if (!isOwnRecord(context, { employeeId })) {
        assertRolePermission(context, permission);
    }
    return getReferencedRecord(context, employeeRepository, { employeeId }, 'employeeId');
};
