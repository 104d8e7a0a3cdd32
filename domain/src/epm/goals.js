import { defineResource } from '../defineResource.js';
import {
    allowBlank,
    buildDecimalSchema,
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
} from '../fields.js';
import { filterById } from '../filters.js';

const MAX_GOAL_VALUE = 99_999_999_999;

const goalValueSchema = buildDecimalSchema(4)
    .min(-MAX_GOAL_VALUE, 'That’s too large.')
    .max(MAX_GOAL_VALUE, 'That’s too large.');

export const goalResource = defineResource({
    name: 'goals',
    label: 'Goal',
    fields: {
        parentId: idSchema.nullish(),
        title: nameSchema,
        ownerId: idSchema.nullish(),
        direction: buildEnumSchema(['increase', 'decrease']),
        baseline: goalValueSchema.nullish(),
        target: goalValueSchema.nullish(),
        current: goalValueSchema,
        unit: allowBlank(nameSchema),
        startDate: dateSchema.optional(),
        due: dateSchema,
    },
    defaults: { direction: 'increase', current: 0 },
    readOnlyFields: ['status'],
    filters: { parentId: filterById('parentId'), ownerId: filterById('ownerId') },
    searchFields: ['title'],
});
