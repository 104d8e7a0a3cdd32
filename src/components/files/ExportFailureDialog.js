import DialogLayout from '../ui/DialogLayout';

const ExportFailureDialog = ({ message, onClose }) => (
    <DialogLayout
        title="The file couldn’t be shared"
        message={message}
        actions={[{ label: 'Close', variant: 'secondary', onPress: onClose }]}
        onDismiss={onClose}
    />
);

export default ExportFailureDialog;
