import { accountResource } from './accounts.js';
import { budgetResource } from './budgets.js';
import { creditNoteResource } from './creditNotes.js';
import { invoiceResource } from './invoices.js';
import { journalResource } from './journal.js';
import { obligationResource } from './obligations.js';
import { paymentResource } from './payments.js';

export const accountingResources = [
    accountResource,
    journalResource,
    invoiceResource,
    paymentResource,
    creditNoteResource,
    budgetResource,
    obligationResource,
];
