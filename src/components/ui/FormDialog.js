// A short form in a dialog. Closing it with changes asks first.
import { useFormState } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { useDiscardConfirmation } from '../../hooks/useConfirmation';
import { spacing } from '../../theme/tokens';
import DialogLayout from './DialogLayout';
import Form from './Form';

const FormDialog = ({
    form,
    title,
    message,
    cancelLabel = 'Cancel',
    submitLabel = 'Save',
    isDestructive,
    isSubmitDisabled,
    onClose,
    children,
}) => {
    const { isDirty } = useFormState({ control: form.methods.control });
    const confirmDiscard = useDiscardConfirmation();
    const abandonForm = () => {
        form.discardRejectedWrite?.();
        onClose();
    };
    const requestClose = () => (isDirty ? confirmDiscard(abandonForm) : abandonForm());

    return (
        <DialogLayout
            title={title}
            message={message}
            errorMessage={form.errorMessage}
            actions={[
                { label: cancelLabel, variant: 'secondary', onPress: requestClose },
                {
                    label: submitLabel,
                    variant: isDestructive ? 'destructive' : 'primary',
                    isBusy: form.isSubmitting,
                    isDisabled: isSubmitDisabled,
                    onPress: form.submitForm,
                },
            ]}
            onDismiss={requestClose}
        >
            <ScrollView
                contentContainerStyle={styles.fields}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
            >
                <Form form={form}>{children}</Form>
            </ScrollView>
        </DialogLayout>
    );
};

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0 },
    fields: { gap: spacing.lg },
});

export default FormDialog;
