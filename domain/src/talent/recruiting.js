import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { allowBlank, buildEnumSchema, emailSchema, idSchema, nameSchema } from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';
import { phoneSchema } from '../phones.js';

const OPENING_STATUSES = ['open', 'closed'];
const CANDIDATE_STAGES = ['applied', 'screen', 'interview', 'offer', 'hired', 'rejected'];

export const openingResource = defineResource({
    name: 'openings',
    label: 'Opening',
    fields: {
        title: nameSchema,
        department: allowBlank(nameSchema),
        status: buildEnumSchema(OPENING_STATUSES),
    },
    defaults: { status: 'open' },
    filters: { status: filterByEnum('status', OPENING_STATUSES) },
    searchFields: ['title', 'department'],
});

export const candidateResource = defineResource({
    name: 'candidates',
    label: 'Candidate',
    fields: {
        openingId: idSchema,
        name: nameSchema,
        email: allowBlank(emailSchema),
        phone: phoneSchema,
        stage: buildEnumSchema(CANDIDATE_STAGES),
        rating: z.int().min(1).max(5).nullish(),
    },
    defaults: { stage: 'applied' },
    readOnlyFields: ['resumeUrl'],
    filters: { openingId: filterById('openingId'), stage: filterByEnum('stage', CANDIDATE_STAGES) },
    searchFields: ['name', 'email'],
});
