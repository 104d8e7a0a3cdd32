import { budgetResource } from '@firmstead/domain/accounting/budgets';
import { budgetRepository } from './budgets.repository.js';
import { createBudget } from './budgets.service.js';

export const budgetRoutes = [
    {
        method: 'GET',
        path: '/budgets',
        permission: 'budgets.read',
        schema: budgetResource.querySchema,
        handle: budgetRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/budgets/:id',
        permission: 'budgets.read',
        load: budgetRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/budgets',
        permission: 'budgets.create',
        schema: budgetResource.createSchema,
        handle: createBudget,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/budgets/:id',
        permission: 'budgets.update',
        schema: budgetResource.updateSchema,
        load: budgetRepository.getRecord,
        handle: budgetRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/budgets/:id',
        permission: 'budgets.delete',
        load: budgetRepository.getRecord,
        handle: budgetRepository.deleteRecord,
    },
];
