import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { buildEnumSchema, idSchema, textSchema, timestampSchema } from '../fields.js';
import { filterByBoolean, filterById, filterByMaximum, filterByMinimum } from '../filters.js';
import { getLocalDate } from '../timeZones.js';
import { buildEmployeeRecordTitle, deriveEmployeeReference } from './employees.js';

export const MAX_EMPLOYEE_IDS_PER_QUERY = 100;

const employeeIdsSchema = z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(MAX_EMPLOYEE_IDS_PER_QUERY));

export const attendanceResource = defineResource({
    name: 'attendance',
    label: 'Shift',
    fields: {
        employeeId: idSchema.optional(),
        clockIn: timestampSchema.optional(),
        clockOut: timestampSchema.nullish(),
        onSite: buildEnumSchema(['yes', 'no', 'unknown']),
    },
    updateOnlyFields: { correctionReason: textSchema },
    defaults: { onSite: 'unknown' },
    immutableFields: ['employeeId'],
    readOnlyFields: ['date', 'employeeName', 'isClockOutMissed', 'receivedLateAt'],
    filters: {
        employeeId: filterById('employeeId'),
        employeeIds: { field: 'employeeId', operator: 'isOneOf', schema: employeeIdsSchema },
        from: filterByMinimum('date'),
        to: filterByMaximum('date'),
        clockInFrom: filterByMinimum('clockIn', timestampSchema),
        clockInTo: filterByMaximum('clockIn', timestampSchema),
        isClockOutMissed: filterByBoolean('isClockOutMissed'),
    },
    searchFields: ['employeeName'],
    sortFields: { clockIn: 'timestamp' },
    defaultSort: '-clockIn',
    prefetchCount: 1500,
    getTitle: (shift) => buildEmployeeRecordTitle('Attendance', shift),
    deriveFields: (shift, context) => {
        const clockIn = shift.clockIn ?? shift.createdAt;
        return {
            ...deriveEmployeeReference(shift, context),
            clockIn,
            date: getLocalDate(clockIn, context.membership.organization.timeZone),
            isClockOutMissed: Boolean(shift.isClockOutMissed) && !shift.clockOut,
        };
    },
});
