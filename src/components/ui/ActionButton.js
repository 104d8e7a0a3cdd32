import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import VectorIcon from './VectorIcon';

const { danger } = toneColors;

const VARIANTS = {
    primary: {
        fill: colors.accent,
        pressedFill: colors.pressedAccent,
        border: colors.accent,
        text: colors.surface,
    },
    secondary: {
        fill: colors.surface,
        pressedFill: colors.pressedSurface,
        border: colors.border,
        text: colors.primaryText,
    },
    destructive: {
        fill: danger.text,
        pressedFill: danger.dot,
        border: danger.text,
        text: colors.surface,
    },
};

const ActionButton = ({ label, icon, variant = 'primary', isDisabled, isBusy, onPress, style }) => {
    const { fill, pressedFill, border, text } = VARIANTS[variant];
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={Boolean(isDisabled || isBusy)}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.button,
                { backgroundColor: pressed ? pressedFill : fill, borderColor: border },
                isDisabled && styles.disabled,
                style,
            ]}
        >
            {isBusy && <ActivityIndicator color={text} />}
            {icon && !isBusy && <VectorIcon name={icon} size={18} color={text} />}
            <AppText variant="strong" style={[styles.label, { color: text }]}>
                {label}
            </AppText>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        borderRadius: radii.md,
        borderWidth: 1,
        flexDirection: 'row',
        gap: spacing.sm,
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
    },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1, textAlign: 'center' },
});

export default ActionButton;
