import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import { assertValidEmploymentDates, redactEmployee } from '@firmstead/domain/hr/employees';
import { normalizePhoneField } from '@firmstead/domain/phones';
import { ForbiddenError } from '../../errors.js';
import { findAdminMemberships } from '../organization/memberships.repository.js';
import { assertAdminRemains } from '../organization/memberships.service.js';
import { employeeRepository, findManagerChainIds } from './employees.repository.js';
import { truncateLeaveAfterEmployment } from './leave.service.js';

const assertNoManagerCycle = async (context, { id, managerId }) => {
    if (id && managerId && (await findManagerChainIds(context, managerId)).includes(id)) {
        throw new RuleViolationError(
            'manager_cycle',
            `managerId ${managerId} is employee ${id} or reports to that employee`,
            { managerId: 'People can’t report to themselves or to someone in their own team.' },
        );
    }
};

const assertEndDateChangeAllowed = async (context, employee) => {
    const admins = await findAdminMemberships(context);
    const isLinkedToAdmin = admins.some(({ employeeId }) => employeeId === employee.id);
    if (isLinkedToAdmin && context.membership.role !== 'admin') {
        throw new ForbiddenError(
            `role ${context.membership.role} cannot change the endDate of an admin`,
            { endDate: 'Only an admin can end or restore an admin’s employment.' },
        );
    }
};

/** Checks no permission, so hiring can call it. The result is redacted for the member. */
export const createEmployee = async (context, input) => {
    const values = {
        ...normalizePhoneField(input, context.organization.country),
        hireDate: input.hireDate ?? context.today,
    };
    assertValidEmploymentDates(values);
    await assertNoManagerCycle(context, values);
    const employee = await employeeRepository.insertRecord(context, values);
    return redactEmployee(employee, context.membership);
};

export const updateEmployeeRecord = async (context, employee, input) => {
    const values = normalizePhoneField(input, context.organization.country);
    const changes = getChangedFields(employee, values);
    assertValidEmploymentDates({ ...employee, ...changes });
    await assertNoManagerCycle(context, { id: employee.id, managerId: changes.managerId });

    const updatedEmployee = await employeeRepository.updateRecord(context, employee, changes);
    if ('endDate' in changes) {
        await assertEndDateChangeAllowed(context, employee);
        await assertAdminRemains(context, 'endDate');
    }
    if (changes.endDate) {
        await truncateLeaveAfterEmployment(context, updatedEmployee);
    }
    return updatedEmployee;
};
