// Who may call each route, written independently of the permission table.
import { accountingAccess } from './accounting.js';
import { crmAccess } from './crm.js';
import { homeAccess } from './home.js';
import { organizationAccess } from './organization.js';

export const EXPECTED_ACCESS = {
    ...organizationAccess,
    ...homeAccess,
    ...accountingAccess,
    ...crmAccess,
};
