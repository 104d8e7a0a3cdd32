// The surface of a list or table row: a button with `onPress`, and otherwise a plain view.
// `label` replaces what a screen reader would read from the cells.
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';

const RowContainer = ({
    role = 'button',
    label,
    isSelected,
    isDisabled,
    onPress,
    style,
    children,
}) => {
    if (!onPress) {
        return (
            <View accessible={Boolean(label)} aria-label={label} style={[styles.row, style]}>
                {children}
            </View>
        );
    }
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.row,
                style,
                pressed && styles.pressed,
                isSelected && styles.selected,
            ]}
        >
            {children}
        </Pressable>
    );
};

const styles = StyleSheet.create({
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: spacing.md,
        minHeight: 51,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    pressed: { backgroundColor: colors.pressedSurface },
    selected: { backgroundColor: colors.accentTint },
});

export default RowContainer;
