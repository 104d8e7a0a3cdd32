import { hasRolePermission } from '@firmstead/domain/permissions';
import ContactFormDialog from '../../components/crm/ContactFormDialog';
import CustomerFormDialog from '../../components/crm/CustomerFormDialog';
import DealFormDialog from '../../components/crm/DealFormDialog';
import InteractionFormDialog from '../../components/crm/InteractionFormDialog';
import InvoiceListScreen from '../../screens/accounting/InvoiceListScreen';
import ContactListScreen from '../../screens/crm/ContactListScreen';
import CustomerListScreen from '../../screens/crm/CustomerListScreen';
import DealBoardScreen from '../../screens/crm/DealBoardScreen';
import DealListScreen from '../../screens/crm/DealListScreen';
import { accountingModule } from './accounting';

export const crmModule = {
    label: 'CRM',
    icon: 'handshake-outline',
    isListed: (membership) => hasRolePermission(membership, 'deals.read'),
    sections: [
        {
            name: 'Customers',
            label: 'Customers',
            icon: 'domain',
            component: CustomerListScreen,
            permission: 'customers.read',
        },
        {
            name: 'Contacts',
            label: 'Contacts',
            icon: 'card-account-phone-outline',
            component: ContactListScreen,
            permission: 'contacts.read',
        },
        {
            name: 'Deals',
            label: 'Deals',
            icon: 'view-column-outline',
            component: DealBoardScreen,
            permission: 'deals.read',
            routeNames: ['DealList'],
        },
        {
            name: 'SalesInvoices',
            label: 'Invoices',
            icon: 'file-document-outline',
            component: InvoiceListScreen,
            permission: 'invoices.read',
            routeNames: ['Invoices', 'InvoiceForm', 'Payments', 'CreditNotes'],
            isListed: (membership) => !accountingModule.isListed(membership),
        },
    ],
    screens: [{ name: 'DealList', component: DealListScreen, permission: 'deals.read' }],
    recordRoutes: { customers: 'Customers', contacts: 'Contacts', deals: 'DealList' },
    recordForms: {
        customers: { dialog: CustomerFormDialog },
        contacts: { dialog: ContactFormDialog },
        interactions: { dialog: InteractionFormDialog },
        deals: { dialog: DealFormDialog },
    },
};
