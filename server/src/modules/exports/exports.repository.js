// The related rows that an exported table names, read once per page.
import sql from 'sql-template-tag';

import { buildOwnRecordsCondition } from '../hr/ownRecords.repository.js';

export const findCustomerContacts = ({ database, organization }, customerIds) =>
    database.queryRows(sql`
        SELECT customer_id, name AS contact_name, email, phone FROM contacts
        WHERE org_id = ${organization.id} AND customer_id = ANY(${customerIds})
        ORDER BY created_at, id`);

/** Omits the goals that the member may not read. */
export const findGoalTitles = (context, goalIds) =>
    context.database.queryRows(sql`
        SELECT id, title FROM goals WHERE org_id = ${context.organization.id} AND id = ANY(${goalIds})
            AND (${buildOwnRecordsCondition(context, 'goals.read', 'owner_id')})`);
