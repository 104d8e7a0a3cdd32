// Collects a write's audit events on its context. The write transaction stores them before COMMIT.
import { v7 as createId } from 'uuid';

import { addFields, omitFields, pickFields } from '@firmstead/domain/objects';

export const addAuditEvent = (
    context,
    resource,
    record,
    { action, oldValues = {}, newValues = {} },
) => {
    context.auditEvents.push({
        id: createId(),
        resource: resource.name,
        recordId: record.id,
        recordTitle: resource.getTitle(addFields(record, newValues)),
        action,
        oldValues,
        newValues,
    });
};

export const addCreateEvent = (context, resource, record, input) =>
    addAuditEvent(context, resource, record, {
        action: 'create',
        newValues: omitFields(input, ['id']),
    });

export const addUpdateEvent = (context, resource, record, changes) =>
    addAuditEvent(context, resource, record, {
        action: 'update',
        oldValues: pickFields(record, Object.keys(changes)),
        newValues: changes,
    });

export const addDeleteEvent = (context, resource, record) =>
    addAuditEvent(context, resource, record, {
        action: 'delete',
        oldValues: pickFields(record, Object.keys(resource.fields)),
    });

/** One event for the file. Each imported record also has its own. */
export const addImportEvent = (context, { id, resource, fileName, importedCount }) =>
    addAuditEvent(
        context,
        { name: resource, getTitle: () => fileName },
        { id },
        { action: 'import', newValues: { importedCount } },
    );
