import sql from 'sql-template-tag';

export const checkDatabase = (context) => context.database.queryRow(sql`SELECT 'ok' AS status`);
