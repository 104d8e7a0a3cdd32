import { attendanceResource } from './attendance.js';
import { employeeResource } from './employees.js';
import { leaveRequestResource, leaveTypeResource } from './leave.js';
import { reviewCycleResource, reviewResource } from './reviews.js';

export const hrResources = [
    employeeResource,
    attendanceResource,
    leaveTypeResource,
    leaveRequestResource,
    reviewCycleResource,
    reviewResource,
];
