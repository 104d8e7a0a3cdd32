import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import AndroidPickerDialog from './AndroidPickerDialog';
import DateTimePickerDialog from './DateTimePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const INITIAL_DATE = new Date(2027, 0, 8);
const SELECTED_DATE = new Date(2027, 0, 31);

const picker = Platform.select({
    ios: {
        getProps: () => screen.getByLabelText('Due date').props,
        selectValue: (value) => {
            fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, value);
            fireEvent.press(screen.getByRole('button', { name: 'Done' }));
        },
        cancelSelection: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
    },
    android: {
        getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
        selectValue: (value) => picker.getProps().onValueChange({}, value),
        cancelSelection: () => picker.getProps().onDismiss(),
    },
});

const renderDialog = (mode = 'date') => {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    render(
        <SafeAreaInsetsContext value={INSETS}>
            <DateTimePickerDialog title="Due date" mode={mode} value={INITIAL_DATE} {...handlers} />
        </SafeAreaInsetsContext>,
    );
    return handlers;
};

test.each(['date', 'time'])('opens a %s picker at the given value', (mode) => {
    renderDialog(mode);

    expect(picker.getProps()).toMatchObject({ mode, value: INITIAL_DATE });
});

test('closes with the selected value', () => {
    const { onSelect, onClose } = renderDialog();

    picker.selectValue(SELECTED_DATE);

    expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without a value when cancelled', () => {
    const { onSelect, onClose } = renderDialog();

    picker.cancelSelection();

    expect(onSelect).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
});

test("dismisses Android's dialog on unmount", () => {
    render(<AndroidPickerDialog mode="time" value={INITIAL_DATE} />);
    DateTimePickerAndroid.dismiss.mockClear();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
