import { PUBLIC } from '../../http/access.js';
import { checkDatabase } from './health.repository.js';

export const healthRoutes = [
    { method: 'GET', path: '/health', permission: PUBLIC, handle: checkDatabase },
];
