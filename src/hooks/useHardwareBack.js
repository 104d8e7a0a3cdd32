import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back while `isEnabled`. The handler that was enabled last goes first. */
export const useHardwareBack = (onBack, isEnabled = true) => {
    const handleBack = useEffectEvent(() => {
        onBack();
        return true;
    });
    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
        return () => subscription.remove();
    }, [isEnabled]);
};
