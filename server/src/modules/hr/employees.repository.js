import sql, { raw } from 'sql-template-tag';

import {
    canReadEmployeeField,
    employeeResource,
    redactEmployee,
} from '@firmstead/domain/hr/employees';
import { getActiveFilters, getSortOrder } from '@firmstead/domain/listQuery';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { createRepository } from '../../database/createRepository.js';
import { ForbiddenError } from '../../errors.js';
import { buildOwnRecordsCondition } from './ownRecords.repository.js';

/** The name of the employee in `columnName` of `tableName`. */
export const buildEmployeeName = (tableName, columnName = 'employee_id') => sql`(
    SELECT name FROM employees AS employee
    WHERE employee.org_id = ${raw(tableName)}.org_id
        AND employee.id = ${raw(tableName)}.${raw(columnName)})`;

export const buildEmployeeSearchCondition = (pattern, context) => sql`
    employee_id IN (
        SELECT id FROM employees
        WHERE org_id = ${context.organization.id} AND search_name LIKE ${pattern})`;

const unredactedRepository = createRepository({
    resource: employeeResource,
    tableName: 'employees',
    buildColumns: ({ today }) => sql`
        name, job_title, department, hire_date, end_date, salary, manager_id, phone,
        CASE WHEN end_date < ${today} THEN 'terminated' ELSE 'active' END AS status,
        ${buildEmployeeName('employees', 'manager_id')} AS manager_name`,
    buildSearchCondition: (pattern) => sql`search_text LIKE ${pattern}`,
    buildVisibilityCondition: (context) =>
        buildOwnRecordsCondition(context, 'employees.read', 'id'),
});

/** A filter or a sort on a redacted field would reveal its values. */
const assertQueryAllowed = ({ membership }, query) => {
    const redactedField = [
        ...getActiveFilters(employeeResource, query),
        getSortOrder(employeeResource, query),
    ].find(({ field }) => !canReadEmployeeField(membership, field))?.field;
    if (redactedField && hasRolePermission(membership, 'employees.read')) {
        throw new ForbiddenError(
            `role ${membership.role} cannot filter or sort employees by ${redactedField}`,
        );
    }
};

/** `listRecords` and `getRecord` return only the fields that the member may read. */
export const employeeRepository = {
    ...unredactedRepository,
    listRecords: async (context, query) => {
        assertQueryAllowed(context, query);
        const page = await unredactedRepository.listRecords(context, query);
        const items = page.items.map((employee) => redactEmployee(employee, context.membership));
        return { ...page, items };
    },
    getRecord: async (context, id) =>
        redactEmployee(await unredactedRepository.getRecord(context, id), context.membership),
};

export const findActiveEmployees = (context) =>
    employeeRepository.findRecords(context, sql`end_date IS NULL OR end_date >= ${context.today}`);

/** Returns `employeeId` and the ids of every manager above that employee. */
export const findManagerChainIds = async ({ database, organization }, employeeId) => {
    const rows = await database.queryRows(sql`
        WITH RECURSIVE chain (id) AS (
            SELECT ${employeeId}::uuid
            UNION
            SELECT manager_id FROM employees JOIN chain USING (id)
            WHERE org_id = ${organization.id} AND manager_id IS NOT NULL)
        SELECT id FROM chain`);
    return rows.map(({ id }) => id);
};
