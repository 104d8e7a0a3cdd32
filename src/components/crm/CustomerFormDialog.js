import RecordFormDialog from '../records/RecordFormDialog';
import FieldRow from '../ui/FieldRow';
import TextInputField from '../ui/TextInputField';
import DuplicateCustomerBanner from './DuplicateCustomerBanner';

const EMPTY_VALUES = { name: '', industry: '', taxNumber: '', address: '' };

const CustomerFormDialog = (props) => {
    const selectExistingCustomer = (customer) => {
        props.onClose();
        props.onSaved?.(customer);
    };
    const isNew = !props.record && !props.failedWrite;

    return (
        <RecordFormDialog resourceName="customers" emptyValues={EMPTY_VALUES} {...props}>
            <TextInputField name="name" label="Name" autoCapitalize="words" />
            {isNew && <DuplicateCustomerBanner onSelect={selectExistingCustomer} />}
            <FieldRow>
                <TextInputField name="industry" label="Industry" />
                <TextInputField name="taxNumber" label="Tax number" autoCapitalize="characters" />
            </FieldRow>
            <TextInputField name="address" label="Address" hint="Printed on invoices." multiline />
        </RecordFormDialog>
    );
};

export default CustomerFormDialog;
