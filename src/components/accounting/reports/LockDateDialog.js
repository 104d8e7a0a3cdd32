import RecordFormDialog from '../../records/RecordFormDialog';
import DateInputField from '../../ui/DateInputField';

const EMPTY_VALUES = { lockDate: null };

const LockDateDialog = (props) => (
    <RecordFormDialog
        resourceName="organizations"
        title="Lock closed periods"
        message="Nothing can be posted on or before the lock date, so reports for those periods stay as they are."
        confirmation="Lock date saved"
        emptyValues={EMPTY_VALUES}
        {...props}
    >
        <DateInputField
            name="lockDate"
            label="Lock date"
            placeholder="Not locked"
            hint="Move it back or clear it to reopen a period."
            isClearable
        />
    </RecordFormDialog>
);

export default LockDateDialog;
