import { getDashboard } from './dashboard.service.js';

export const homeRoutes = [
    { method: 'GET', path: '/dashboard', permission: 'dashboard.read', handle: getDashboard },
];
