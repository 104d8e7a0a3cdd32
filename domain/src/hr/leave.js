import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import {
    allowBlank,
    buildDecimalSchema,
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
    textSchema,
    yearSchema,
} from '../fields.js';
import { filterByEnum, filterById, filterByMaximum, filterByMinimum } from '../filters.js';
import { buildEmployeeRecordTitle, deriveEmployeeReference } from './employees.js';

const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'];

const buildDayCountSchema = (minimum) => {
    const message = `Enter ${minimum} to 366.`;
    return buildDecimalSchema(2).min(minimum, message).max(366, message);
};

const deriveLeaveReferences = (record, context) => ({
    ...deriveEmployeeReference(record, context),
    typeName: context.findRecord('leave-types', record.typeId)?.name,
});

export const leaveBalanceQuerySchema = z.strictObject({
    employeeId: idSchema.optional(),
    year: z.coerce.number('Enter a year.').pipe(yearSchema).optional(),
});

export const leaveTypeResource = defineResource({
    name: 'leave-types',
    label: 'Leave type',
    fields: { name: nameSchema, annualDays: buildDayCountSchema(0).nullish() },
    defaults: { annualDays: null },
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
    updateOnlyFields: {
        status: buildEnumSchema(LEAVE_STATUSES),
        rejectionReason: allowBlank(textSchema),
    },
    defaults: { status: 'pending' },
    immutableFields: ['employeeId'],
    readOnlyFields: ['status', 'days', 'workingDates', 'employeeName', 'typeName'],
    filters: {
        employeeId: filterById('employeeId'),
        typeId: filterById('typeId'),
        status: filterByEnum('status', LEAVE_STATUSES),
        from: filterByMinimum('end'),
        to: filterByMaximum('start'),
    },
    searchFields: ['employeeName'],
    sortFields: { start: 'date' },
    defaultSort: '-start',
    prefetchCount: 2000,
    getTitle: (request) => buildEmployeeRecordTitle(request.typeName ?? 'Leave', request),
    deriveFields: deriveLeaveReferences,
});

export const leaveAdjustmentResource = defineResource({
    name: 'leave-adjustments',
    label: 'Balance adjustment',
    fields: {
        employeeId: idSchema,
        typeId: idSchema,
        year: yearSchema,
        days: buildDayCountSchema(-366).refine(
            (days) => days !== 0,
            'Enter days to add or remove.',
        ),
        reason: nameSchema,
    },
    readOnlyFields: ['employeeName', 'typeName'],
    filters: { employeeId: filterById('employeeId'), typeId: filterById('typeId') },
    prefetchCount: 2000,
    getTitle: (adjustment) => buildEmployeeRecordTitle(adjustment.reason, adjustment),
    deriveFields: deriveLeaveReferences,
});
