// Shows Android's own date or time dialog for as long as it is mounted.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

const AndroidPickerDialog = ({ mode, value, onSelect, onClose }) => {
    const openPicker = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            onValueChange: (_event, selectedValue) => {
                onClose();
                onSelect(selectedValue);
            },
            onDismiss: onClose,
            onError: onClose,
        }),
    );
    useEffect(() => {
        openPicker();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
};

export default AndroidPickerDialog;
