import sql from 'sql-template-tag';

import { candidateResource } from '@firmstead/domain/talent/recruiting';
import { createRepository } from '../../database/createRepository.js';
import { buildSearchPattern } from '../../database/listQuery.js';
import { addAttachmentLinking } from '../attachments/attachmentOwners.js';
import { buildAttachmentColumns } from '../attachments/attachments.repository.js';

const buildSearchCondition = (pattern) => sql`search_text LIKE ${pattern}`;

export const candidateRepository = addAttachmentLinking(
    candidateResource.name,
    createRepository({
        resource: candidateResource,
        tableName: 'candidates',
        buildColumns: () => sql`
            opening_id, name, email, phone, stage, stage_changed_at, rating, employee_id,
            ${buildAttachmentColumns('resumeUrl')}, (
                SELECT title FROM openings
                WHERE org_id = candidates.org_id AND id = candidates.opening_id
            ) AS opening_title`,
        buildSearchCondition,
    }),
);

export const listCandidateTotals = async (context, { openingId, search }) => ({
    items: await context.database.queryRows(sql`
        SELECT stage, count(*) AS count FROM candidates
        WHERE org_id = ${context.organization.id}
            AND ${openingId ? sql`opening_id = ${openingId}` : sql`TRUE`}
            AND ${search ? buildSearchCondition(buildSearchPattern(search)) : sql`TRUE`}
        GROUP BY stage ORDER BY stage`),
});
