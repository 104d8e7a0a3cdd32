// Accent text that opens something. Without `onPress` it is plain text.
// `hasSeparator` adds the dot that precedes the next detail of a subtitle.
import { Pressable, StyleSheet } from 'react-native';

import { sizes, spacing, textStyles } from '../../theme/tokens';
import { DETAIL_SEPARATOR } from '../../utils/textFormat';
import AppText from './AppText';

const VERTICAL_SLOP = (sizes.touchTarget - textStyles.label.lineHeight) / 2;
const HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP, left: spacing.sm, right: spacing.sm };

const TextLink = ({ label, variant = 'label', hasSeparator, onPress }) => {
    const separator = hasSeparator && <AppText variant="secondary">{DETAIL_SEPARATOR}</AppText>;
    if (!onPress) {
        return (
            <AppText variant={variant} style={styles.link}>
                {label}
                {separator}
            </AppText>
        );
    }
    return (
        <Pressable
            role="link"
            aria-label={label}
            hitSlop={HIT_SLOP}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
            <AppText variant={variant} tone="accent">
                {label}
                {separator}
            </AppText>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    link: { flexShrink: 1 },
    pressed: { opacity: 0.6 },
});

export default TextLink;
