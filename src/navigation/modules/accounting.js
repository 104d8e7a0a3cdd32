import { hasRolePermission } from '@firmstead/domain/permissions';
import AccountFormDialog from '../../components/accounting/accounts/AccountFormDialog';
import ObligationFormDialog from '../../components/accounting/obligations/ObligationFormDialog';
import {
    NewCreditNoteDialog,
    NewPaymentDialog,
} from '../../components/accounting/settlements/SettlementInvoiceDialog';
import AccountLedgerScreen from '../../screens/accounting/AccountLedgerScreen';
import AccountTreeScreen from '../../screens/accounting/AccountTreeScreen';
import BudgetFormScreen from '../../screens/accounting/BudgetFormScreen';
import BudgetScreen from '../../screens/accounting/BudgetScreen';
import CreditNoteListScreen from '../../screens/accounting/CreditNoteListScreen';
import CustomerStatementScreen from '../../screens/accounting/CustomerStatementScreen';
import InvoiceFormScreen from '../../screens/accounting/InvoiceFormScreen';
import InvoiceListScreen from '../../screens/accounting/InvoiceListScreen';
import JournalFormScreen from '../../screens/accounting/JournalFormScreen';
import JournalListScreen from '../../screens/accounting/JournalListScreen';
import ObligationListScreen from '../../screens/accounting/ObligationListScreen';
import PaymentListScreen from '../../screens/accounting/PaymentListScreen';
import ReportScreen from '../../screens/accounting/ReportScreen';

export const accountingModule = {
    label: 'Accounting',
    icon: 'book-open-outline',
    isListed: (membership) => hasRolePermission(membership, 'accounts.read'),
    sections: [
        {
            name: 'Accounts',
            label: 'Accounts',
            icon: 'file-tree-outline',
            component: AccountTreeScreen,
            permission: 'accounts.read',
            routeNames: ['AccountLedger'],
        },
        {
            name: 'Journal',
            label: 'Journal',
            icon: 'book-open-outline',
            component: JournalListScreen,
            permission: 'journal.read',
            routeNames: ['JournalForm'],
        },
        {
            name: 'Invoices',
            label: 'Invoices',
            icon: 'file-document-outline',
            component: InvoiceListScreen,
            permission: 'invoices.read',
            routeNames: ['InvoiceForm', 'Payments', 'CreditNotes'],
        },
        {
            name: 'Budgets',
            label: 'Budgets',
            icon: 'table-large',
            component: BudgetScreen,
            permission: 'budgets.read',
            routeNames: ['BudgetForm'],
        },
        {
            name: 'Reports',
            label: 'Reports',
            icon: 'chart-box-outline',
            component: ReportScreen,
            permission: 'reports.read',
        },
        {
            name: 'Compliance',
            label: 'Compliance',
            icon: 'calendar-check-outline',
            component: ObligationListScreen,
            permission: 'obligations.read',
        },
    ],
    screens: [
        { name: 'JournalForm', component: JournalFormScreen, permission: 'journal.create' },
        { name: 'InvoiceForm', component: InvoiceFormScreen, permission: 'invoices.create' },
        { name: 'BudgetForm', component: BudgetFormScreen, permission: 'budgets.update' },
        { name: 'AccountLedger', component: AccountLedgerScreen, permission: 'reports.read' },
        { name: 'Payments', component: PaymentListScreen, permission: 'payments.read' },
        { name: 'CreditNotes', component: CreditNoteListScreen, permission: 'credit-notes.read' },
        {
            name: 'CustomerStatement',
            component: CustomerStatementScreen,
            permission: 'invoices.read',
        },
    ],
    recordRoutes: {
        accounts: 'AccountLedger',
        journal: 'Journal',
        invoices: 'Invoices',
        payments: 'Payments',
        'credit-notes': 'CreditNotes',
        obligations: 'Compliance',
    },
    recordForms: {
        accounts: { dialog: AccountFormDialog },
        journal: { routeName: 'JournalForm' },
        invoices: { routeName: 'InvoiceForm' },
        payments: { dialog: NewPaymentDialog },
        'credit-notes': { dialog: NewCreditNoteDialog },
        budgets: { routeName: 'BudgetForm' },
        obligations: { dialog: ObligationFormDialog },
    },
};
