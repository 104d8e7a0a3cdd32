// Verifies a sign-in code, typed by the user or passed as the `code` param by a magic link.
import { useEffect, useEffectEvent } from 'react';

import { signInCodeSchema } from '@firmstead/domain/auth/credentials';
import AuthLayout from '../../components/auth/AuthLayout';
import ActionButton from '../../components/ui/ActionButton';
import Banner from '../../components/ui/Banner';
import Form from '../../components/ui/Form';
import TextInputField from '../../components/ui/TextInputField';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const SignInCodeScreen = ({ navigation, route }) => {
    const { email, code: linkCode, purpose = 'sign_in' } = route.params;
    const { signInWithCode } = useSessionActions();
    const form = useValidatedForm({
        schema: signInCodeSchema,
        defaultValues: { code: '' },
        onSubmit: ({ code }) => signInWithCode({ code, purpose }),
    });

    const submitCode = useEffectEvent((code) => {
        form.methods.setValue('code', code);
        form.submitForm();
    });
    useEffect(() => {
        if (linkCode) {
            submitCode(linkCode);
        }
    }, [linkCode]);

    // A link opens this screen without the request screen under it; popTo then adds that screen.
    const openLinkRequest = () => navigation.popTo('SignInLink', { purpose, email: email ?? '' });

    return (
        <AuthLayout
            title="Check your e-mail"
            subtitle={`We sent a link and a code to ${email ?? 'your address'}. Open the link on this device, or type the code.`}
        >
            <Form form={form}>
                <TextInputField
                    name="code"
                    label="Code"
                    hint="It works once, for 10 minutes."
                    placeholder="XXXX-XXXX-XXXX"
                    autoCapitalize="characters"
                    autoComplete="one-time-code"
                    autoCorrect={false}
                    returnKeyType="go"
                    onSubmitEditing={() => form.submitForm()}
                />
            </Form>
            <Banner message={form.errorMessage} />
            <ActionButton label="Continue" isBusy={form.isSubmitting} onPress={form.submitForm} />
            <ActionButton label="Get a new code" variant="secondary" onPress={openLinkRequest} />
        </AuthLayout>
    );
};

export default SignInCodeScreen;
