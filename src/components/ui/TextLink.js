// Accent text that opens something. Without `onPress` it is plain text.
import { Pressable, StyleSheet } from 'react-native';

import { sizes, spacing, textStyles } from '../../theme/tokens';
import AppText from './AppText';

const VERTICAL_SLOP = (sizes.touchTarget - textStyles.label.lineHeight) / 2;
const HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP, left: spacing.sm, right: spacing.sm };

const TextLink = ({ label, variant = 'label', onPress }) => {
    if (!onPress) {
        return (
            <AppText variant={variant} style={styles.link}>
                {label}
            </AppText>
        );
    }
    return (
        <Pressable
            role="link"
            hitSlop={HIT_SLOP}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
            <AppText variant={variant} tone="accent">
                {label}
            </AppText>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    link: { flexShrink: 1 },
    pressed: { opacity: 0.6 },
});

export default TextLink;
