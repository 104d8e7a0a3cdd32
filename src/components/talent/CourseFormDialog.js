import RecordFormDialog from '../records/RecordFormDialog';
import NumberInputField from '../ui/NumberInputField';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { title: '', hours: null };

const CourseFormDialog = (props) => (
    <RecordFormDialog resourceName="courses" emptyValues={EMPTY_VALUES} {...props}>
        <TextInputField name="title" label="Title" />
        <NumberInputField name="hours" label="Hours" />
    </RecordFormDialog>
);

export default CourseFormDialog;
