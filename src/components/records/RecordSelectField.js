// A form field that holds the id of one record of `resourceName` that matches `query`.
import { getResource } from '@firmstead/domain/resources';
import { useOpenDialog } from '../../context/DialogContext';
import { useFormField } from '../../hooks/useFormField';
import { useReferencedRecord } from '../../hooks/useRecord';
import PickerButton from '../ui/PickerButton';
import RecordSelectDialog from './RecordSelectDialog';

const RecordSelectField = ({
    name,
    resourceName,
    query,
    excludedIds,
    addLabel,
    isClearable,
    ...buttonProps
}) => {
    const { value, setValue, errorMessage } = useFormField(name);
    const record = useReferencedRecord(resourceName, value);
    const openDialog = useOpenDialog();
    const { label, getTitle } = getResource(resourceName);
    const unloadedText = value ? `${label} not loaded` : undefined;
    const dialogProps = {
        title: buttonProps.label,
        resourceName,
        query,
        excludedIds,
        addLabel,
        value,
        onSelect: setValue,
    };

    return (
        <PickerButton
            text={record ? getTitle(record) : unloadedText}
            errorMessage={errorMessage}
            onPress={() => openDialog(RecordSelectDialog, dialogProps)}
            onClear={isClearable && (() => setValue(null))}
            {...buttonProps}
        />
    );
};

export default RecordSelectField;
