import { attendanceResource } from '@firmstead/domain/hr/attendance';
import { timesheetQuerySchema } from '@firmstead/domain/hr/timesheet';
import { attendanceRepository, listShifts } from './attendance.repository.js';
import { createShift, getTimesheet, updateShift } from './shifts.service.js';

export const attendanceRoutes = [
    {
        method: 'GET',
        path: '/attendance',
        permission: 'attendance.read',
        schema: attendanceResource.querySchema,
        handle: listShifts,
    },
    {
        method: 'GET',
        path: '/attendance/:id',
        permission: 'attendance.read',
        load: attendanceRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/attendance',
        permission: 'attendance.create',
        schema: attendanceResource.createSchema,
        handle: createShift,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/attendance/:id',
        permission: 'attendance.update',
        schema: attendanceResource.updateSchema,
        load: attendanceRepository.getRecord,
        handle: updateShift,
    },
    {
        method: 'DELETE',
        path: '/attendance/:id',
        permission: 'attendance.delete',
        load: attendanceRepository.getRecord,
        handle: attendanceRepository.deleteRecord,
    },
    {
        method: 'GET',
        path: '/timesheet',
        permission: 'timesheet.read',
        schema: timesheetQuerySchema,
        handle: getTimesheet,
    },
];
