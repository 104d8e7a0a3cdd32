import { usePhoneCheck } from '../../hooks/usePhoneCheck';
import RecordFormDialog from '../records/RecordFormDialog';
import EmailInputField from '../ui/EmailInputField';
import TextInputField from '../ui/TextInputField';
import CustomerSelectField from './CustomerSelectField';

const EMPTY_VALUES = { customerId: null, name: '', email: '', phone: '' };

const ContactFormDialog = (props) => {
    const findViolation = usePhoneCheck();
    return (
        <RecordFormDialog
            resourceName="contacts"
            emptyValues={EMPTY_VALUES}
            findViolation={findViolation}
            {...props}
        >
            <TextInputField name="name" label="Name" autoCapitalize="words" />
            <TextInputField name="phone" label="Phone" keyboardType="phone-pad" />
            <EmailInputField />
            <CustomerSelectField />
        </RecordFormDialog>
    );
};

export default ContactFormDialog;
