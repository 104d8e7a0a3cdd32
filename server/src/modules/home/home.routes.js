import { getDashboard } from './dashboard.service.js';
import { listFirstSteps } from './firstSteps.service.js';
import { listWaitingItems } from './waitingItems.service.js';

export const homeRoutes = [
    { method: 'GET', path: '/dashboard', permission: 'dashboard.read', handle: getDashboard },
    {
        method: 'GET',
        path: '/waiting-items',
        permission: 'dashboard.read',
        handle: listWaitingItems,
    },
    { method: 'GET', path: '/first-steps', permission: 'dashboard.read', handle: listFirstSteps },
];
