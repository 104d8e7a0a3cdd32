import sql from 'sql-template-tag';

import {
    ATTACHMENT_OWNER_RESOURCES,
    attachmentResource,
    getAttachmentUrl,
} from '@firmstead/domain/attachments/attachments';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { createRepository } from '../../database/createRepository.js';
import { buildColumn } from '../../database/sqlFragments.js';

const listReadableOwnerResources = (membership) =>
    ATTACHMENT_OWNER_RESOURCES.filter((name) => hasRolePermission(membership, `${name}.read`));

export const attachmentRepository = createRepository({
    resource: attachmentResource,
    tableName: 'attachments',
    buildColumns: () => sql`owner_resource, owner_id, name, content_type, size`,
    buildVisibilityCondition: ({ membership }) =>
        sql`owner_resource = ANY(${listReadableOwnerResources(membership)})`,
});

/** An owner table's `attachment_id`, and its download URL as `urlFieldName`. */
export const buildAttachmentColumns = (urlFieldName) => sql`
    attachment_id,
    replace(${getAttachmentUrl(':id')}, ':id', attachment_id::text) AS ${buildColumn(urlFieldName)}`;

export const insertAttachmentContent = (context, { orgId, id }, content) =>
    context.database.queryRows(sql`
        INSERT INTO attachment_contents (org_id, attachment_id, content)
        VALUES (${orgId}, ${id}, ${content})`);

export const findAttachmentContent = async (context, { orgId, id }) => {
    const row = await context.database.queryRow(sql`
        SELECT content FROM attachment_contents WHERE org_id = ${orgId} AND attachment_id = ${id}`);
    return row?.content;
};

export const updateAttachmentOwner = (context, owner) =>
    context.database.queryRows(sql`
        UPDATE attachments SET owner_id = ${owner.id}
        WHERE org_id = ${owner.orgId} AND id = ${owner.attachmentId}`);

export const deleteUnlinkedAttachments = (context, createdBefore) =>
    context.database.queryRows(sql`
        DELETE FROM attachments
        WHERE org_id = ${context.organization.id} AND owner_id IS NULL
            AND created_at < ${createdBefore}`);
