// Sign-in by password. It stays mounted under the other sign-in screens, so it also handles links.
import { StyleSheet, View } from 'react-native';

import { passwordSignInSchema } from '@firmstead/domain/auth/credentials';
import AuthLayout from '../../components/auth/AuthLayout';
import ActionButton from '../../components/ui/ActionButton';
import Banner from '../../components/ui/Banner';
import EmailInputField from '../../components/ui/EmailInputField';
import Form from '../../components/ui/Form';
import PasswordInputField from '../../components/ui/PasswordInputField';
import TextLink from '../../components/ui/TextLink';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSignInLink } from '../../hooks/useSignInLink';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { spacing } from '../../theme/tokens';

const SignInScreen = ({ navigation }) => {
    const { expiredEmail } = useSession();
    const { signInWithPassword } = useSessionActions();
    const form = useValidatedForm({
        schema: passwordSignInSchema,
        defaultValues: { email: expiredEmail ?? '', password: '' },
        onSubmit: signInWithPassword,
    });
    useSignInLink((link) => navigation.navigate('SignInCode', link, { merge: true }));

    const openLinkRequest = (purpose) =>
        navigation.navigate('SignInLink', { purpose, email: form.methods.getValues('email') });

    return (
        <AuthLayout title="Sign in" subtitle="to your Firmstead account">
            {expiredEmail && (
                <Banner
                    tone="info"
                    message="Your session has ended. Sign in again, and any unsent changes will be sent."
                />
            )}
            <Form form={form}>
                <EmailInputField autoComplete="username" placeholder="you@company.com" />
                <PasswordInputField
                    name="password"
                    label="Password"
                    returnKeyType="go"
                    onSubmitEditing={() => form.submitForm()}
                />
            </Form>
            <Banner message={form.errorMessage} />
            <View style={styles.buttons}>
                <ActionButton
                    label="Sign in"
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
                <ActionButton
                    label="E-mail me a sign-in link"
                    variant="secondary"
                    onPress={() => openLinkRequest('sign_in')}
                />
            </View>
            <View style={styles.links}>
                <TextLink
                    label="Forgot password?"
                    onPress={() => openLinkRequest('reset_password')}
                />
                <TextLink
                    label="Create an account"
                    onPress={() => openLinkRequest('create_account')}
                />
            </View>
        </AuthLayout>
    );
};

const styles = StyleSheet.create({
    buttons: { gap: 10, marginTop: spacing.sm },
    links: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.md },
});

export default SignInScreen;
