// Overlays the write queue on stored records. Nothing else in the app is optimistic.
import { omitUndefined } from '@firmstead/domain/objects';

const buildPendingRecord = (resource, baseRecord, write, context) => {
    const record = { ...baseRecord, ...write.body, syncStatus: 'pending' };
    const derivedFields = resource.deriveFields(record, {
        ...context,
        changes: write.body,
        now: write.createdAt,
        today: write.localDate,
    });
    return { ...record, ...omitUndefined(derivedFields) };
};

/**
 * Returns `recordsById` as the user expects it once `writes` are applied. A record with a write has
 * `syncStatus` 'pending' or 'failed'. A failed write changes no field.
 * `context` is { findRecord, membership }, for `resource.deriveFields`.
 */
export const applyPendingWrites = (resource, recordsById, writes, context) => {
    const resourceWrites = writes.filter((write) => write.resourceName === resource.name);
    if (resourceWrites.length === 0) {
        return recordsById;
    }
    const result = { ...recordsById };
    for (const write of resourceWrites) {
        const { recordId, orgId, createdAt } = write;
        const record = result[recordId];
        if (write.error) {
            if (record) {
                result[recordId] = { ...record, syncStatus: 'failed' };
            }
        } else if (write.method === 'DELETE') {
            delete result[recordId];
        } else if (record || write.method === 'POST') {
            const baseRecord = record ?? { ...resource.defaults, orgId, createdAt };
            result[recordId] = buildPendingRecord(resource, baseRecord, write, context);
        }
    }
    return result;
};
