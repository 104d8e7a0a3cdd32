import { formatPhone } from '@firmstead/domain/phones';
import ContactDetailPane from '../../components/crm/ContactDetailPane';
import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import InitialsAvatar from '../../components/ui/InitialsAvatar';

const COLUMNS = [
    {
        title: 'Name',
        flex: 2,
        sortField: 'name',
        renderCell: ({ name, email }) => <NameCell name={name} subtitle={email} />,
    },
    { title: 'Customer', renderCell: ({ customerName }) => customerName },
    { title: 'Phone', renderCell: ({ phone }) => phone && formatPhone(phone) },
];

const getRowProps = ({ name, customerName }) => ({
    leading: <InitialsAvatar name={name} />,
    title: name,
    subtitle: customerName,
});

const ContactListScreen = () => (
    <RecordBrowser
        resourceName="contacts"
        title="Contacts"
        addLabel="Add contact"
        emptyHint="Add the people you talk to at each customer."
        columns={COLUMNS}
        getRowProps={getRowProps}
        DetailPane={ContactDetailPane}
    />
);

export default ContactListScreen;
