import { accountRoutes } from './accounts.routes.js';
import { budgetRoutes } from './budgets.routes.js';
import { creditNoteRoutes } from './creditNotes.routes.js';
import { invoiceRoutes } from './invoices.routes.js';
import { journalRoutes } from './journal.routes.js';
import { obligationRoutes } from './obligations.routes.js';
import { paymentRoutes } from './payments.routes.js';
import { reportRoutes } from './reports.routes.js';

export const accountingRoutes = [
    ...accountRoutes,
    ...journalRoutes,
    ...invoiceRoutes,
    ...paymentRoutes,
    ...creditNoteRoutes,
    ...budgetRoutes,
    ...obligationRoutes,
    ...reportRoutes,
];
