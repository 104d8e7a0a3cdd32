// One record's history, and the organization's audit log.
import { listReferencedIds, listVisibleHistoryFields } from '@firmstead/domain/audit/auditEvents';
import { addCalendarDays } from '@firmstead/domain/dates';
import { MAX_DATE, MIN_DATE } from '@firmstead/domain/limits';
import { addFields, indexByField, pickFields } from '@firmstead/domain/objects';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { buildTimestamp } from '@firmstead/domain/timeZones';
import { findRecordTitles, listOrganizationEvents, listRecordEvents } from './audit.repository.js';

const listEventIds = ({ oldValues, newValues }) => listReferencedIds([oldValues, newValues]);

/** Adds `titles` to each event: the name of each record it refers to that the role may read. */
const addReferenceTitles = async (context, page) => {
    const records = await findRecordTitles(context, [...new Set(page.items.flatMap(listEventIds))]);
    const recordsById = indexByField(
        records.filter(({ resource }) => hasRolePermission(context.membership, `${resource}.read`)),
        'id',
    );
    const buildTitles = (event) =>
        Object.fromEntries(listEventIds(event).map((id) => [id, recordsById.get(id)?.title]));
    return {
        ...page,
        items: page.items.map((event) => addFields(event, { titles: buildTitles(event) })),
    };
};

export const listAuditEvents = async (context, { from = MIN_DATE, to = MAX_DATE, ...query }) => {
    const getDayStart = (date) => buildTimestamp(date, '00:00', context.organization.timeZone);
    const period = { startTime: getDayStart(from), endTime: getDayStart(addCalendarDays(to, 1)) };
    return addReferenceTitles(
        context,
        await listOrganizationEvents(context, { ...query, ...period }),
    );
};

/** `record` is as its own route returns it to this member. */
export const listRecordHistory = async (context, resourceName, record, query) => {
    const fieldNames = listVisibleHistoryFields(resourceName, record, context.membership);
    const page = await listRecordEvents(
        context,
        { resourceName, recordId: record.id, fieldNames },
        query,
    );
    const items = page.items.map((event) => ({
        ...event,
        oldValues: pickFields(event.oldValues, fieldNames),
        newValues: pickFields(event.newValues, fieldNames),
    }));
    return addReferenceTitles(context, { ...page, items });
};
