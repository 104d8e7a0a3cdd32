import { customerRoutes } from './customers.routes.js';

export const crmRoutes = [...customerRoutes];
