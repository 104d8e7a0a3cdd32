// A row of equal buttons for `options`, each { value, label, accessibleLabel }.
// `role` is 'radio' or 'checkbox'.
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';

const ChoiceButtons = ({ role, options, selectedValues, onSelect }) => (
    <View style={styles.row}>
        {options.map(({ value, label, accessibleLabel }) => {
            const isSelected = selectedValues.includes(value);
            return (
                <Pressable
                    key={value}
                    role={role}
                    aria-label={accessibleLabel}
                    aria-checked={isSelected}
                    onPress={() => onSelect(value)}
                    style={({ pressed }) => [
                        styles.button,
                        pressed && styles.pressed,
                        isSelected && styles.selected,
                    ]}
                >
                    <AppText variant="strong" tone={isSelected ? 'accent' : 'neutral'}>
                        {label}
                    </AppText>
                </Pressable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    button: {
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderRadius: radii.md,
        borderWidth: 1,
        flexGrow: 1,
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
    },
    pressed: { backgroundColor: colors.pressedSurface },
    selected: { backgroundColor: colors.accentTint, borderColor: colors.accent, borderWidth: 2 },
});

export default ChoiceButtons;
