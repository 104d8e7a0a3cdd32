import { leaveTypeResource } from '@firmstead/domain/hr/leave';
import { holidayResource } from '@firmstead/domain/hr/workCalendar';
import { holidayRepository } from './holidays.repository.js';
import { leaveTypeRepository } from './leaveTypes.repository.js';

export const leavePolicyRoutes = [
    {
        method: 'GET',
        path: '/leave-types',
        permission: 'leave-types.read',
        schema: leaveTypeResource.querySchema,
        handle: leaveTypeRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/leave-types/:id',
        permission: 'leave-types.read',
        load: leaveTypeRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/leave-types',
        permission: 'leave-types.create',
        schema: leaveTypeResource.createSchema,
        handle: leaveTypeRepository.insertRecord,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/leave-types/:id',
        permission: 'leave-types.update',
        schema: leaveTypeResource.updateSchema,
        load: leaveTypeRepository.getRecord,
        handle: leaveTypeRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/leave-types/:id',
        permission: 'leave-types.delete',
        load: leaveTypeRepository.getRecord,
        handle: leaveTypeRepository.deleteRecord,
    },

    {
        method: 'GET',
        path: '/holidays',
        permission: 'holidays.read',
        schema: holidayResource.querySchema,
        handle: holidayRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/holidays/:id',
        permission: 'holidays.read',
        load: holidayRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/holidays',
        permission: 'holidays.create',
        schema: holidayResource.createSchema,
        handle: holidayRepository.insertRecord,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/holidays/:id',
        permission: 'holidays.update',
        schema: holidayResource.updateSchema,
        load: holidayRepository.getRecord,
        handle: holidayRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/holidays/:id',
        permission: 'holidays.delete',
        load: holidayRepository.getRecord,
        handle: holidayRepository.deleteRecord,
    },
];
