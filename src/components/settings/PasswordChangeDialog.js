import { passwordChangeSchema } from '@firmstead/domain/auth/credentials';
import { useCommand } from '../../hooks/useCommand';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import NewPasswordField from '../auth/NewPasswordField';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import PasswordInputField from '../ui/PasswordInputField';

const PasswordChangeDialog = ({ onClose }) => {
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: passwordChangeSchema,
        defaultValues: { currentPassword: '', password: '' },
        onSubmit: async (body) => {
            await runCommand({ url: '/me/password', body, confirmation: 'Password changed' });
            onClose();
        },
    });

    return (
        <OnlineFormDialog
            form={form}
            title="Change password"
            message="Your other devices will be signed out."
            onClose={onClose}
        >
            <PasswordInputField
                name="currentPassword"
                label="Current password"
                hint="If you’ve forgotten it, sign out and choose “Forgot password?”."
            />
            <NewPasswordField form={form} />
        </OnlineFormDialog>
    );
};

export default PasswordChangeDialog;
