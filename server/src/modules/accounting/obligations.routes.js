import { obligationResource } from '@firmstead/domain/accounting/obligations';
import { omitFields } from '@firmstead/domain/objects';
import { obligationRepository } from './obligations.repository.js';
import { createObligation, updateObligation } from './obligations.service.js';

// `status` turns from open to overdue without an edit, so its previous value shows no conflict.
const updateSchema = obligationResource.updateSchema.transform((input) => ({
    ...input,
    previousValues: omitFields(input.previousValues ?? {}, ['status']),
}));

export const obligationRoutes = [
    {
        method: 'GET',
        path: '/obligations',
        permission: 'obligations.read',
        schema: obligationResource.querySchema,
        handle: obligationRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/obligations/:id',
        permission: 'obligations.read',
        load: obligationRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/obligations',
        permission: 'obligations.create',
        schema: obligationResource.createSchema,
        handle: createObligation,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/obligations/:id',
        permission: 'obligations.update',
        schema: updateSchema,
        load: obligationRepository.getRecord,
        handle: updateObligation,
    },
    {
        method: 'DELETE',
        path: '/obligations/:id',
        permission: 'obligations.delete',
        load: obligationRepository.getRecord,
        handle: obligationRepository.deleteRecord,
    },
];
