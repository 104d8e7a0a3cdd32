// Who may call each route, written independently of the permission table.
import { accountingAccess } from './accounting.js';
import { attachmentAccess } from './attachments.js';
import { crmAccess } from './crm.js';
import { buildDataTransferAccess } from './dataTransfer.js';
import { epmAccess } from './epm.js';
import { homeAccess } from './home.js';
import { hrAccess } from './hr.js';
import { organizationAccess } from './organization.js';
import { talentAccess } from './talent.js';

const MODULE_ACCESS = {
    ...organizationAccess,
    ...homeAccess,
    ...accountingAccess,
    ...attachmentAccess,
    ...crmAccess,
    ...hrAccess,
    ...talentAccess,
    ...epmAccess,
};

export const EXPECTED_ACCESS = { ...MODULE_ACCESS, ...buildDataTransferAccess(MODULE_ACCESS) };
