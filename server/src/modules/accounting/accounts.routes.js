import { accountResource } from '@firmstead/domain/accounting/accounts';
import { accountRepository } from './accounts.repository.js';
import { createAccount, updateAccount } from './accounts.service.js';

export const accountRoutes = [
    {
        method: 'GET',
        path: '/accounts',
        permission: 'accounts.read',
        schema: accountResource.querySchema,
        handle: accountRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/accounts/:id',
        permission: 'accounts.read',
        load: accountRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/accounts',
        permission: 'accounts.create',
        schema: accountResource.createSchema,
        handle: createAccount,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/accounts/:id',
        permission: 'accounts.update',
        schema: accountResource.updateSchema,
        load: accountRepository.getRecord,
        handle: updateAccount,
    },
];
