import { useWatch } from 'react-hook-form';

import { ROLE_OPTIONS } from '../../config/roles';
import EmployeeSelectField from '../hr/EmployeeSelectField';
import SelectInputField from '../ui/SelectInputField';

const MemberAccessFields = () => {
    const role = useWatch({ name: 'role' });
    const { description } = ROLE_OPTIONS.find(({ value }) => value === role);
    return (
        <>
            <SelectInputField name="role" label="Role" hint={description} options={ROLE_OPTIONS} />
            <EmployeeSelectField
                label="Employee record"
                placeholder="Not linked"
                hint="Gives them their own attendance, leave and reviews."
                addLabel="Add employee"
                isClearable
            />
        </>
    );
};

export default MemberAccessFields;
