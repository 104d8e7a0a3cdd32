import sql from 'sql-template-tag';

export const countClockedInEmployees = async ({ database, organization, today }) => {
    const row = await database.queryRow(sql`
        SELECT count(DISTINCT employee_id) AS count FROM attendance
        WHERE org_id = ${organization.id} AND date = ${today}`);
    return row.count;
};
