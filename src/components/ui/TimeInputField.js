// The time of day, in `timeZone`, of a form field that holds a timestamp. `onChangeTime` receives
// 'HH:mm', or null when cleared; the caller knows the date, and sets the field.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { getLocalTime } from '@firmstead/domain/timeZones';
import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { useFormField } from '../../hooks/useFormField';
import { formatTime } from '../../utils/dateDisplay';
import PickerButton from './PickerButton';

// The picker works in the device's zone, so it gets a date without a daylight saving change.
const PICKER_DATE = '2001-01-01';

const TimeInputField = ({
    name,
    timeZone,
    defaultTime = '12:00',
    isClearable,
    onChangeTime,
    ...buttonProps
}) => {
    const { value, errorMessage } = useFormField(name);
    const { DateTimePickerDialog } = useDevice();
    const openDialog = useOpenDialog();

    const openPicker = () =>
        openDialog(DateTimePickerDialog, {
            title: buttonProps.label,
            mode: 'time',
            value: parseISO(
                `${PICKER_DATE}T${value ? getLocalTime(value, timeZone) : defaultTime}`,
            ),
            onSelect: (dateObject) => onChangeTime(lightFormat(dateObject, 'HH:mm')),
        });

    return (
        <PickerButton
            icon="clock-outline"
            text={value ? formatTime(value, timeZone) : undefined}
            errorMessage={errorMessage}
            onPress={openPicker}
            onClear={isClearable && (() => onChangeTime(null))}
            {...buttonProps}
        />
    );
};

export default TimeInputField;
