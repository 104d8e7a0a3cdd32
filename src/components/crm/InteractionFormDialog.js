import { INTERACTION_TYPE_LABELS } from '@firmstead/domain/crm/interactions';
import { buildTimestamp, getLocalDate, getLocalTime } from '@firmstead/domain/timeZones';
import { useDevice } from '../../context/DeviceContext';
import { useFormField } from '../../hooks/useFormField';
import { useSession } from '../../hooks/useSession';
import { convertLabelsToOptions } from '../../utils/options';
import RecordFormDialog from '../records/RecordFormDialog';
import RichTextField from '../rich-text/RichTextField';
import DateInput from '../ui/DateInput';
import FieldRow from '../ui/FieldRow';
import SegmentedControl from '../ui/SegmentedControl';
import TimeInputField from '../ui/TimeInputField';
import CustomerSelectField from './CustomerSelectField';

const EMPTY_VALUES = { customerId: null, type: 'call', summary: '' };
const TYPE_OPTIONS = convertLabelsToOptions(INTERACTION_TYPE_LABELS);

const TypeField = () => {
    const { value, setValue } = useFormField('type');
    return <SegmentedControl options={TYPE_OPTIONS} value={value} onChange={setValue} />;
};

const TimestampFields = () => {
    const { timeZone } = useSession();
    const { value, setValue } = useFormField('at');
    const date = getLocalDate(value, timeZone);
    const time = getLocalTime(value, timeZone);
    return (
        <FieldRow>
            <DateInput
                label="Date"
                value={date}
                onChange={(newDate) => setValue(buildTimestamp(newDate, time, timeZone))}
            />
            <TimeInputField
                name="at"
                label="Time"
                timeZone={timeZone}
                onChangeTime={(newTime) => setValue(buildTimestamp(date, newTime, timeZone))}
            />
        </FieldRow>
    );
};

const InteractionFormDialog = (props) => {
    const { clock } = useDevice();
    return (
        <RecordFormDialog
            resourceName="interactions"
            emptyValues={{ ...EMPTY_VALUES, at: clock.getNow().toISOString() }}
            {...props}
        >
            <TypeField />
            <RichTextField name="summary" label="Notes" placeholder="What was said or agreed?" />
            <TimestampFields />
            {props.failedWrite && <CustomerSelectField />}
        </RecordFormDialog>
    );
};

export default InteractionFormDialog;
