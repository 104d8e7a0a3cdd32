import { dealResource, dealTotalsQuerySchema } from '@firmstead/domain/crm/deals';
import { dealRepository, listDealTotals } from './deals.repository.js';
import { createDeal, updateDeal } from './deals.service.js';

export const dealRoutes = [
    {
        method: 'GET',
        path: '/deals',
        permission: 'deals.read',
        schema: dealResource.querySchema,
        handle: dealRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/deals/stage-totals',
        permission: 'deals.read',
        schema: dealTotalsQuerySchema,
        handle: listDealTotals,
    },
    {
        method: 'GET',
        path: '/deals/:id',
        permission: 'deals.read',
        load: dealRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/deals',
        permission: 'deals.create',
        schema: dealResource.createSchema,
        handle: createDeal,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/deals/:id',
        permission: 'deals.update',
        schema: dealResource.updateSchema,
        load: dealRepository.getRecord,
        handle: updateDeal,
    },
    {
        method: 'DELETE',
        path: '/deals/:id',
        permission: 'deals.delete',
        load: dealRepository.getRecord,
        handle: dealRepository.deleteRecord,
    },
];
