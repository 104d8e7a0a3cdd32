import ConfirmationDialog from '../components/ui/ConfirmationDialog';
import { useOpenDialog } from '../context/DialogContext';

/** Returns `confirmAction({ title, message, confirmLabel, onConfirm, isDestructive? })`. */
export const useConfirmation = () => {
    const openDialog = useOpenDialog();
    return (props) => openDialog(ConfirmationDialog, props);
};

/** Returns `confirmDiscard(onDiscard)`, for leaving a form that has changes. */
export const useDiscardConfirmation = () => {
    const confirmAction = useConfirmation();
    return (onConfirm) =>
        confirmAction({
            title: 'Discard your changes?',
            message: 'What you typed here hasn’t been saved.',
            cancelLabel: 'Keep editing',
            confirmLabel: 'Discard',
            isDestructive: true,
            onConfirm,
        });
};
