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
    const { email = 'your address', code: linkCode, purpose } = route.params;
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

    return (
        <AuthLayout
            title="Check your e-mail"
            subtitle={`We sent a link and a code to ${email}. Open the link on this device, or type the code.`}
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
            <ActionButton label="Get a new code" variant="secondary" onPress={navigation.goBack} />
        </AuthLayout>
    );
};

export default SignInCodeScreen;
