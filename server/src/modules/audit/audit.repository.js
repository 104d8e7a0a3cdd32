import sql from 'sql-template-tag';

export const insertAuditEvents = (context) =>
    context.database.queryRows(sql`
        INSERT INTO audit_events (org_id, user_id, created_at, id, resource, record_id,
            record_title, action, old_values, new_values)
        SELECT ${context.organization.id}, ${context.user.id}, ${context.now}, event.*
        FROM json_to_recordset(${JSON.stringify(context.auditEvents)}) AS event (
            id uuid, resource text, "recordId" uuid, "recordTitle" text, action text,
            "oldValues" jsonb, "newValues" jsonb)`);
