import sql from 'sql-template-tag';

import { creditNoteResource } from '@firmstead/domain/accounting/creditNotes';
import { createRepository } from '../../database/createRepository.js';
import { buildCustomerSearchCondition } from '../crm/customers.repository.js';
import { buildSettlementColumns } from './invoices.repository.js';

export const creditNoteRepository = createRepository({
    resource: creditNoteResource,
    tableName: 'credit_notes',
    buildColumns: () =>
        sql`${buildSettlementColumns('credit_notes', 'credit_note')}, kind, number, tax, reason`,
    buildSearchCondition: (pattern, context) =>
        sql`fold_text(number) LIKE ${pattern} OR ${buildCustomerSearchCondition(pattern, context)}`,
});

export const findInvoiceCreditNotes = (context, invoice) =>
    creditNoteRepository.findRecords(context, sql`invoice_id = ${invoice.id}`);
