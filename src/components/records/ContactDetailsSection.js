// The phone number and e-mail address of `person`, each with the button that uses it.
import { formatPhone } from '@firmstead/domain/phones';
import ActionRow from '../ui/ActionRow';
import ListSection from '../ui/ListSection';
import ContactButtons from './ContactButtons';

const ContactDetailsSection = ({ person: { name, phone, email } }) => (
    <ListSection title="Contact details">
        <ActionRow title="Phone" subtitle={phone ? formatPhone(phone) : 'Not set'}>
            <ContactButtons person={{ name, phone }} />
        </ActionRow>
        <ActionRow title="E-mail" subtitle={email ?? 'Not set'}>
            <ContactButtons person={{ name, email }} />
        </ActionRow>
    </ListSection>
);

export default ContactDetailsSection;
