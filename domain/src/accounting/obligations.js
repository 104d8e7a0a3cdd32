import { defineResource } from '../defineResource.js';
import { buildEnumSchema, dateSchema, nameSchema } from '../fields.js';
import { filterByEnum, filterByMaximum } from '../filters.js';

export const obligationResource = defineResource({
    name: 'obligations',
    label: 'Filing',
    fields: { title: nameSchema, dueDate: dateSchema, status: buildEnumSchema(['open', 'filed']) },
    defaults: { status: 'open' },
    readOnlyFields: ['fileUrl'],
    filters: {
        status: filterByEnum('status', ['open', 'filed', 'overdue']),
        dueTo: filterByMaximum('dueDate'),
    },
    searchFields: ['title'],
    sortFields: { dueDate: 'date' },
    defaultSort: 'dueDate',
});
