// The Form of a whole screen. Leaving the screen with unsaved changes asks first.
import { useFormState } from 'react-hook-form';

import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import Form from './Form';

const ScreenForm = ({ form, children }) => {
    // Subscribed here and not in the screen, so that the first keystroke does not render every field.
    const { isDirty } = useFormState({ control: form.methods.control });
    useLeaveConfirmation({
        isDirty,
        isSavedRef: form.isSavedRef,
        onDiscard: form.discardRejectedWrite,
    });
    return <Form form={form}>{children}</Form>;
};

export default ScreenForm;
