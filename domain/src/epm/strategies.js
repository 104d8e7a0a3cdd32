import { defineResource } from '../defineResource.js';
import { idSchema, richTextSchema } from '../fields.js';
import { filterById } from '../filters.js';

export const strategyResource = defineResource({
    name: 'strategies',
    label: 'Strategy',
    fields: { goalId: idSchema, text: richTextSchema },
    immutableFields: ['goalId'],
    filters: { goalId: filterById('goalId') },
});
