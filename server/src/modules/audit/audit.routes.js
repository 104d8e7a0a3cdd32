// Read-only: no route changes an event, and the database rejects any change to one.
import { auditLogQuerySchema, historyQuerySchema } from '@firmstead/domain/audit/auditEvents';
import { RECORD_READERS } from '../recordReaders.js';
import { listAuditEvents, listRecordHistory } from './audit.service.js';

const historyRoutes = Object.entries(RECORD_READERS).map(([resourceName, { getRecord }]) => ({
    method: 'GET',
    path: `/${resourceName}/:id/history`,
    permission: `${resourceName}.read`,
    schema: historyQuerySchema,
    load: getRecord,
    handle: (context, record, query) => listRecordHistory(context, resourceName, record, query),
}));

export const auditRoutes = [
    {
        method: 'GET',
        path: '/audit-events',
        permission: 'audit-events.read',
        schema: auditLogQuerySchema,
        handle: listAuditEvents,
    },
    ...historyRoutes,
];
