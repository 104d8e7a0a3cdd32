import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import { RequestError } from '../services/RequestError';
import { showConfirmation } from '../utils/confirmations';
import { useConfirmation } from './useConfirmation';
import { useSession } from './useSession';
import { useSessionActions } from './useSessionActions';

export const LOCK_FAILURE_MESSAGE =
    'The lock wasn’t turned on. Try again, or check the device’s settings.';

/** `biometryName` is, for example, "Face ID"; it is null when the device has no enrolment. */
export const useBiometricLock = () => {
    const { keychain } = useDevice();
    const { biometricLock } = useSession();
    const { setBiometricLock } = useSessionActions();
    const [biometryName, setBiometryName] = useState(null);

    useEffect(() => {
        keychain.getBiometryName().then(setBiometryName);
    }, [keychain]);

    /** Resolves to false when the user cancels, or the device cannot protect the secret. */
    const enableLock = async () => {
        const isEnabled = await keychain.createBiometricSecret();
        if (isEnabled) {
            setBiometricLock('enabled');
            showConfirmation('Biometric lock is on');
        }
        return isEnabled;
    };

    const disableLock = async () => {
        setBiometricLock('disabled');
        await keychain.removeBiometricSecret();
    };

    return { biometryName, isEnabled: biometricLock === 'enabled', enableLock, disableLock };
};

/** Offers the lock once, on the first launch after the one on which the user signed in. */
export const useBiometricOffer = () => {
    const { biometricLock, isRestored } = useSession();
    const { setBiometricLock } = useSessionActions();
    const { biometryName, enableLock } = useBiometricLock();
    const confirmAction = useConfirmation();

    const acceptOffer = async () => {
        if (!(await enableLock())) {
            throw new RequestError({
                code: 'biometric_lock_failed',
                fieldErrors: { biometricLock: LOCK_FAILURE_MESSAGE },
            });
        }
    };

    const showOffer = useEffectEvent(() => {
        setBiometricLock('disabled');
        confirmAction({
            title: `Unlock with ${biometryName}?`,
            message:
                'Firmstead will ask for it when you open the app. You can change this in Settings.',
            cancelLabel: 'Not now',
            confirmLabel: 'Turn on',
            onConfirm: acceptOffer,
        });
    });

    const isOfferDue = isRestored && biometricLock === 'undecided' && biometryName !== null;
    useEffect(() => {
        if (isOfferDue) {
            showOffer();
        }
    }, [isOfferDue]);
};
