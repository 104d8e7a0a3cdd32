// Asks for the address to which the magic link goes.
import { magicLinkSchema } from '@firmstead/domain/auth/credentials';
import AuthLayout from '../../components/auth/AuthLayout';
import ActionButton from '../../components/ui/ActionButton';
import Banner from '../../components/ui/Banner';
import EmailInputField from '../../components/ui/EmailInputField';
import Form from '../../components/ui/Form';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const HEADINGS_BY_PURPOSE = {
    sign_in: { title: 'Sign in by e-mail', subtitle: 'We’ll send you a link and a code.' },
    reset_password: {
        title: 'Reset your password',
        subtitle: 'We’ll send you a link. Then you can choose a new password.',
    },
    create_account: {
        title: 'Create an account',
        subtitle: 'We’ll send you a link to confirm your address.',
    },
};

const SignInLinkScreen = ({ navigation, route }) => {
    const { purpose } = route.params;
    const { requestSignInCode } = useSessionActions();
    const form = useValidatedForm({
        schema: magicLinkSchema,
        defaultValues: { email: route.params.email },
        onSubmit: async ({ email }) => {
            await requestSignInCode({ email, purpose });
            navigation.navigate('SignInCode', { purpose, email });
        },
    });

    return (
        <AuthLayout {...HEADINGS_BY_PURPOSE[purpose]}>
            <Form form={form}>
                <EmailInputField
                    autoComplete="email"
                    placeholder="you@company.com"
                    returnKeyType="send"
                    onSubmitEditing={() => form.submitForm()}
                />
            </Form>
            <Banner message={form.errorMessage} />
            <ActionButton label="Send link" isBusy={form.isSubmitting} onPress={form.submitForm} />
            <ActionButton label="Back" variant="secondary" onPress={navigation.goBack} />
        </AuthLayout>
    );
};

export default SignInLinkScreen;
