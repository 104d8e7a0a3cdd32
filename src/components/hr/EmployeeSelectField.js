// A form field that holds the id of an active employee.
import RecordSelectField from '../records/RecordSelectField';

const ACTIVE_EMPLOYEES = { status: ['active'] };

const EmployeeSelectField = (props) => (
    <RecordSelectField
        name="employeeId"
        label="Employee"
        resourceName="employees"
        query={ACTIVE_EMPLOYEES}
        {...props}
    />
);

export default EmployeeSelectField;
