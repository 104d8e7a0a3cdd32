import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import ContactDetailsSection from '../records/ContactDetailsSection';
import RecordDetailLayout from '../records/RecordDetailLayout';
import RecordLinkRow from '../records/RecordLinkRow';
import ListSection from '../ui/ListSection';

const ContactDetailPane = ({ record: contact, loadState, onClose }) => {
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('contacts.update');
    const deleteItem = useDeleteMenuItem('contacts', contact, onClose);
    return (
        <RecordDetailLayout
            resourceName="contacts"
            record={contact}
            loadState={loadState}
            onEdit={canEdit && (() => openRecordForm('contacts', { record: contact }))}
            menuItems={[deleteItem]}
        >
            <ContactDetailsSection person={contact} />
            <ListSection title="Customer">
                <RecordLinkRow
                    resourceName="customers"
                    id={contact.customerId}
                    fallbackTitle={contact.customerName}
                    icon="domain"
                />
            </ListSection>
        </RecordDetailLayout>
    );
};

export default ContactDetailPane;
