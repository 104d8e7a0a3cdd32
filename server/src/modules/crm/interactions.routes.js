import { interactionResource } from '@firmstead/domain/crm/interactions';
import { interactionRepository } from './interactions.repository.js';
import { createInteraction } from './interactions.service.js';

export const interactionRoutes = [
    {
        method: 'GET',
        path: '/interactions',
        permission: 'interactions.read',
        schema: interactionResource.querySchema,
        handle: interactionRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/interactions/:id',
        permission: 'interactions.read',
        load: interactionRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/interactions',
        permission: 'interactions.create',
        schema: interactionResource.createSchema,
        handle: createInteraction,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/interactions/:id',
        permission: 'interactions.update',
        schema: interactionResource.updateSchema,
        load: interactionRepository.getRecord,
        handle: interactionRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/interactions/:id',
        permission: 'interactions.delete',
        load: interactionRepository.getRecord,
        handle: interactionRepository.deleteRecord,
    },
];
