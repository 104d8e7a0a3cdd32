import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import {
    allowBlank,
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
    textSchema,
} from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';

const REVIEW_STATUSES = ['draft', 'submitted', 'acknowledged'];

export const reviewCycleResource = defineResource({
    name: 'review-cycles',
    label: 'Review cycle',
    fields: {
        name: nameSchema,
        criteria: z
            .array(nameSchema)
            .min(1, 'Add a criterion.')
            .max(50, 'Use at most 50 criteria.'),
        dueDate: dateSchema.nullish(),
    },
    searchFields: ['name'],
});

export const reviewResource = defineResource({
    name: 'reviews',
    label: 'Review',
    fields: {
        cycleId: idSchema,
        employeeId: idSchema,
        scores: z.record(nameSchema, z.int().min(1).max(5)),
        comment: allowBlank(textSchema),
        status: buildEnumSchema(REVIEW_STATUSES),
    },
    defaults: { scores: {}, status: 'draft' },
    immutableFields: ['cycleId', 'employeeId'],
    filters: {
        cycleId: filterById('cycleId'),
        employeeId: filterById('employeeId'),
        status: filterByEnum('status', REVIEW_STATUSES),
    },
});
