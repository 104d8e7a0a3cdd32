import { defineResource } from '../defineResource.js';
import { buildEnumSchema, idSchema, richTextSchema, timestampSchema } from '../fields.js';
import { filterById } from '../filters.js';

export const interactionResource = defineResource({
    name: 'interactions',
    label: 'Interaction',
    fields: {
        customerId: idSchema,
        type: buildEnumSchema(['call', 'meeting', 'email', 'note']),
        at: timestampSchema.optional(),
        summary: richTextSchema,
    },
    readOnlyFields: ['userId'],
    filters: { customerId: filterById('customerId') },
    sortFields: { at: 'timestamp' },
    defaultSort: '-at',
});
