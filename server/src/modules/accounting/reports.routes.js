import * as z from 'zod';

import { dateSchema } from '@firmstead/domain/fields';
import { getTrialBalance } from './reports.service.js';

const endDateSchema = z.strictObject({ to: dateSchema.optional() });

export const reportRoutes = [
    {
        method: 'GET',
        path: '/reports/trial-balance',
        permission: 'reports.read',
        schema: endDateSchema,
        handle: getTrialBalance,
    },
];
