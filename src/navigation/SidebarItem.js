// One destination. In the rail only its icon shows; without an `icon` it is an indented section.
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../components/ui/AppText';
import CountBadge from '../components/ui/CountBadge';
import VectorIcon from '../components/ui/VectorIcon';
import { colors, fonts, radii, sizes, spacing } from '../theme/tokens';

const SidebarItem = ({ label, icon, iconColor, count, isRail, isSelected, onPress }) => (
    <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={count > 0 ? `${count} waiting` : undefined}
        aria-selected={isSelected}
        onPress={onPress}
        style={({ pressed }) => [
            styles.item,
            isRail && styles.railItem,
            !icon && styles.section,
            pressed && styles.pressed,
            isSelected && styles.selected,
        ]}
    >
        {icon && (
            <VectorIcon
                name={icon}
                size={isRail ? 24 : 20}
                color={isSelected ? colors.accent : iconColor}
            />
        )}
        {!isRail && (
            <AppText
                variant={icon ? 'emphasis' : 'body'}
                tone={!icon && 'neutral'}
                style={[styles.label, isSelected && styles.selectedLabel]}
            >
                {label}
            </AppText>
        )}
        <View style={isRail && styles.railCount}>
            <CountBadge count={count} />
        </View>
    </Pressable>
);

const styles = StyleSheet.create({
    item: {
        alignItems: 'center',
        borderRadius: radii.md,
        flexDirection: 'row',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
        paddingHorizontal: 10,
    },
    railItem: { justifyContent: 'center', minHeight: 52 },
    // Anchored at its bottom edge, so that a larger badge grows away from the icon.
    railCount: { bottom: '55%', position: 'absolute', right: -spacing.xs },
    section: { paddingLeft: 42 },
    pressed: { backgroundColor: colors.pressedSurface },
    selected: { backgroundColor: colors.accentTint },
    label: { flex: 1 },
    selectedLabel: { color: colors.accent, fontFamily: fonts.semibold },
});

export default SidebarItem;
