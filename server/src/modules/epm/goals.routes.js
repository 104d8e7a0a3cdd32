import { goalResource } from '@firmstead/domain/epm/goals';
import { goalRepository } from './goals.repository.js';
import { createGoal, getGoal, listGoals, updateGoal } from './goals.service.js';

export const goalRoutes = [
    {
        method: 'GET',
        path: '/goals',
        permission: 'goals.read',
        schema: goalResource.querySchema,
        handle: listGoals,
    },
    { method: 'GET', path: '/goals/:id', permission: 'goals.read', load: getGoal },
    {
        method: 'POST',
        path: '/goals',
        permission: 'goals.create',
        schema: goalResource.createSchema,
        handle: createGoal,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/goals/:id',
        permission: 'goals.update',
        schema: goalResource.updateSchema,
        load: getGoal,
        handle: updateGoal,
    },
    {
        method: 'DELETE',
        path: '/goals/:id',
        permission: 'goals.delete',
        load: goalRepository.getRecord,
        handle: goalRepository.deleteRecord,
    },
];
