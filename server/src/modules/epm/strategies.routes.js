import { strategyResource } from '@firmstead/domain/epm/strategies';
import { strategyRepository } from './strategies.repository.js';

export const strategyRoutes = [
    {
        method: 'GET',
        path: '/strategies',
        permission: 'strategies.read',
        schema: strategyResource.querySchema,
        handle: strategyRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/strategies/:id',
        permission: 'strategies.read',
        load: strategyRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/strategies',
        permission: 'strategies.create',
        schema: strategyResource.createSchema,
        handle: strategyRepository.insertRecord,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/strategies/:id',
        permission: 'strategies.update',
        schema: strategyResource.updateSchema,
        load: strategyRepository.getRecord,
        handle: strategyRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/strategies/:id',
        permission: 'strategies.delete',
        load: strategyRepository.getRecord,
        handle: strategyRepository.deleteRecord,
    },
];
