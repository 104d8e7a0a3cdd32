// Imports, exports and history. A table's export and a record's history follow its list's access.
import { MEMBERS } from './callers.js';

const RESOURCE_NAMES = `
    memberships attachments accounts journal invoices payments credit-notes budgets obligations
    employees attendance holidays leave-types leave-requests leave-adjustments review-cycles reviews
    customers contacts interactions deals openings candidates courses assignments goals strategies`
    .trim()
    .split(/\s+/);

const ACCOUNTANTS = ['admin', 'accountant'];

export const buildDataTransferAccess = (moduleAccess) => ({
    'POST /imports/customers': ['admin', 'accountant', 'sales'],
    'POST /imports/employees': ['admin', 'hr'],
    'POST /imports/accounts': ACCOUNTANTS,
    'POST /imports/journal': ACCOUNTANTS,
    'POST /imports/invoices': ACCOUNTANTS,
    'GET /audit-events': ['admin'],
    'GET /exports/archive': ['admin'],
    'GET /exports/audit-events': ['admin'],
    'GET /exports/organization': MEMBERS,
    'GET /exports/invoice-lines': moduleAccess['GET /invoices'],
    ...Object.fromEntries(
        RESOURCE_NAMES.flatMap((name) => [
            [`GET /exports/${name}`, moduleAccess[`GET /${name}`]],
            [`GET /${name}/:id/history`, moduleAccess[`GET /${name}`]],
        ]),
    ),
});
