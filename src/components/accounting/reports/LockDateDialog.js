import RecordFormDialog from '../../records/RecordFormDialog';
import LockDateFields from './LockDateFields';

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
        <LockDateFields />
    </RecordFormDialog>
);

export default LockDateDialog;
