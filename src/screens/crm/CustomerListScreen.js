import { formatAmount } from '@firmstead/domain/money';
import CustomerDetailPane from '../../components/crm/CustomerDetailPane';
import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import InitialsAvatar from '../../components/ui/InitialsAvatar';

const VIEWS = [
    { value: 'active', label: 'Active', query: { archived: false } },
    { value: 'archived', label: 'Archived', query: { archived: true } },
];

const COLUMNS = [
    {
        title: 'Name',
        flex: 2,
        sortField: 'name',
        renderCell: ({ name }) => <NameCell name={name} />,
    },
    { title: 'Industry', sortField: 'industry', renderCell: ({ industry }) => industry },
    {
        title: 'Balance owed',
        isNumeric: true,
        sortField: 'balance',
        renderCell: ({ balance }) => formatAmount(balance),
    },
];

const getRowProps = ({ name, balance }) => ({
    leading: <InitialsAvatar name={name} />,
    title: name,
    subtitle: balance > 0 ? `Owes ${formatAmount(balance)}` : 'Nothing owed',
});

const CustomerListScreen = () => (
    <RecordBrowser
        resourceName="customers"
        title="Customers"
        addLabel="Add customer"
        emptyHint="Add the firms and people you sell to."
        views={VIEWS}
        columns={COLUMNS}
        getRowProps={getRowProps}
        DetailPane={CustomerDetailPane}
    />
);

export default CustomerListScreen;
