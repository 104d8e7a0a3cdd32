import { journalResource, reversalSchema } from '@firmstead/domain/accounting/journal';
import { journalRepository } from './journal.repository.js';
import {
    createDraftEntry,
    deleteDraftEntry,
    postDraftEntry,
    reverseEntry,
    updateDraftEntry,
} from './journal.service.js';

export const journalRoutes = [
    {
        method: 'GET',
        path: '/journal',
        permission: 'journal.read',
        schema: journalResource.querySchema,
        handle: journalRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/journal/:id',
        permission: 'journal.read',
        load: journalRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/journal',
        permission: 'journal.create',
        schema: journalResource.createSchema,
        handle: createDraftEntry,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/journal/:id',
        permission: 'journal.update',
        schema: journalResource.updateSchema,
        load: journalRepository.getRecord,
        handle: updateDraftEntry,
    },
    {
        method: 'DELETE',
        path: '/journal/:id',
        permission: 'journal.delete',
        load: journalRepository.getRecord,
        handle: deleteDraftEntry,
    },
    {
        method: 'POST',
        path: '/journal/:id/post',
        permission: 'journal.post',
        load: journalRepository.getRecord,
        handle: postDraftEntry,
    },
    {
        method: 'POST',
        path: '/journal/:id/reverse',
        permission: 'journal.post',
        schema: reversalSchema,
        load: journalRepository.getRecord,
        handle: reverseEntry,
    },
];
