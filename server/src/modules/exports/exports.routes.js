import { auditLogQuerySchema } from '@firmstead/domain/audit/auditEvents';
import { EXPORT_TABLES } from '@firmstead/domain/exports/exportTables';
import { getResource } from '@firmstead/domain/resources';
import { exportArchive } from './archive.service.js';
import { exportTable } from './tables.service.js';

const getQuerySchema = (resourceName) =>
    resourceName === 'audit-events' ? auditLogQuerySchema : getResource(resourceName).querySchema;

const tableRoutes = EXPORT_TABLES.map((table) => ({
    method: 'GET',
    path: `/exports/${table.name}`,
    permission: `${table.resourceName}.read`,
    schema: getQuerySchema(table.resourceName),
    handle: (context, query) => exportTable(context, table, query),
}));

export const exportRoutes = [
    {
        method: 'GET',
        path: '/exports/archive',
        permission: 'organizations.export',
        handle: exportArchive,
    },
    ...tableRoutes,
];
