import { paymentResource } from '@firmstead/domain/accounting/payments';
import { paymentRepository } from './payments.repository.js';
import { createPayment } from './payments.service.js';

export const paymentRoutes = [
    {
        method: 'GET',
        path: '/payments',
        permission: 'payments.read',
        schema: paymentResource.querySchema,
        handle: paymentRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/payments/:id',
        permission: 'payments.read',
        load: paymentRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/payments',
        permission: 'payments.create',
        schema: paymentResource.createSchema,
        handle: createPayment,
        status: 201,
    },
];
