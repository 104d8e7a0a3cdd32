import { assignmentResource } from '@firmstead/domain/talent/training';
import { assignmentRepository } from './assignments.repository.js';
import { createAssignment, updateAssignment } from './assignments.service.js';

export const assignmentRoutes = [
    {
        method: 'GET',
        path: '/assignments',
        permission: 'assignments.read',
        schema: assignmentResource.querySchema,
        handle: assignmentRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/assignments/:id',
        permission: 'assignments.read',
        load: assignmentRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/assignments',
        permission: 'assignments.create',
        schema: assignmentResource.createSchema,
        handle: createAssignment,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/assignments/:id',
        permission: 'assignments.update',
        schema: assignmentResource.updateSchema,
        load: assignmentRepository.getRecord,
        handle: updateAssignment,
    },
    {
        method: 'DELETE',
        path: '/assignments/:id',
        permission: 'assignments.delete',
        load: assignmentRepository.getRecord,
        handle: assignmentRepository.deleteRecord,
    },
];
