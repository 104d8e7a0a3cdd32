import { openingResource } from '@firmstead/domain/talent/recruiting';
import { openingRepository } from './openings.repository.js';

export const openingRoutes = [
    {
        method: 'GET',
        path: '/openings',
        permission: 'openings.read',
        schema: openingResource.querySchema,
        handle: openingRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/openings/:id',
        permission: 'openings.read',
        load: openingRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/openings',
        permission: 'openings.create',
        schema: openingResource.createSchema,
        handle: openingRepository.insertRecord,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/openings/:id',
        permission: 'openings.update',
        schema: openingResource.updateSchema,
        load: openingRepository.getRecord,
        handle: openingRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/openings/:id',
        permission: 'openings.delete',
        load: openingRepository.getRecord,
        handle: openingRepository.deleteRecord,
    },
];
