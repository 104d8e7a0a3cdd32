// A form field that holds the id of an active employee.
import { ACTIVE_EMPLOYEES_QUERY } from '@firmstead/domain/hr/employees';
import RecordSelectField from '../records/RecordSelectField';

const EmployeeSelectField = (props) => (
    <RecordSelectField
        name="employeeId"
        label="Employee"
        resourceName="employees"
        query={ACTIVE_EMPLOYEES_QUERY}
        {...props}
    />
);

export default EmployeeSelectField;
