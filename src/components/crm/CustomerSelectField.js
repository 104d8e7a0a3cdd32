// A form field that holds the id of a customer that is not archived.
import RecordSelectField from '../records/RecordSelectField';

const ACTIVE_CUSTOMERS = { archived: false };

const CustomerSelectField = () => (
    <RecordSelectField
        name="customerId"
        label="Customer"
        resourceName="customers"
        query={ACTIVE_CUSTOMERS}
        addLabel="Add customer"
    />
);

export default CustomerSelectField;
