// Chooses one of a few `options`, each { value, label }.
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';

const SEGMENT_HEIGHT = 36;
const VERTICAL_SLOP = (sizes.touchTarget - SEGMENT_HEIGHT) / 2;

const SegmentedControl = ({ options, value, onChange, style }) => (
    <View role="tablist" style={[styles.control, style]}>
        {options.map((option) => {
            const isSelected = option.value === value;
            return (
                <Pressable
                    key={option.value}
                    role="tab"
                    aria-selected={isSelected}
                    hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
                    onPress={() => onChange(option.value)}
                    style={({ pressed }) => [
                        styles.segment,
                        pressed && styles.pressed,
                        isSelected && styles.selectedSegment,
                    ]}
                >
                    <AppText
                        variant="status"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={isSelected && styles.selectedLabel}
                    >
                        {option.label}
                    </AppText>
                </Pressable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    control: {
        backgroundColor: colors.divider,
        borderRadius: radii.md,
        flexDirection: 'row',
        padding: 2,
    },
    segment: {
        alignItems: 'center',
        borderRadius: radii.md - 2,
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        minHeight: SEGMENT_HEIGHT,
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.xs,
    },
    pressed: { backgroundColor: colors.pressedSurface },
    selectedSegment: { backgroundColor: colors.surface },
    selectedLabel: { color: colors.primaryText, fontFamily: fonts.semibold },
});

export default SegmentedControl;
