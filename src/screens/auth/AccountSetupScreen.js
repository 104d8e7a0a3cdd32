// Sets the name and password after a first magic link, or a new password after a reset link.
import { newPasswordSchema, profileSchema } from '@firmstead/domain/auth/credentials';
import AuthLayout from '../../components/auth/AuthLayout';
import NewPasswordField from '../../components/auth/NewPasswordField';
import ActionButton from '../../components/ui/ActionButton';
import Banner from '../../components/ui/Banner';
import Form from '../../components/ui/Form';
import TextInputField from '../../components/ui/TextInputField';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const SCHEMA = profileSchema.extend({ password: newPasswordSchema });

const AccountSetupScreen = () => {
    const { user } = useSession();
    const { finishPasswordReset, signOutUser } = useSessionActions();
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: SCHEMA,
        defaultValues: { name: user.name ?? '', password: '' },
        onSubmit: async ({ name, password }) => {
            await runCommand({ method: 'PATCH', url: '/me', body: { name } });
            finishPasswordReset(
                await runCommand({
                    url: '/me/password',
                    body: { password },
                    confirmation: 'Password saved',
                }),
            );
        },
    });

    return (
        <AuthLayout
            title={user.hasPassword ? 'Choose a new password' : 'Set up your account'}
            subtitle={user.email}
        >
            <Form form={form}>
                {!user.name && (
                    <TextInputField
                        name="name"
                        label="Your name"
                        autoCapitalize="words"
                        autoComplete="name"
                    />
                )}
                <NewPasswordField form={form} />
            </Form>
            <Banner message={form.errorMessage} />
            <ActionButton label="Continue" isBusy={form.isSubmitting} onPress={form.submitForm} />
            <ActionButton label="Sign out" variant="secondary" onPress={signOutUser} />
        </AuthLayout>
    );
};

export default AccountSetupScreen;
