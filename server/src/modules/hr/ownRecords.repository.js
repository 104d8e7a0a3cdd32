// SQL for tables whose rows belong to one employee.
import sql, { raw } from 'sql-template-tag';

import { hasRolePermission } from '@firmstead/domain/permissions';

/** Every row for a role that holds `permission`; otherwise the rows of the member's own employee. */
export const buildOwnRecordsCondition = ({ membership }, permission, columnName = 'employee_id') =>
    hasRolePermission(membership, permission)
        ? sql`TRUE`
        : sql`${raw(columnName)} = ${membership.employeeId}`;
