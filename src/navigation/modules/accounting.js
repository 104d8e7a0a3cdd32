import { hasRolePermission } from '@firmstead/domain/permissions';
import AccountFormDialog from '../../components/accounting/AccountFormDialog';
import AccountTreeScreen from '../../screens/accounting/AccountTreeScreen';
import InvoiceFormScreen from '../../screens/accounting/InvoiceFormScreen';
import InvoiceListScreen from '../../screens/accounting/InvoiceListScreen';
import JournalFormScreen from '../../screens/accounting/JournalFormScreen';
import JournalListScreen from '../../screens/accounting/JournalListScreen';
import TrialBalanceScreen from '../../screens/accounting/TrialBalanceScreen';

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
        },
        {
            name: 'Journal',
            label: 'Journal',
            icon: 'book-open-outline',
            component: JournalListScreen,
            permission: 'journal.read',
        },
        {
            name: 'Invoices',
            label: 'Invoices',
            icon: 'file-document-outline',
            component: InvoiceListScreen,
            permission: 'invoices.read',
        },
        {
            name: 'Reports',
            label: 'Reports',
            icon: 'chart-box-outline',
            component: TrialBalanceScreen,
            permission: 'reports.read',
        },
    ],
    screens: [
        { name: 'JournalForm', component: JournalFormScreen, permission: 'journal.create' },
        { name: 'InvoiceForm', component: InvoiceFormScreen, permission: 'invoices.create' },
    ],
    recordRoutes: { journal: 'Journal', invoices: 'Invoices' },
    recordForms: {
        accounts: { dialog: AccountFormDialog },
        journal: { routeName: 'JournalForm' },
        invoices: { routeName: 'InvoiceForm' },
    },
};
