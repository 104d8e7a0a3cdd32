import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { amountSchema, idSchema, yearSchema } from '../fields.js';
import { filterById, filterByValue } from '../filters.js';

export const budgetResource = defineResource({
    name: 'budgets',
    label: 'Budget',
    fields: {
        fiscalYear: yearSchema,
        accountId: idSchema,
        monthly: z.array(amountSchema).length(12, 'Enter 12 monthly amounts.'),
    },
    immutableFields: ['fiscalYear', 'accountId'],
    filters: {
        fiscalYear: filterByValue('fiscalYear', z.coerce.number().pipe(yearSchema)),
        accountId: filterById('accountId'),
    },
});
