import { attendanceResource } from './attendance.js';
import { employeeResource } from './employees.js';
import { leaveAdjustmentResource, leaveRequestResource, leaveTypeResource } from './leave.js';
import { reviewCycleResource, reviewResource } from './reviews.js';
import { holidayResource } from './workCalendar.js';

export const hrResources = [
    employeeResource,
    attendanceResource,
    holidayResource,
    leaveTypeResource,
    leaveRequestResource,
    leaveAdjustmentResource,
    reviewCycleResource,
    reviewResource,
];
