// An icon-only button.
import { Pressable, StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme/tokens';
import VectorIcon from './VectorIcon';

const ToolbarButton = ({ icon, label, color, isDisabled, onPress }) => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
            styles.button,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
        ]}
    >
        <VectorIcon name={icon} size={22} color={color} />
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
    pressed: { backgroundColor: colors.divider },
    disabled: { opacity: 0.35 },
});

export default ToolbarButton;
