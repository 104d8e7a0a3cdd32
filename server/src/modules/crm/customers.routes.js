import { customerResource } from '@firmstead/domain/crm/customers';
import { customerRepository } from './customers.repository.js';
import { deleteCustomer } from './customers.service.js';

export const customerRoutes = [
    {
        method: 'GET',
        path: '/customers',
        permission: 'customers.read',
        schema: customerResource.querySchema,
        handle: customerRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/customers/:id',
        permission: 'customers.read',
        load: customerRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/customers',
        permission: 'customers.create',
        schema: customerResource.createSchema,
        handle: customerRepository.insertRecord,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/customers/:id',
        permission: 'customers.update',
        schema: customerResource.updateSchema,
        load: customerRepository.getRecord,
        handle: customerRepository.updateRecord,
    },
    {
        method: 'DELETE',
        path: '/customers/:id',
        permission: 'customers.delete',
        load: customerRepository.getRecord,
        handle: deleteCustomer,
    },
];
