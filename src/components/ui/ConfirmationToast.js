// Draws the toasts of showConfirmation. It ignores touches, so it never blocks the screen.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import VectorIcon from './VectorIcon';

const FOOTER_CLEARANCE = 88;

const TOAST_RENDERERS = {
    confirmation: ({ text1, text2 }) => (
        <View role="alert" aria-live="polite" style={styles.toast}>
            <VectorIcon name="check-circle" color={toneColors.success.dot} />
            <View style={styles.body}>
                <AppText variant="emphasis" style={styles.text}>
                    {text1}
                </AppText>
                {text2 ? (
                    <AppText variant="secondary" style={styles.text}>
                        {text2}
                    </AppText>
                ) : null}
            </View>
        </View>
    ),
};

const ConfirmationToast = () => {
    const insets = useSafeAreaInsets();
    return (
        <View style={[StyleSheet.absoluteFill, styles.layer]}>
            <Toast
                config={TOAST_RENDERERS}
                type="confirmation"
                position="bottom"
                bottomOffset={insets.bottom + FOOTER_CLEARANCE}
                visibilityTime={3000}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    layer: { overflow: 'hidden', pointerEvents: 'none' },
    toast: {
        alignItems: 'center',
        backgroundColor: colors.primaryText,
        borderRadius: radii.lg,
        flexDirection: 'row',
        gap: spacing.md,
        maxWidth: '90%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    body: { flexShrink: 1 },
    text: { color: colors.surface },
});

export default ConfirmationToast;
