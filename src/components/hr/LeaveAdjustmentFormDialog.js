// Adds or removes days for the `employeeId` and `year` of `initialValues`.
import RecordFormDialog from '../records/RecordFormDialog';
import RecordSelectField from '../records/RecordSelectField';
import NumberInputField from '../ui/NumberInputField';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { typeId: null, days: null, reason: '' };

const LeaveAdjustmentFormDialog = (props) => {
    const { year } = props.initialValues ?? props.failedWrite.body;
    return (
        <RecordFormDialog
            resourceName="leave-adjustments"
            title={`Adjust the ${year} balance`}
            emptyValues={EMPTY_VALUES}
            {...props}
        >
            <RecordSelectField name="typeId" label="Type" resourceName="leave-types" />
            <NumberInputField
                name="days"
                label="Days"
                hint="A negative number removes days."
                isSigned
            />
            <TextInputField
                name="reason"
                label="Reason"
                placeholder={`Carried over from ${year - 1}`}
            />
        </RecordFormDialog>
    );
};

export default LeaveAdjustmentFormDialog;
