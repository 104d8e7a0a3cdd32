import { defineResource } from '../defineResource.js';
import {
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';

export const OPEN_DEAL_STAGES = ['lead', 'qualified', 'proposal'];
export const DEAL_STAGES = [...OPEN_DEAL_STAGES, 'won', 'lost'];

export const dealResource = defineResource({
    name: 'deals',
    label: 'Deal',
    fields: {
        customerId: idSchema,
        title: nameSchema,
        value: nonNegativeAmountSchema,
        stage: buildEnumSchema(DEAL_STAGES),
        expectedClose: dateSchema.nullish(),
    },
    defaults: { value: 0, stage: 'lead' },
    filters: { customerId: filterById('customerId'), stage: filterByEnum('stage', DEAL_STAGES) },
    searchFields: ['title'],
});
