// Every route of the API. http/createRouter.js describes a declaration.
import { accountingRoutes } from './modules/accounting/accounting.routes.js';
import { attachmentRoutes } from './modules/attachments/attachments.routes.js';
import { auditRoutes } from './modules/audit/audit.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { crmRoutes } from './modules/crm/crm.routes.js';
import { epmRoutes } from './modules/epm/epm.routes.js';
import { exportRoutes } from './modules/exports/exports.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { homeRoutes } from './modules/home/home.routes.js';
import { hrRoutes } from './modules/hr/hr.routes.js';
import { importRoutes } from './modules/imports/imports.routes.js';
import { createOpenApiRoute } from './modules/openapi/openApi.routes.js';
import { organizationRoutes } from './modules/organization/organization.routes.js';
import { talentRoutes } from './modules/talent/talent.routes.js';

const moduleRoutes = [
    ...healthRoutes,
    ...authRoutes,
    ...organizationRoutes,
    ...homeRoutes,
    ...accountingRoutes,
    ...attachmentRoutes,
    ...crmRoutes,
    ...hrRoutes,
    ...talentRoutes,
    ...epmRoutes,
    ...importRoutes,
    ...exportRoutes,
    ...auditRoutes,
];

export const routes = [...moduleRoutes, createOpenApiRoute(moduleRoutes)];
