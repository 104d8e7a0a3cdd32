import sql from 'sql-template-tag';

import { obligationResource } from '@firmstead/domain/accounting/obligations';
import { createRepository } from '../../database/createRepository.js';
import { addAttachmentLinking } from '../attachments/attachmentOwners.js';
import { buildAttachmentColumns } from '../attachments/attachments.repository.js';

export const obligationRepository = addAttachmentLinking(
    obligationResource.name,
    createRepository({
        resource: obligationResource,
        tableName: 'obligations',
        buildColumns: ({ today }) => sql`
            title, due_date, due_day, recurrence, filed_date, has_next_occurrence,
            CASE WHEN status = 'open' AND due_date < ${today} THEN 'overdue' ELSE status END AS status,
            ${buildAttachmentColumns('fileUrl')}`,
        buildSearchCondition: (pattern) => sql`fold_text(title) LIKE ${pattern}`,
    }),
);
