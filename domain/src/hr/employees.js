import { defineResource } from '../defineResource.js';
import {
    allowBlank,
    dateSchema,
    idSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from '../fields.js';
import { filterByEnum, filterByValue } from '../filters.js';
import { phoneSchema } from '../phones.js';

export const employeeResource = defineResource({
    name: 'employees',
    label: 'Employee',
    fields: {
        name: nameSchema,
        jobTitle: allowBlank(nameSchema),
        department: allowBlank(nameSchema),
        hireDate: dateSchema.optional(),
        endDate: dateSchema.nullish(),
        salary: nonNegativeAmountSchema.nullish(),
        managerId: idSchema.nullish(),
        phone: phoneSchema,
    },
    defaults: { status: 'active' },
    readOnlyFields: ['status'],
    filters: {
        status: filterByEnum('status', ['active', 'terminated']),
        department: filterByValue('department', nameSchema),
    },
    searchFields: ['name', 'jobTitle', 'department'],
    sortFields: { name: 'text' },
    defaultSort: 'name',
    prefetchCount: 5000,
});
