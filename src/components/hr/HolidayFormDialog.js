import RecordFormDialog from '../records/RecordFormDialog';
import DateInputField from '../ui/DateInputField';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { name: '', date: null };

const HolidayFormDialog = (props) => (
    <RecordFormDialog resourceName="holidays" emptyValues={EMPTY_VALUES} {...props}>
        <TextInputField name="name" label="Name" autoCapitalize="words" />
        <DateInputField
            name="date"
            label="Date"
            hint="Leave that’s already approved keeps its count of days."
        />
    </RecordFormDialog>
);

export default HolidayFormDialog;
