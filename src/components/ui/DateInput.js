// A calendar date, chosen in the platform's picker. `value` is 'YYYY-MM-DD' or null.
import { parseCalendarDate, serializeCalendarDate } from '@firmstead/domain/dates';
import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { formatDate } from '../../utils/dateDisplay';
import PickerButton from './PickerButton';

const DateInput = ({ value, onChange, isClearable, datePattern, ...buttonProps }) => {
    const { clock, DateTimePickerDialog } = useDevice();
    const openDialog = useOpenDialog();
    const openPicker = () =>
        openDialog(DateTimePickerDialog, {
            title: buttonProps.label,
            mode: 'date',
            value: value ? parseCalendarDate(value) : clock.getNow(),
            onSelect: (dateObject) => onChange(serializeCalendarDate(dateObject)),
        });

    return (
        <PickerButton
            icon="calendar-blank-outline"
            text={value ? formatDate(value, datePattern) : undefined}
            onPress={openPicker}
            onClear={isClearable && (() => onChange(null))}
            {...buttonProps}
        />
    );
};

export default DateInput;
