import RecordFormDialog from '../records/RecordFormDialog';
import FieldRow from '../ui/FieldRow';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { name: '', industry: '', taxNumber: '', address: '' };

const CustomerFormDialog = (props) => (
    <RecordFormDialog resourceName="customers" emptyValues={EMPTY_VALUES} {...props}>
        <TextInputField name="name" label="Name" autoCapitalize="words" />
        <FieldRow>
            <TextInputField name="industry" label="Industry" />
            <TextInputField name="taxNumber" label="Tax number" autoCapitalize="characters" />
        </FieldRow>
        <TextInputField name="address" label="Address" hint="Printed on invoices." multiline />
    </RecordFormDialog>
);

export default CustomerFormDialog;
