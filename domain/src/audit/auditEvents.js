// An audit event records who changed which fields of one record, and when.
import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { dateSchema, idSchema } from '../fields.js';
import { filterById, filterByValue } from '../filters.js';
import { getResource, RESOURCES } from '../resources.js';

export const AUDIT_ACTION_LABELS = {
    create: 'Added',
    update: 'Changed',
    post: 'Posted',
    delete: 'Deleted',
    import: 'Imported',
};

// Not in RESOURCES, because the app neither prefetches nor writes events.
export const auditEventResource = defineResource({
    name: 'audit-events',
    label: 'Change',
    fields: {},
    filters: {
        resource: filterByValue('resource', z.enum(RESOURCES.map(({ name }) => name))),
        action: filterByValue('action', z.enum(Object.keys(AUDIT_ACTION_LABELS))),
        userId: filterById('userId'),
        recordId: filterById('recordId'),
    },
});

/** `from` and `to` are days in the organization's time zone. */
export const auditLogQuerySchema = auditEventResource.querySchema.extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
});

export const historyQuerySchema = auditEventResource.querySchema.pick({
    limit: true,
    cursor: true,
});

/**
 * A member sees the history of the fields that `record`, as redacted for them, has.
 * The earlier scores and comments of their own review are drafts, so only its status is visible.
 */
export const listVisibleHistoryFields = (resourceName, record, membership) =>
    resourceName === 'reviews' && record.employeeId === membership.employeeId
        ? ['status']
        : Object.keys(record);

/** jsonb does not keep key order, so the resource's own fields come first, as it declares them. */
export const listEventFieldNames = ({ resource, oldValues, newValues }) => {
    const values = { ...oldValues, ...newValues };
    return Object.keys({ ...getResource(resource).fields, ...values }).filter(
        (name) => name in values,
    );
};

/** Returns the ids in fields such as `customerId`, at any depth of `values`. */
export const listReferencedIds = (values) =>
    Object.entries(values).flatMap(([name, value]) => {
        if (typeof value === 'object' && value !== null) {
            return listReferencedIds(value);
        }
        return name.endsWith('Id') && idSchema.safeParse(value).success ? [value] : [];
    });
