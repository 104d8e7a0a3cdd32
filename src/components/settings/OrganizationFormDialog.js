import RegionalFields from '../organization/RegionalFields';
import RecordFormDialog from '../records/RecordFormDialog';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = {
    name: '',
    address: '',
    taxNumber: '',
    currency: null,
    fiscalStartMonth: null,
    country: null,
    timeZone: null,
};

const OrganizationFormDialog = (props) => (
    <RecordFormDialog
        resourceName="organizations"
        title="Firm details"
        emptyValues={EMPTY_VALUES}
        {...props}
    >
        <TextInputField name="name" label="Firm name" autoCapitalize="words" />
        <TextInputField name="taxNumber" label="Tax number" autoCapitalize="characters" />
        <TextInputField name="address" label="Address" hint="Printed on invoices." multiline />
        <RegionalFields />
    </RecordFormDialog>
);

export default OrganizationFormDialog;
