import sql from 'sql-template-tag';

import { auditEventResource } from '@firmstead/domain/audit/auditEvents';
import { splitIntoChunks } from '@firmstead/domain/objects';
import { buildSearchPattern, queryPage } from '../../database/listQuery.js';
import { prepareStatement } from '../../database/prepareStatement.js';

// Serializing all of a large import's events at once would block the event loop.
const INSERT_CHUNK_SIZE = 5_000;

export const insertAuditEvents = async (context) => {
    for (const events of splitIntoChunks(context.auditEvents, INSERT_CHUNK_SIZE)) {
        await context.database.queryRows(
            prepareStatement(sql`
            INSERT INTO audit_events (org_id, user_id, created_at, id, resource, record_id,
                record_title, action, old_values, new_values)
            SELECT ${context.organization.id}, ${context.user.id}, ${context.now}, event.*
            FROM json_to_recordset(${JSON.stringify(events)}) AS event (
                id uuid, resource text, "recordId" uuid, "recordTitle" text, action text,
                "oldValues" jsonb, "newValues" jsonb)`),
        );
    }
};

/** `userName` is null once that user has deleted their account. */
const listEventsWhere = (context, condition, query) => {
    const source = sql`
        SELECT id, created_at, user_id, resource, record_id, record_title, action, old_values,
            new_values, (SELECT coalesce(name, email) FROM users WHERE id = user_id) AS user_name
        FROM audit_events WHERE org_id = ${context.organization.id} AND ${condition}`;
    return queryPage(context, { resource: auditEventResource, source, query });
};

/** `startTime` is inclusive and `endTime` exclusive. */
export const listOrganizationEvents = (context, { startTime, endTime, search, ...query }) =>
    listEventsWhere(
        context,
        sql`created_at >= ${startTime} AND created_at < ${endTime}
            AND ${search ? sql`search_text LIKE ${buildSearchPattern(search)}` : sql`TRUE`}`,
        query,
    );

/** Omits an update that changed none of `fieldNames`, whose existence would itself be a disclosure. */
export const listRecordEvents = (context, { resourceName, recordId, fieldNames }, query) =>
    listEventsWhere(
        context,
        sql`resource = ${resourceName} AND record_id = ${recordId}
            AND (action <> 'update' OR new_values ?| ${fieldNames}::text[])`,
        query,
    );

/** Returns { id, resource, title } from each record's last event, so deleted records have one too. */
export const findRecordTitles = ({ database, organization }, recordIds) =>
    database.queryRows(sql`
        SELECT DISTINCT ON (record_id) record_id AS id, resource, record_title AS title
        FROM audit_events WHERE org_id = ${organization.id} AND record_id = ANY(${recordIds})
        ORDER BY record_id, created_at DESC, audit_events.id DESC`);
