import { defineResource } from '../defineResource.js';
import { buildEnumSchema, idSchema, timestampSchema } from '../fields.js';
import { filterById, filterByMaximum, filterByMinimum } from '../filters.js';

export const attendanceResource = defineResource({
    name: 'attendance',
    label: 'Shift',
    fields: {
        employeeId: idSchema.optional(),
        clockIn: timestampSchema.optional(),
        clockOut: timestampSchema.nullish(),
        onSite: buildEnumSchema(['yes', 'no', 'unknown']),
    },
    defaults: { onSite: 'unknown' },
    filters: {
        employeeId: filterById('employeeId'),
        from: filterByMinimum('date'),
        to: filterByMaximum('date'),
    },
    sortFields: { clockIn: 'timestamp' },
    defaultSort: '-clockIn',
});
