import { candidateResource, candidateTotalsQuerySchema } from '@firmstead/domain/talent/recruiting';
import { candidateRepository, listCandidateTotals } from './candidates.repository.js';
import { createCandidate, updateCandidate } from './candidates.service.js';

export const candidateRoutes = [
    {
        method: 'GET',
        path: '/candidates',
        permission: 'candidates.read',
        schema: candidateResource.querySchema,
        handle: candidateRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/candidates/stage-totals',
        permission: 'candidates.read',
        schema: candidateTotalsQuerySchema,
        handle: listCandidateTotals,
    },
    {
        method: 'GET',
        path: '/candidates/:id',
        permission: 'candidates.read',
        load: candidateRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/candidates',
        permission: 'candidates.create',
        schema: candidateResource.createSchema,
        handle: createCandidate,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/candidates/:id',
        permission: 'candidates.update',
        schema: candidateResource.updateSchema,
        load: candidateRepository.getRecord,
        handle: updateCandidate,
    },
    {
        method: 'DELETE',
        path: '/candidates/:id',
        permission: 'candidates.delete',
        load: candidateRepository.getRecord,
        handle: candidateRepository.deleteRecord,
    },
];
