// One assignment. Its course and employee are fixed once it exists.
import EmployeeSelectField from '../hr/EmployeeSelectField';
import RecordFormDialog from '../records/RecordFormDialog';
import RecordSelectField from '../records/RecordSelectField';
import DateInputField from '../ui/DateInputField';

const EMPTY_VALUES = { courseId: null, employeeId: null, due: null };

const AssignmentFormDialog = (props) => (
    <RecordFormDialog resourceName="assignments" emptyValues={EMPTY_VALUES} {...props}>
        {!props.record && (
            <>
                <RecordSelectField
                    name="courseId"
                    label="Course"
                    resourceName="courses"
                    addLabel="Add course"
                />
                <EmployeeSelectField />
            </>
        )}
        <DateInputField name="due" label="Due date" placeholder="No due date" isClearable />
    </RecordFormDialog>
);

export default AssignmentFormDialog;
