// The 360° view of a customer, limited to what the role may read.
import { useState } from 'react';

import { isDealOpen } from '@firmstead/domain/crm/deals';
import { formatAmount } from '@firmstead/domain/money';
import { sumField } from '@firmstead/domain/objects';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';
import RecordListDetailLayout from '../records/RecordListDetailLayout';
import Banner from '../ui/Banner';
import EmptyListMessage from '../ui/EmptyListMessage';
import FooterBar from '../ui/FooterBar';
import MetricPanel from '../ui/MetricPanel';
import SegmentedControl from '../ui/SegmentedControl';
import { CUSTOMER_TABS } from './customerTabs';
import { useCustomerLists } from './useCustomerLists';
import { useCustomerMenuItems } from './useCustomerMenuItems';

const ARCHIVED_STATUS = { label: 'Archived', tone: 'neutral' };

const describeCustomer = ({ industry, createdAt, address, taxNumber }, timeZone) => {
    const firstMonth = formatDate(getLocalDate(createdAt, timeZone), 'MMMM yyyy');
    const lines = [
        [industry, `Customer since ${firstMonth}`],
        [address?.replace(/\n+/g, ', '), taxNumber],
    ];
    return lines
        .map((parts) => joinDetails(parts))
        .join('\n')
        .trim();
};

const CustomerDetailPane = ({ record: customer, onClose }) => {
    const { membership, organization, timeZone } = useSession();
    const { isCompact } = useWindowSizeClass();
    const { openRecordForm } = useRecordNavigation();
    const [tabValue, setTabValue] = useState('timeline');
    const lists = useCustomerLists(customer.id);
    const menuItems = useCustomerMenuItems(customer, {
        hasHistory: lists.timeline.records.length > 0,
        onDeleted: onClose,
    });

    const isAllowed = (permission) => hasRolePermission(membership, permission);
    const tabs = CUSTOMER_TABS.filter(({ permission }) => isAllowed(permission));
    const tab = tabs.find(({ value }) => value === tabValue);
    const list = lists[tabValue];
    const countsByTab = {
        contacts: lists.contacts.records.length,
        deals: lists.deals.records.length,
        invoices: customer.invoiceCount,
        payments: customer.paymentCount,
    };
    const tabOptions = tabs.map(({ value, label }) => ({
        value,
        label: countsByTab[value] && !isCompact ? `${label} ${countsByTab[value]}` : label,
    }));

    const hasLoadedDeals = isAllowed('deals.read') && lists.deals.isLoaded;
    const metrics = [
        { label: `Balance owed, ${organization.currency}`, value: formatAmount(customer.balance) },
        { label: 'Invoiced this year', value: formatAmount(customer.invoicedThisYear) },
        hasLoadedDeals && {
            label: 'Open deals',
            value: formatAmount(sumField(lists.deals.records.filter(isDealOpen), 'value')),
        },
    ];
    const actions = tab.additions
        .filter(({ resourceName }) => isAllowed(`${resourceName}.create`) && !customer.archived)
        .map(({ resourceName, label }, index, additions) => ({
            label,
            variant: index === additions.length - 1 ? 'primary' : 'secondary',
            onPress: () =>
                openRecordForm(resourceName, { initialValues: { customerId: customer.id } }),
        }));

    return (
        <RecordListDetailLayout
            resourceName="customers"
            record={customer}
            title={customer.name}
            subtitle={describeCustomer(customer, timeZone)}
            status={customer.archived && ARCHIVED_STATUS}
            onEdit={
                isAllowed('customers.update') &&
                (() => openRecordForm('customers', { record: customer }))
            }
            menuItems={menuItems}
            rows={list.records}
            renderRow={(record) => <tab.Row record={record} />}
            getGroupTitle={tab.getGroupTitle}
            loadState={list}
            emptyMessage={<EmptyListMessage message={tab.emptyHint} />}
            footer={
                <FooterBar
                    hint={
                        customer.archived &&
                        isAllowed('customers.update') &&
                        'Restore this customer to add anything new.'
                    }
                    actions={actions}
                />
            }
        >
            <MetricPanel metrics={metrics.filter(Boolean)} />
            <SegmentedControl options={tabOptions} value={tabValue} onChange={setTabValue} />
            {list.error && list.records.length > 0 && (
                <Banner
                    tone="warning"
                    message="Part of this history couldn’t be loaded."
                    actionLabel="Retry"
                    onAction={list.refreshData}
                />
            )}
        </RecordListDetailLayout>
    );
};

export default CustomerDetailPane;
