import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    allowBlank,
    dateSchema,
    idSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from '../fields.js';
import { filterByEnum, filterById, filterByPresence, filterByValue } from '../filters.js';
import { hasRolePermission } from '../permissions.js';
import { phoneSchema } from '../phones.js';

// A field that is not listed is in the directory, which needs only 'employees.read'.
const FIELD_PERMISSIONS = {
    salary: 'employees.readSalary',
    hireDate: 'employees.readProfile',
    endDate: 'employees.readProfile',
    managerId: 'employees.readProfile',
    managerName: 'employees.readProfile',
    phone: 'employees.readProfile',
};

export const ACTIVE_EMPLOYEES_QUERY = { status: ['active'] };

export const EMPLOYEES_WITHOUT_SALARY_QUERY = { ...ACTIVE_EMPLOYEES_QUERY, hasSalary: false };

/** Whether the member may read `fieldName` of every employee. */
export const canReadEmployeeField = (membership, fieldName) =>
    hasRolePermission(membership, FIELD_PERMISSIONS[fieldName] ?? 'employees.read');

/** Removes the fields that the member may not read. A member reads all of their own record. */
export const redactEmployee = (employee, membership) =>
    employee.id === membership.employeeId
        ? employee
        : Object.fromEntries(
              Object.entries(employee).filter(([name]) => canReadEmployeeField(membership, name)),
          );

/** Employment includes both `hireDate` and `endDate`. */
export const isEmployedDuring = ({ hireDate, endDate }, from, to) =>
    hireDate <= to && (!endDate || endDate >= from);

export const assertValidEmploymentDates = ({ hireDate, endDate }) => {
    if (endDate && endDate < hireDate) {
        throw new RuleViolationError(
            'end_before_hire',
            `endDate ${endDate} precedes hireDate ${hireDate}`,
            {
                endDate: 'The last day can’t be before the hire date.',
                hireDate: 'The hire date can’t be after the last day.',
            },
        );
    }
};

/** For `deriveFields` of a record that belongs to an employee, by default the member's own. */
export const deriveEmployeeReference = (record, { findRecord, membership }) => {
    const employeeId = record.employeeId ?? membership.employeeId;
    return { employeeId, employeeName: findRecord('employees', employeeId)?.name };
};

/** For `getTitle` of such a record. A create body has no `employeeName`. */
export const buildEmployeeRecordTitle = (label, { employeeName }) =>
    employeeName ? `${label}, ${employeeName}` : label;

export const employeeResource = defineResource({
    name: 'employees',
    label: 'Employee',
    fields: {
        name: nameSchema,
        jobTitle: allowBlank(nameSchema),
        department: allowBlank(nameSchema),
        hireDate: dateSchema.optional(),
        endDate: dateSchema.nullish(),
        salary: nonNegativeAmountSchema.nullish(),
        managerId: idSchema.nullish(),
        phone: phoneSchema,
    },
    readOnlyFields: ['status', 'managerName'],
    filters: {
        status: filterByEnum('status', ['active', 'terminated']),
        department: filterByValue('department', nameSchema),
        managerId: filterById('managerId'),
        hasSalary: filterByPresence('salary'),
    },
    searchFields: ['name', 'jobTitle', 'department'],
    sortFields: { name: 'text', jobTitle: 'text', department: 'text', hireDate: 'date' },
    defaultSort: 'name',
    prefetchCount: 5000,
    getDescription: ({ jobTitle }) => jobTitle,
    deriveFields: ({ hireDate, endDate, managerId }, { findRecord, today }) => ({
        hireDate: hireDate ?? today,
        status: endDate && endDate < today ? 'terminated' : 'active',
        managerName: findRecord('employees', managerId)?.name ?? null,
    }),
});
