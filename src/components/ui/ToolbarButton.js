// An icon-only button. `isSelected` makes it a toggle.
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme/tokens';
import VectorIcon from './VectorIcon';

const ToolbarButton = ({ icon, label, color, isSelected, isDisabled, isBusy, onPress }) => (
    <Pressable
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        aria-busy={isBusy}
        disabled={Boolean(isDisabled || isBusy)}
        onPress={() => onPress()}
        style={({ pressed }) => [
            styles.button,
            isSelected && styles.selected,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
        ]}
    >
        {isBusy ? (
            <ActivityIndicator color={colors.accent} />
        ) : (
            <VectorIcon name={icon} size={22} color={isSelected ? colors.accent : color} />
        )}
    </Pressable>
);

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        borderRadius: sizes.touchTarget / 2,
        height: sizes.touchTarget,
        justifyContent: 'center',
        width: sizes.touchTarget,
    },
    selected: { backgroundColor: colors.accentTint },
    pressed: { backgroundColor: colors.divider },
    disabled: { opacity: 0.35 },
});

export default ToolbarButton;
