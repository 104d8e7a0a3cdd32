import { buildCrudPermissions } from '../roles.js';

const LEDGER_ACCESS = { writers: ['accountant'], readers: ['executive'] };

export const accountingPermissions = {
    'accounts.read': ['accountant', 'executive'],
    'accounts.create': ['accountant'],
    'accounts.update': ['accountant'],
    ...buildCrudPermissions('journal', LEDGER_ACCESS),
    'journal.post': ['accountant'],
    ...buildCrudPermissions('invoices', {
        writers: ['accountant', 'sales'],
        readers: ['executive'],
    }),
    'invoices.post': ['accountant'],
    'payments.read': ['accountant', 'sales', 'executive'],
    'payments.create': ['accountant'],
    'payments.reverse': ['accountant'],
    'credit-notes.read': ['accountant', 'sales', 'executive'],
    'credit-notes.create': ['accountant'],
    ...buildCrudPermissions('budgets', LEDGER_ACCESS),
    ...buildCrudPermissions('obligations', LEDGER_ACCESS),
    'reports.read': ['accountant', 'executive'],
};
