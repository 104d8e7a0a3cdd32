// The role table. The server's routes, the sidebar and every button read it.
// A permission is '<resource>.<action>'. An admin holds every permission.
import { accountingPermissions } from './accounting/permissions.js';
import { attachmentPermissions } from './attachments/permissions.js';
import { crmPermissions } from './crm/permissions.js';
import { epmPermissions } from './epm/permissions.js';
import { hrPermissions } from './hr/permissions.js';
import { organizationPermissions } from './organization/permissions.js';
import { OWN_RECORDS } from './roles.js';
import { talentPermissions } from './talent/permissions.js';

const GRANTEES_BY_PERMISSION = {
    ...organizationPermissions,
    ...accountingPermissions,
    ...attachmentPermissions,
    ...hrPermissions,
    ...crmPermissions,
    ...talentPermissions,
    ...epmPermissions,
};

export const isKnownPermission = (permission) => permission in GRANTEES_BY_PERMISSION;

const getGrantees = (permission) => {
    if (!isKnownPermission(permission)) {
        throw new Error(`unknown permission "${permission}"`);
    }
    return GRANTEES_BY_PERMISSION[permission];
};

/** Whether the member's role holds `permission` for every record in the organization. */
export const hasRolePermission = (membership, permission) =>
    getGrantees(permission).includes(membership.role) || membership.role === 'admin';

/** Whether the member holds `permission` for every record, or at least for their own. */
export const hasPermission = (membership, permission) =>
    hasRolePermission(membership, permission) ||
    (Boolean(membership.employeeId) && getGrantees(permission).includes(OWN_RECORDS));
