import { attendanceRoutes } from './attendance.routes.js';
import { employeeRoutes } from './employees.routes.js';
import { leaveRoutes } from './leave.routes.js';
import { leavePolicyRoutes } from './leavePolicy.routes.js';
import { reviewRoutes } from './reviews.routes.js';

export const hrRoutes = [
    ...employeeRoutes,
    ...attendanceRoutes,
    ...leavePolicyRoutes,
    ...leaveRoutes,
    ...reviewRoutes,
];
