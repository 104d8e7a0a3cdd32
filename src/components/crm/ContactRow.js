import { formatPhone } from '@firmstead/domain/phones';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import ContactButtons from '../records/ContactButtons';
import RecordMenu from '../records/RecordMenu';
import SyncBadge from '../sync/SyncBadge';
import ActionRow from '../ui/ActionRow';
import InitialsAvatar from '../ui/InitialsAvatar';

const ContactRow = ({ record: contact }) => {
    const { isCompact } = useWindowSizeClass();
    const { name, phone, email } = contact;
    return (
        <ActionRow
            leading={!isCompact && <InitialsAvatar name={name} />}
            title={name}
            subtitle={[phone && formatPhone(phone), email].filter(Boolean).join('\n')}
            badge={<SyncBadge record={contact} />}
        >
            <ContactButtons person={contact} />
            <RecordMenu resourceName="contacts" record={contact} />
        </ActionRow>
    );
};

export default ContactRow;
