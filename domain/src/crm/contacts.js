import { defineResource } from '../defineResource.js';
import { allowBlank, emailSchema, idSchema, nameSchema } from '../fields.js';
import { filterById } from '../filters.js';
import { phoneSchema } from '../phones.js';

export const contactResource = defineResource({
    name: 'contacts',
    label: 'Contact',
    fields: {
        customerId: idSchema,
        name: nameSchema,
        email: allowBlank(emailSchema),
        phone: phoneSchema,
    },
    readOnlyFields: ['customerName'],
    filters: { customerId: filterById('customerId') },
    searchFields: ['name', 'email'],
    sortFields: { name: 'text' },
    defaultSort: 'name',
    prefetchCount: 5000,
    deriveFields: (contact, { findRecord }) => ({
        customerName: findRecord('customers', contact.customerId)?.name,
    }),
});
