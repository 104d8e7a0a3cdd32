// Asks before an action. It stays open, with the reason, if `onConfirm` throws a RequestError.
import { useAction } from '../../hooks/useAction';
import DialogLayout from './DialogLayout';

const ConfirmationDialog = ({
    title,
    message,
    cancelLabel = 'Cancel',
    confirmLabel,
    isDestructive,
    onConfirm,
    onClose,
}) => {
    const { runAction, isRunning, errorMessage } = useAction();
    const confirmAction = () =>
        runAction(async () => {
            await onConfirm();
            onClose();
        });

    return (
        <DialogLayout
            title={title}
            message={message}
            errorMessage={errorMessage}
            actions={[
                { label: cancelLabel, variant: 'secondary', onPress: onClose },
                {
                    label: confirmLabel,
                    variant: isDestructive ? 'destructive' : 'primary',
                    isBusy: isRunning,
                    onPress: confirmAction,
                },
            ]}
            onDismiss={onClose}
        />
    );
};

export default ConfirmationDialog;
