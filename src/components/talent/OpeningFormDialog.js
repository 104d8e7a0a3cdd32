import RecordFormDialog from '../records/RecordFormDialog';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { title: '', department: '' };

const OpeningFormDialog = (props) => (
    <RecordFormDialog resourceName="openings" emptyValues={EMPTY_VALUES} {...props}>
        <TextInputField name="title" label="Job title" />
        <TextInputField
            name="department"
            label="Department"
            hint="Whoever you hire gets this job title and department."
        />
    </RecordFormDialog>
);

export default OpeningFormDialog;
