import { reversalSchema } from '@firmstead/domain/accounting/journal';
import { paymentResource } from '@firmstead/domain/accounting/payments';
import { paymentRepository } from './payments.repository.js';
import { createPayment, reversePayment } from './payments.service.js';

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
    {
        method: 'POST',
        path: '/payments/:id/reverse',
        permission: 'payments.reverse',
        schema: reversalSchema,
        load: paymentRepository.getRecord,
        handle: reversePayment,
    },
];
