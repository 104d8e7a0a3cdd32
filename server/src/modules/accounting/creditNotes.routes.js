import { creditNoteResource } from '@firmstead/domain/accounting/creditNotes';
import { creditNoteRepository } from './creditNotes.repository.js';
import { createCreditNote } from './creditNotes.service.js';

export const creditNoteRoutes = [
    {
        method: 'GET',
        path: '/credit-notes',
        permission: 'credit-notes.read',
        schema: creditNoteResource.querySchema,
        handle: creditNoteRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/credit-notes/:id',
        permission: 'credit-notes.read',
        load: creditNoteRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/credit-notes',
        permission: 'credit-notes.create',
        schema: creditNoteResource.createSchema,
        handle: createCreditNote,
        status: 201,
    },
];
