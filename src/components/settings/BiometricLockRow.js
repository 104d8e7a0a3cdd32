import { useState } from 'react';
import { Switch } from 'react-native-paper';

import { LOCK_FAILURE_MESSAGE, useBiometricLock } from '../../hooks/useBiometricLock';
import ListRow from '../ui/ListRow';

const BiometricLockRow = () => {
    const { biometryName, isEnabled, enableLock, disableLock } = useBiometricLock();
    const [hasFailed, setHasFailed] = useState(false);

    const toggleLock = async () =>
        isEnabled ? disableLock() : setHasFailed(!(await enableLock()));

    const description = biometryName
        ? `Ask for ${biometryName} when Firmstead opens.`
        : 'Set up a fingerprint or face in the device’s settings first.';
    return (
        <ListRow
            icon="fingerprint"
            title="Biometric lock"
            subtitle={hasFailed ? LOCK_FAILURE_MESSAGE : description}
            trailing={
                <Switch
                    aria-label="Biometric lock"
                    disabled={!biometryName && !isEnabled}
                    value={isEnabled}
                    onValueChange={toggleLock}
                />
            }
        />
    );
};

export default BiometricLockRow;
