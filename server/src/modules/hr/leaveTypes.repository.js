import sql, { raw } from 'sql-template-tag';

import { leaveTypeResource } from '@firmstead/domain/hr/leave';
import { sortRecords } from '@firmstead/domain/listQuery';
import { createRepository } from '../../database/createRepository.js';

/** The name of the leave type in `type_id` of `tableName`. */
export const buildLeaveTypeName = (tableName) => sql`(
    SELECT name FROM leave_types
    WHERE org_id = ${raw(tableName)}.org_id AND id = ${raw(tableName)}.type_id)`;

export const leaveTypeRepository = createRepository({
    resource: leaveTypeResource,
    tableName: 'leave_types',
    buildColumns: () => sql`name, annual_days`,
    buildSearchCondition: (pattern) => sql`fold_text(name) LIKE ${pattern}`,
});

export const findLeaveTypes = async (context) =>
    sortRecords(leaveTypeResource, await leaveTypeRepository.findRecords(context), {});
