// With the biometric lock on, covers the app while it is locked or shown in the app switcher.
// `children` stay mounted, so a half-filled form survives the lock.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { DialogProvider } from '../../context/DialogContext';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import UnlockScreen from '../../screens/auth/UnlockScreen';
import { colors } from '../../theme/tokens';
import { hideConfirmation } from '../../utils/confirmations';
import BrandMark from '../ui/BrandMark';

const BACKGROUND_LOCK_TIMEOUT_MS = 2 * 60 * 1000;

const BiometricGate = ({ children }) => {
    const { clock } = useDevice();
    const { biometricLock, isLocked } = useSession();
    const { setLocked } = useSessionActions();
    const [isActive, setIsActive] = useState(true);
    const deactivatedAtRef = useRef(null);
    const isLockEnabled = biometricLock === 'enabled';

    const handleAppState = useEffectEvent((appState) => {
        const now = clock.getNow();
        setIsActive(appState === 'active');
        deactivatedAtRef.current ??= now;
        if (appState !== 'active') {
            // A toast is drawn above the cover, and may name a record.
            hideConfirmation();
            return;
        }
        // The absolute value also locks when the device's clock was set back.
        if (
            isLockEnabled &&
            Math.abs(now - deactivatedAtRef.current) >= BACKGROUND_LOCK_TIMEOUT_MS
        ) {
            Keyboard.dismiss();
            setLocked(true);
        }
        deactivatedAtRef.current = null;
    });
    useEffect(() => {
        const subscription = AppState.addEventListener('change', handleAppState);
        return () => subscription.remove();
    }, []);

    return (
        <>
            <View style={styles.content} aria-hidden={isLocked} collapsable={false}>
                {children}
            </View>
            {isLocked && (
                <View style={StyleSheet.absoluteFill}>
                    <DialogProvider>
                        <UnlockScreen />
                    </DialogProvider>
                </View>
            )}
            {isLockEnabled && !isActive && !isLocked && (
                <View
                    aria-label="Firmstead is hidden"
                    style={[StyleSheet.absoluteFill, styles.cover]}
                >
                    <BrandMark size={72} />
                </View>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
    cover: { alignItems: 'center', backgroundColor: colors.surface, justifyContent: 'center' },
});

export default BiometricGate;
