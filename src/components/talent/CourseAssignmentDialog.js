// Assigns a course to several employees, as one queueable write each.
import * as z from 'zod';

import { assignmentResource } from '@firmstead/domain/talent/training';
import { formatCount } from '@firmstead/domain/text';
import { useOpenDialog } from '../../context/DialogContext';
import { useFormField } from '../../hooks/useFormField';
import { useStoredRecords } from '../../hooks/useRecordList';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showWriteConfirmation } from '../../utils/confirmations';
import DateInputField from '../ui/DateInputField';
import FormDialog from '../ui/FormDialog';
import PickerButton from '../ui/PickerButton';
import EmployeeChecklistDialog from './EmployeeChecklistDialog';

const FORM_SCHEMA = z.object({
    employeeIds: z
        .array(assignmentResource.fields.employeeId)
        .min(1, 'Choose at least one employee.'),
    due: assignmentResource.fields.due,
});

const EmployeeIdsField = ({ excludedIds }) => {
    const { value, setValue, errorMessage } = useFormField('employeeIds');
    const openDialog = useOpenDialog();
    return (
        <PickerButton
            label="Employees"
            hint="Anyone who already has this course to do is left out."
            text={value.length > 0 ? formatCount(value.length, 'employee') : undefined}
            errorMessage={errorMessage}
            onPress={() =>
                openDialog(EmployeeChecklistDialog, {
                    initialIds: value,
                    excludedIds,
                    onSelect: setValue,
                })
            }
        />
    );
};

const CourseAssignmentDialog = ({ course, onClose }) => {
    const { createRecord } = useRecordWrites('assignments');
    const incompleteAssignments = useStoredRecords('assignments', {
        courseId: course.id,
        isCompleted: false,
    });
    const assignedIds = new Set(incompleteAssignments.map(({ employeeId }) => employeeId));

    // After a partial rejection, submitting again skips the assignments that were accepted.
    const assignCourse = async ({ employeeIds, due }) => {
        const results = await Promise.all(
            employeeIds
                .filter((employeeId) => !assignedIds.has(employeeId))
                .map((employeeId) => createRecord({ courseId: course.id, employeeId, due })),
        );
        showWriteConfirmation(`Assigned to ${formatCount(employeeIds.length, 'employee')}`, {
            isPending: results.some(({ isPending }) => isPending),
        });
        onClose();
    };
    const form = useValidatedForm({
        schema: FORM_SCHEMA,
        defaultValues: { employeeIds: [], due: null },
        onSubmit: assignCourse,
    });

    return (
        <FormDialog
            form={form}
            title={`Assign “${course.title}”`}
            submitLabel="Assign"
            onClose={onClose}
        >
            <EmployeeIdsField excludedIds={assignedIds} />
            <DateInputField name="due" label="Due date" placeholder="No due date" isClearable />
        </FormDialog>
    );
};

export default CourseAssignmentDialog;
