import { defineResource } from '../defineResource.js';
import {
    buildDecimalSchema,
    dateSchema,
    idSchema,
    nameSchema,
    timestampSchema,
} from '../fields.js';
import { filterById } from '../filters.js';

export const courseResource = defineResource({
    name: 'courses',
    label: 'Course',
    fields: {
        title: nameSchema,
        hours: buildDecimalSchema(2)
            .min(0, 'This can’t be negative.')
            .max(10_000, 'That’s too large.')
            .nullish(),
    },
    searchFields: ['title'],
    sortFields: { title: 'text' },
    defaultSort: 'title',
});

export const assignmentResource = defineResource({
    name: 'assignments',
    label: 'Training',
    fields: {
        courseId: idSchema,
        employeeId: idSchema,
        due: dateSchema.nullish(),
        completedAt: timestampSchema.nullish(),
    },
    immutableFields: ['courseId', 'employeeId'],
    filters: { courseId: filterById('courseId'), employeeId: filterById('employeeId') },
});
