import { defineResource } from '../defineResource.js';
import { allowBlank, booleanSchema, nameSchema, textSchema } from '../fields.js';
import { filterByBoolean } from '../filters.js';

export const customerResource = defineResource({
    name: 'customers',
    label: 'Customer',
    fields: {
        name: nameSchema,
        industry: allowBlank(nameSchema),
        address: allowBlank(textSchema),
        taxNumber: allowBlank(nameSchema),
        archived: booleanSchema,
    },
    defaults: { archived: false, balance: 0 },
    readOnlyFields: ['balance'],
    filters: { archived: filterByBoolean('archived') },
    searchFields: ['name'],
    sortFields: { name: 'text', industry: 'text', balance: 'number' },
    defaultSort: 'name',
    prefetchCount: 5000,
});
