// A short form that creates or edits one record. Other props go to useRecordForm.
import { getResource } from '@firmstead/domain/resources';
import { useRecordForm } from '../../hooks/useRecordForm';
import { showWriteConfirmation } from '../../utils/confirmations';
import FormDialog from '../ui/FormDialog';

const RecordFormDialog = ({
    title,
    message,
    cancelLabel,
    submitLabel,
    isDestructive,
    confirmation,
    onSaved,
    onClose,
    children,
    ...formOptions
}) => {
    const { label } = getResource(formOptions.resourceName);
    const form = useRecordForm({
        ...formOptions,
        onSaved: (result) => {
            showWriteConfirmation(confirmation ?? `${label} saved`, result);
            onClose();
            onSaved?.(result.record);
        },
    });

    return (
        <FormDialog
            form={form}
            title={title ?? `${formOptions.record ? 'Edit' : 'New'} ${label.toLowerCase()}`}
            message={message}
            cancelLabel={cancelLabel}
            submitLabel={submitLabel}
            isDestructive={isDestructive}
            onClose={onClose}
        >
            {children}
        </FormDialog>
    );
};

export default RecordFormDialog;
