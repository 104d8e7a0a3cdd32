// Unlocks with biometrics. The password is the fallback for every other outcome.
import { useEffect, useEffectEvent, useState } from 'react';

import { passwordSignInSchema } from '@firmstead/domain/auth/credentials';
import AuthLayout from '../../components/auth/AuthLayout';
import ActionButton from '../../components/ui/ActionButton';
import Banner from '../../components/ui/Banner';
import Form from '../../components/ui/Form';
import PasswordInputField from '../../components/ui/PasswordInputField';
import TextLink from '../../components/ui/TextLink';
import WindowFrame from '../../components/ui/WindowFrame';
import { useDevice } from '../../context/DeviceContext';
import { useBiometricLock } from '../../hooks/useBiometricLock';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSignOut } from '../../hooks/useSignOut';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const UnlockScreen = () => {
    const { keychain } = useDevice();
    const { user } = useSession();
    const { setBiometricLock, setLocked, signInWithPassword } = useSessionActions();
    const confirmSignOut = useSignOut();
    const { biometryName } = useBiometricLock();
    const [isInvalidated, setIsInvalidated] = useState(false);

    const form = useValidatedForm({
        schema: passwordSignInSchema,
        defaultValues: { email: user.email, password: '' },
        onSubmit: async (credentials) => {
            await signInWithPassword(credentials);
            if (isInvalidated) {
                setBiometricLock('undecided');
            }
        },
    });

    const unlockWithBiometrics = async () => {
        const outcome = await keychain.verifyBiometrics();
        setIsInvalidated(outcome === 'invalidated');
        if (outcome === 'verified') {
            setLocked(false);
        }
    };
    const promptOnMount = useEffectEvent(unlockWithBiometrics);
    useEffect(() => {
        promptOnMount();
    }, []);

    return (
        <WindowFrame>
            <AuthLayout title="Firmstead is locked" subtitle={user.email}>
                {isInvalidated && (
                    <Banner
                        tone="info"
                        message="Biometrics on this device have changed. Enter your password."
                    />
                )}
                <Form form={form}>
                    <PasswordInputField
                        name="password"
                        label="Password"
                        returnKeyType="go"
                        onSubmitEditing={() => form.submitForm()}
                    />
                </Form>
                <Banner message={form.errorMessage} />
                <ActionButton label="Unlock" isBusy={form.isSubmitting} onPress={form.submitForm} />
                {biometryName && !isInvalidated && (
                    <ActionButton
                        label={`Use ${biometryName}`}
                        variant="secondary"
                        onPress={unlockWithBiometrics}
                    />
                )}
                <TextLink label="Sign out" onPress={confirmSignOut} />
            </AuthLayout>
        </WindowFrame>
    );
};

export default UnlockScreen;
