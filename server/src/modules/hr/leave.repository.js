import sql from 'sql-template-tag';

import { leaveAdjustmentResource, leaveRequestResource } from '@firmstead/domain/hr/leave';
import { createRepository } from '../../database/createRepository.js';
import { buildEmployeeName, buildEmployeeSearchCondition } from './employees.repository.js';
import { loadWorkCalendar } from './holidays.repository.js';
import { buildLeaveTypeName, findLeaveTypes } from './leaveTypes.repository.js';
import { buildOwnRecordsCondition } from './ownRecords.repository.js';

export const leaveRequestRepository = createRepository({
    resource: leaveRequestResource,
    tableName: 'leave_requests',
    // The cast keeps the dates as strings; pg parses a date[] into local-midnight Dates.
    buildColumns: () => sql`
        employee_id, type_id, start, "end", status, note, rejection_reason,
        working_dates::text[], cardinality(working_dates) AS days,
        ${buildEmployeeName('leave_requests')} AS employee_name,
        ${buildLeaveTypeName('leave_requests')} AS type_name`,
    buildSearchCondition: buildEmployeeSearchCondition,
    buildVisibilityCondition: (context) => buildOwnRecordsCondition(context, 'leave-requests.read'),
});

export const leaveAdjustmentRepository = createRepository({
    resource: leaveAdjustmentResource,
    tableName: 'leave_adjustments',
    buildColumns: () => sql`
        employee_id, type_id, year, days, reason,
        ${buildEmployeeName('leave_adjustments')} AS employee_name,
        ${buildLeaveTypeName('leave_adjustments')} AS type_name`,
    buildVisibilityCondition: (context) =>
        buildOwnRecordsCondition(context, 'leave-adjustments.read'),
});

/** Returns the `leaveData` that the domain's balances and rules take. */
export const loadLeaveData = async (context, employee) => {
    const condition = sql`employee_id = ${employee.id}`;
    return {
        employee,
        types: await findLeaveTypes(context),
        calendar: await loadWorkCalendar(context),
        requests: await leaveRequestRepository.findRecords(context, condition),
        adjustments: await leaveAdjustmentRepository.findRecords(context, condition),
    };
};

export const findLeaveAfterEmployment = (context, { id, endDate }) =>
    leaveRequestRepository.findRecords(
        context,
        sql`employee_id = ${id} AND "end" > ${endDate} AND status IN ('pending', 'approved')`,
    );
