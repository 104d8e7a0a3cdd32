import { formatAmount } from '@firmstead/domain/money';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateFormat';
import RecordDetailLayout from '../records/RecordDetailLayout';
import FooterBar from '../ui/FooterBar';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import MetricPanel from '../ui/MetricPanel';

const CustomerDetailPane = ({ record: customer, loadState, onClose }) => {
    const { organization, timeZone } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('customers.update');
    const canInvoice = usePermission('invoices.create');
    const deleteItem = useDeleteMenuItem('customers', customer, onClose);

    const firstMonth = formatDate(getLocalDate(customer.createdAt, timeZone), 'MMMM yyyy');
    const openInvoiceForm = () =>
        openRecordForm('invoices', { initialValues: { customerId: customer.id } });

    return (
        <RecordDetailLayout
            resourceName="customers"
            record={customer}
            loadState={loadState}
            subtitle={[customer.industry, `Customer since ${firstMonth}`]
                .filter(Boolean)
                .join(' · ')}
            onEdit={canEdit && (() => openRecordForm('customers', { record: customer }))}
            menuItems={[deleteItem]}
            footer={
                <FooterBar
                    actions={[canInvoice && { label: 'New invoice', onPress: openInvoiceForm }]}
                />
            }
        >
            <MetricPanel
                metrics={[
                    {
                        label: `Balance owed, ${organization.currency}`,
                        value: formatAmount(customer.balance),
                    },
                ]}
            />
            <ListSection title="Details">
                <ListRow
                    icon="map-marker-outline"
                    title="Address"
                    subtitle={customer.address ?? 'Not set'}
                />
                <ListRow
                    icon="pound"
                    title="Tax number"
                    subtitle={customer.taxNumber ?? 'Not set'}
                />
            </ListSection>
        </RecordDetailLayout>
    );
};

export default CustomerDetailPane;
