import { hasRolePermission } from '@firmstead/domain/permissions';
import CustomerFormDialog from '../../components/crm/CustomerFormDialog';
import CustomerListScreen from '../../screens/crm/CustomerListScreen';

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
    ],
    recordRoutes: { customers: 'Customers' },
    recordForms: { customers: { dialog: CustomerFormDialog } },
};
