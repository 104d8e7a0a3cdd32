import { useWatch } from 'react-hook-form';

import { ROLE_OPTIONS } from '../../config/roles';
import RecordSelectField from '../records/RecordSelectField';
import SelectInputField from '../ui/SelectInputField';

const ACTIVE_EMPLOYEES = { status: ['active'] };

const MemberAccessFields = () => {
    const role = useWatch({ name: 'role' });
    const { description } = ROLE_OPTIONS.find(({ value }) => value === role);
    return (
        <>
            <SelectInputField name="role" label="Role" hint={description} options={ROLE_OPTIONS} />
            <RecordSelectField
                name="employeeId"
                label="Employee record"
                placeholder="Not linked"
                hint="Gives them their own attendance, leave and reviews."
                resourceName="employees"
                query={ACTIVE_EMPLOYEES}
                addLabel="Add employee"
                isClearable
            />
        </>
    );
};

export default MemberAccessFields;
