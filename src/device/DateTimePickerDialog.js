// The platform's picker, for openDialog. `mode` is 'date' or 'time'; values are local Dates.
import { Platform } from 'react-native';

import AndroidPickerDialog from './AndroidPickerDialog';
import IosPickerDialog from './IosPickerDialog';

const DateTimePickerDialog = Platform.select({
    android: AndroidPickerDialog,
    ios: IosPickerDialog,
});

export default DateTimePickerDialog;
