// Adds or removes days for the `employeeId` and `year` of `initialValues`.
import { useStoredRecords } from '../../hooks/useRecordList';
import RecordFormDialog from '../records/RecordFormDialog';
import RecordSelectField from '../records/RecordSelectField';
import NumberInputField from '../ui/NumberInputField';
import TextInputField from '../ui/TextInputField';

const EMPTY_VALUES = { days: null, reason: '' };

const hasCap = ({ annualDays }) => annualDays !== null;

const LeaveAdjustmentFormDialog = (props) => {
    const { year } = props.initialValues ?? props.failedWrite.body;
    const types = useStoredRecords('leave-types');
    const firstCappedType = types.find(hasCap);
    return (
        <RecordFormDialog
            resourceName="leave-adjustments"
            title={`Adjust the ${year} balance`}
            emptyValues={{ ...EMPTY_VALUES, typeId: firstCappedType?.id ?? null }}
            {...props}
        >
            <RecordSelectField
                name="typeId"
                label="Type"
                resourceName="leave-types"
                excludedIds={types.filter((type) => !hasCap(type)).map(({ id }) => id)}
            />
            <NumberInputField
                name="days"
                label="Days"
                hint="A negative number removes days."
                isSigned
            />
            <TextInputField
                name="reason"
                label="Reason"
                hint={`For example, carried over from ${year - 1}.`}
            />
        </RecordFormDialog>
    );
};

export default LeaveAdjustmentFormDialog;
