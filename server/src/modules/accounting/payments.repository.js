import sql from 'sql-template-tag';

import { paymentResource } from '@firmstead/domain/accounting/payments';
import { createRepository } from '../../database/createRepository.js';
import { buildCustomerName } from '../crm/customers.repository.js';
import { buildSourceEntryColumns } from './journal.repository.js';

export const paymentRepository = createRepository({
    resource: paymentResource,
    tableName: 'payments',
    buildColumns: () => sql`
        invoice_id, customer_id, deposit_account_id, amount, date, method,
        ${buildCustomerName('payments')} AS customer_name,
        ${buildSourceEntryColumns('payments', 'payment')}, (
            SELECT number FROM invoices WHERE org_id = payments.org_id AND id = payments.invoice_id
        ) AS invoice_number`,
    buildSearchCondition: (pattern) => sql`fold_text(method) LIKE ${pattern}`,
});
