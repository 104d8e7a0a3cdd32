// One panel of figures, which wraps when narrow. A metric is { label, value, caption?, tone?, onPress? }.
import { Pressable, StyleSheet, View } from 'react-native';

import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, panelStyle, spacing, textStyles } from '../../theme/tokens';
import AppText from './AppText';

const MAX_COMPACT_VALUE_LENGTH = 12;
const COLUMN_PADDING = 22;
// A wider label wraps, so that it does not widen every column.
const MAX_LABEL_WIDTH = 150;

// Inter's characters average at most this share of the font size.
const estimateTextWidth = (text, variant) => text.length * textStyles[variant].fontSize * 0.58;

const MetricPanel = ({ metrics, minColumnWidth = 0 }) => {
    const { isCompact } = useWindowSizeClass();
    const hasLongValue = metrics.some(
        ({ value }) => String(value).length > MAX_COMPACT_VALUE_LENGTH,
    );
    const valueVariant = isCompact && hasLongValue ? 'title' : 'metric';
    const textWidths = metrics.flatMap(({ label, value }) => [
        Math.min(estimateTextWidth(label, 'secondary'), MAX_LABEL_WIDTH),
        estimateTextWidth(String(value), valueVariant),
    ]);
    const flexBasis = Math.max(minColumnWidth, Math.max(...textWidths) + COLUMN_PADDING);

    return (
        <View style={styles.panel}>
            {metrics.map(({ label, value, caption, tone, onPress }) => (
                <Pressable
                    key={label}
                    role={onPress && 'button'}
                    aria-label={`${label}: ${value}`}
                    onPress={onPress && (() => onPress())}
                    style={({ pressed }) => [
                        styles.metric,
                        { flexBasis },
                        pressed && onPress && styles.pressed,
                    ]}
                >
                    <AppText variant="secondary" numberOfLines={2}>
                        {label}
                    </AppText>
                    <AppText
                        variant={valueVariant}
                        tone={tone}
                        isNumeric
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {value}
                    </AppText>
                    {caption && <AppText variant="caption">{caption}</AppText>}
                </Pressable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    panel: {
        ...panelStyle,
        flexDirection: 'row',
        flexWrap: 'wrap',
        paddingVertical: 15,
        rowGap: spacing.lg,
    },
    // The negative margin moves the divider of each line's first metric out of the panel.
    metric: {
        borderLeftColor: colors.divider,
        borderLeftWidth: 1,
        flexGrow: 1,
        flexShrink: 1,
        marginLeft: -1,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    pressed: { opacity: 0.6 },
});

export default MetricPanel;
