import { contactRoutes } from './contacts.routes.js';
import { customerRoutes } from './customers.routes.js';
import { dealRoutes } from './deals.routes.js';
import { interactionRoutes } from './interactions.routes.js';

export const crmRoutes = [...customerRoutes, ...contactRoutes, ...interactionRoutes, ...dealRoutes];
