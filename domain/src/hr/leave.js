import { defineResource } from '../defineResource.js';
import {
    allowBlank,
    buildDecimalSchema,
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
    textSchema,
} from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';

const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'];

export const leaveTypeResource = defineResource({
    name: 'leave-types',
    label: 'Leave type',
    fields: {
        name: nameSchema,
        annualDays: buildDecimalSchema(2)
            .min(0, 'Enter 0 to 366.')
            .max(366, 'Enter 0 to 366.')
            .nullish(),
    },
    searchFields: ['name'],
    sortFields: { name: 'text' },
    defaultSort: 'name',
});

export const leaveRequestResource = defineResource({
    name: 'leave-requests',
    label: 'Leave request',
    fields: {
        employeeId: idSchema.optional(),
        typeId: idSchema,
        start: dateSchema,
        end: dateSchema,
        note: allowBlank(textSchema),
    },
    updateOnlyFields: { status: buildEnumSchema(LEAVE_STATUSES) },
    defaults: { status: 'pending' },
    readOnlyFields: ['status', 'days'],
    filters: {
        employeeId: filterById('employeeId'),
        status: filterByEnum('status', LEAVE_STATUSES),
    },
});
