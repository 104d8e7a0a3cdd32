import sql from 'sql-template-tag';

import { HttpError } from '../../errors.js';

export const checkDatabase = (context) =>
    context.database.queryRow(sql`SELECT 'ok' AS status`).catch(() => {
        throw new HttpError(503, 'database_unavailable', 'the database did not answer');
    });
