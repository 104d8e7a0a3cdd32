import { courseResource } from '@firmstead/domain/talent/training';
import { courseRepository } from './courses.repository.js';

export const courseRoutes = [
    {
        method: 'GET',
        path: '/courses',
        permission: 'courses.read',
        schema: courseResource.querySchema,
        handle: courseRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/courses/:id',
        permission: 'courses.read',
        load: courseRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/courses',
        permission: 'courses.create',
        schema: courseResource.createSchema,
        handle: courseRepository.insertRecord,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/courses/:id',
        permission: 'courses.update',
        schema: courseResource.updateSchema,
        load: courseRepository.getRecord,
        handle: courseRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/courses/:id',
        permission: 'courses.delete',
        load: courseRepository.getRecord,
        handle: courseRepository.deleteRecord,
    },
];
