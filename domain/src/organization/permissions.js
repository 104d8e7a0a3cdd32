import { buildCrudPermissions, ROLES } from '../roles.js';

const ADMIN_ONLY = [];

export const organizationPermissions = {
    ...buildCrudPermissions('memberships', { writers: ADMIN_ONLY, readers: ADMIN_ONLY }),
    'dashboard.read': ROLES,
    'organizations.read': ROLES,
    // Each field of an organization also needs one of the three permissions below.
    'organizations.update': ['hr', 'accountant'],
    'organizations.updateProfile': ADMIN_ONLY,
    'organizations.updateLockDate': ['accountant'],
    'organizations.updateWorkWeek': ['hr'],

    'organizations.export': ADMIN_ONLY,
    'audit-events.read': ADMIN_ONLY,
};
