import {
    leaveAdjustmentResource,
    leaveBalanceQuerySchema,
    leaveRequestResource,
} from '@firmstead/domain/hr/leave';
import { leaveAdjustmentRepository, leaveRequestRepository } from './leave.repository.js';
import { createLeaveRequest, updateLeaveRequest } from './leave.service.js';
import { createLeaveAdjustment, listLeaveBalances } from './leaveBalances.service.js';

export const leaveRoutes = [
    {
        method: 'GET',
        path: '/leave-requests',
        permission: 'leave-requests.read',
        schema: leaveRequestResource.querySchema,
        handle: leaveRequestRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/leave-requests/:id',
        permission: 'leave-requests.read',
        load: leaveRequestRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/leave-requests',
        permission: 'leave-requests.create',
        schema: leaveRequestResource.createSchema,
        handle: createLeaveRequest,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/leave-requests/:id',
        permission: 'leave-requests.update',
        schema: leaveRequestResource.updateSchema,
        load: leaveRequestRepository.getRecord,
        handle: updateLeaveRequest,
    },

    {
        method: 'GET',
        path: '/leave-balances',
        permission: 'leave-requests.read',
        schema: leaveBalanceQuerySchema,
        handle: listLeaveBalances,
    },

    {
        method: 'GET',
        path: '/leave-adjustments',
        permission: 'leave-adjustments.read',
        schema: leaveAdjustmentResource.querySchema,
        handle: leaveAdjustmentRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/leave-adjustments/:id',
        permission: 'leave-adjustments.read',
        load: leaveAdjustmentRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/leave-adjustments',
        permission: 'leave-adjustments.create',
        schema: leaveAdjustmentResource.createSchema,
        handle: createLeaveAdjustment,
        status: 201,
    },
    {
        method: 'DELETE',
        path: '/leave-adjustments/:id',
        permission: 'leave-adjustments.delete',
        load: leaveAdjustmentRepository.getRecord,
        handle: leaveAdjustmentRepository.deleteRecord,
    },
];
