// One of fixed `options`, each { value, label, description? }.
import { useOpenDialog } from '../../context/DialogContext';
import PickerButton from './PickerButton';
import SelectDialog from './SelectDialog';

const SelectInput = ({ options, value, onChange, isClearable, ...buttonProps }) => {
    const openDialog = useOpenDialog();
    return (
        <PickerButton
            text={options.find((option) => option.value === value)?.label}
            onPress={() =>
                openDialog(SelectDialog, {
                    title: buttonProps.label,
                    options,
                    value,
                    onSelect: onChange,
                })
            }
            onClear={isClearable && (() => onChange(null))}
            {...buttonProps}
        />
    );
};

export default SelectInput;
