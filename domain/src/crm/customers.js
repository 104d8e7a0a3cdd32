import { defineResource } from '../defineResource.js';
import { allowBlank, booleanSchema, nameSchema, textSchema } from '../fields.js';
import { filterByBoolean } from '../filters.js';
import { foldText } from '../text.js';

/** Ignores case, accents and surrounding spaces. */
export const findCustomerByName = (customers, name) =>
    customers.find((customer) => foldText(customer.name) === foldText(name.trim()));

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
    defaults: {
        archived: false,
        balance: 0,
        invoicedThisYear: 0,
        invoiceCount: 0,
        paymentCount: 0,
    },
    readOnlyFields: ['balance', 'invoicedThisYear', 'invoiceCount', 'paymentCount'],
    filters: { archived: filterByBoolean('archived') },
    searchFields: ['name'],
    sortFields: { name: 'text', industry: 'text', balance: 'number' },
    defaultSort: 'name',
    prefetchCount: 5000,
});
