import { employeeRoutes } from './employees.routes.js';

export const hrRoutes = [...employeeRoutes];
