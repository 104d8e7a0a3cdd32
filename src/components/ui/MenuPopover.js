// A panel of `children` at the view of `anchorRef`, over a backdrop that dismisses it. It opens
// towards the side of the anchor that has more room.
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { colors, panelStyle, spacing } from '../../theme/tokens';

const MENU_WIDTH = 264;

const measureView = (view) =>
    new Promise((resolve) => {
        view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    });

/** Returns the panel's position within `layer`. `anchor` and `layer` are frames in the window. */
const calculatePosition = (anchor, layer, insets) => {
    const anchorTop = anchor.y - layer.y;
    const anchorBottom = anchorTop + anchor.height;
    const spaceAbove = anchorTop - insets.top - spacing.sm;
    const spaceBelow = layer.height - anchorBottom - insets.bottom - spacing.sm;
    const left = Math.max(anchor.x - layer.x + anchor.width - MENU_WIDTH, insets.left + spacing.sm);
    return spaceBelow >= spaceAbove
        ? { left, top: anchorBottom, maxHeight: spaceBelow }
        : { left, bottom: layer.height - anchorTop, maxHeight: spaceAbove };
};

const MenuPopover = ({ anchorRef, onDismiss, children }) => {
    const insets = useSafeAreaInsets();
    const layerRef = useRef(null);
    const [position, setPosition] = useState(null);
    useHardwareBack(onDismiss);

    const updatePosition = async () => {
        // A rotation can unmount the anchor before the portal has removed this layer.
        if (!anchorRef.current) {
            return;
        }
        const [anchor, layer] = await Promise.all(
            [anchorRef.current, layerRef.current].map(measureView),
        );
        setPosition(calculatePosition(anchor, layer, insets));
    };

    return (
        <View
            ref={layerRef}
            aria-modal
            style={StyleSheet.absoluteFill}
            onAccessibilityEscape={onDismiss}
            onLayout={updatePosition}
        >
            <Pressable
                role="button"
                aria-label="Close menu"
                style={StyleSheet.absoluteFill}
                onPress={onDismiss}
            />
            <View role="menu" style={[styles.menu, position ?? styles.unmeasured]}>
                <ScrollView bounces={false}>{children}</ScrollView>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    menu: {
        ...panelStyle,
        boxShadow: `0 8px 24px ${colors.shadow}`,
        position: 'absolute',
        width: MENU_WIDTH,
    },
    unmeasured: { opacity: 0 },
});

export default MenuPopover;
