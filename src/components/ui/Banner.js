// A tinted message. `isFullWidth` is for directly under the toolbar. `isSpread` moves the
// message to the right edge, away from the title.
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import VectorIcon from './VectorIcon';

const Banner = ({
    tone = 'danger',
    icon = 'alert-circle-outline',
    title,
    message,
    actionLabel,
    onAction,
    isFullWidth,
    isSpread,
}) => {
    if (!title && !message) {
        return null;
    }
    return (
        <View
            role="alert"
            aria-live="polite"
            style={[
                styles.banner,
                isFullWidth && styles.fullWidth,
                { backgroundColor: toneColors[tone].tint },
            ]}
        >
            <VectorIcon name={icon} size={18} color={toneColors[tone].text} />
            <View style={[styles.body, isSpread && styles.spreadBody]}>
                {title ? (
                    <AppText variant="label" tone={tone} style={styles.text}>
                        {title}
                    </AppText>
                ) : null}
                {message ? (
                    <AppText variant="secondary" tone={tone} style={styles.text}>
                        {message}
                    </AppText>
                ) : null}
            </View>
            {onAction && (
                <Pressable
                    role="button"
                    onPress={() => onAction()}
                    style={({ pressed }) => [styles.action, pressed && styles.pressed]}
                >
                    <AppText variant="label" tone={tone}>
                        {actionLabel}
                    </AppText>
                </Pressable>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        alignItems: 'center',
        borderRadius: radii.md,
        flexDirection: 'row',
        gap: 10,
        paddingHorizontal: spacing.md,
    },
    fullWidth: { borderRadius: 0, paddingHorizontal: 20 },
    body: { columnGap: 6, flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 11 },
    spreadBody: { justifyContent: 'space-between' },
    text: { flexShrink: 1, maxWidth: '100%' },
    action: {
        alignItems: 'flex-end',
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
    },
    pressed: { opacity: 0.6 },
});

export default Banner;
