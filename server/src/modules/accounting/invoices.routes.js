import { invoiceResource } from '@firmstead/domain/accounting/invoices';
import { reversalSchema } from '@firmstead/domain/accounting/journal';
import { invoiceRepository } from './invoices.repository.js';
import {
    createDraftInvoice,
    deleteDraftInvoice,
    issueInvoice,
    updateDraftInvoice,
    voidInvoice,
} from './invoices.service.js';

export const invoiceRoutes = [
    {
        method: 'GET',
        path: '/invoices',
        permission: 'invoices.read',
        schema: invoiceResource.querySchema,
        handle: invoiceRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/invoices/:id',
        permission: 'invoices.read',
        load: invoiceRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/invoices',
        permission: 'invoices.create',
        schema: invoiceResource.createSchema,
        handle: createDraftInvoice,
        status: 201,
        hasSharedLock: true,
    },
    {
        method: 'PATCH',
        path: '/invoices/:id',
        permission: 'invoices.update',
        schema: invoiceResource.updateSchema,
        load: invoiceRepository.getRecord,
        handle: updateDraftInvoice,
    },
    {
        method: 'DELETE',
        path: '/invoices/:id',
        permission: 'invoices.delete',
        load: invoiceRepository.getRecord,
        handle: deleteDraftInvoice,
    },
    {
        method: 'POST',
        path: '/invoices/:id/issue',
        permission: 'invoices.post',
        load: invoiceRepository.getRecord,
        handle: issueInvoice,
        hasSharedLock: true,
    },
    {
        method: 'POST',
        path: '/invoices/:id/void',
        permission: 'invoices.post',
        schema: reversalSchema,
        load: invoiceRepository.getRecord,
        handle: voidInvoice,
    },
];
