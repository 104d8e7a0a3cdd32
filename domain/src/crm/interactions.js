import { defineResource } from '../defineResource.js';
import { buildEnumSchema, idSchema, richTextSchema, timestampSchema } from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';

export const INTERACTION_TYPE_LABELS = {
    call: 'Call',
    meeting: 'Meeting',
    email: 'E-mail',
    note: 'Note',
};

export const interactionResource = defineResource({
    name: 'interactions',
    label: 'Interaction',
    fields: {
        customerId: idSchema,
        type: buildEnumSchema(Object.keys(INTERACTION_TYPE_LABELS)),
        at: timestampSchema.optional(),
        summary: richTextSchema,
    },
    readOnlyFields: ['userId', 'userName', 'customerName'],
    filters: {
        customerId: filterById('customerId'),
        type: filterByEnum('type', Object.keys(INTERACTION_TYPE_LABELS)),
    },
    sortFields: { at: 'timestamp' },
    defaultSort: '-at',
    prefetchCount: 2000,
    getTitle: (interaction) => INTERACTION_TYPE_LABELS[interaction.type],
    deriveFields: ({ at, createdAt }) => ({ at: at ?? createdAt }),
});
