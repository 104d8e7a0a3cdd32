import { usePhoneCheck } from '../../hooks/usePhoneCheck';
import { useSession } from '../../hooks/useSession';
import RecordFormDialog from '../records/RecordFormDialog';
import AmountInputField from '../ui/AmountInputField';
import DateInputField from '../ui/DateInputField';
import FieldRow from '../ui/FieldRow';
import TextInputField from '../ui/TextInputField';
import EmployeeSelectField from './EmployeeSelectField';

const EMPTY_VALUES = {
    name: '',
    jobTitle: '',
    department: '',
    managerId: null,
    phone: '',
    salary: null,
    endDate: null,
};

const EmployeeFormDialog = (props) => {
    const { organization, today } = useSession();
    const findViolation = usePhoneCheck();
    const hasEndDate = Boolean(props.record?.endDate ?? props.failedWrite?.body.endDate);
    return (
        <RecordFormDialog
            resourceName="employees"
            emptyValues={{ ...EMPTY_VALUES, hireDate: today }}
            findViolation={findViolation}
            {...props}
        >
            <TextInputField name="name" label="Name" autoCapitalize="words" />
            <FieldRow>
                <TextInputField name="jobTitle" label="Job title" />
                <TextInputField name="department" label="Department" />
            </FieldRow>
            <FieldRow>
                <TextInputField name="phone" label="Phone" keyboardType="phone-pad" />
                <AmountInputField name="salary" label={`Salary, ${organization.currency}`} />
            </FieldRow>
            <FieldRow>
                <DateInputField name="hireDate" label="Hire date" />
                {hasEndDate && <DateInputField name="endDate" label="Last day" isClearable />}
            </FieldRow>
            <EmployeeSelectField
                name="managerId"
                label="Manager"
                placeholder="None"
                excludedIds={[props.record?.id]}
                isClearable
            />
        </RecordFormDialog>
    );
};

export default EmployeeFormDialog;
