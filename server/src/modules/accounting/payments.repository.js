import sql from 'sql-template-tag';

import { paymentResource } from '@firmstead/domain/accounting/payments';
import { createRepository } from '../../database/createRepository.js';
import { buildCustomerSearchCondition } from '../crm/customers.repository.js';
import { buildSettlementColumns } from './invoices.repository.js';

export const paymentRepository = createRepository({
    resource: paymentResource,
    tableName: 'payments',
    buildColumns: () => sql`
        ${buildSettlementColumns('payments', 'payment')}, deposit_account_id, method, reversal_date`,
    buildSearchCondition: (pattern, context) => [
        sql`search_text LIKE ${pattern}`,
        buildCustomerSearchCondition(pattern, context),
    ],
});
