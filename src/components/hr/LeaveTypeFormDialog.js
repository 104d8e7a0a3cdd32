import RecordFormDialog from '../records/RecordFormDialog';
import NumberInputField from '../ui/NumberInputField';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { name: '', annualDays: null };

const LeaveTypeFormDialog = (props) => (
    <RecordFormDialog resourceName="leave-types" emptyValues={EMPTY_VALUES} {...props}>
        <TextInputField name="name" label="Name" />
        <NumberInputField
            name="annualDays"
            label="Days a year"
            hint="Leave it empty for no limit. A change applies to everyone, in every year."
        />
    </RecordFormDialog>
);

export default LeaveTypeFormDialog;
