// The copy of a card that follows the pointer. While it is mounted, the board scrolls at its edges.
import { StyleSheet } from 'react-native';
import Animated, { scrollTo, useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';

import { calculateEdgeScrollX, CARD_INSET } from './boardGeometry';
import { cardStyle } from './cardStyles';

const DraggedCard = ({ drag: { geometry, pointer, scrollX, scrollViewRef }, children }) => {
    useFrameCallback(({ timeSincePreviousFrame }) => {
        if (!pointer.value) {
            return;
        }
        const nextScrollX = calculateEdgeScrollX(geometry, {
            scrollX: scrollX.value,
            pointerX: pointer.value.x,
            elapsedMs: timeSincePreviousFrame ?? 0,
        });
        if (nextScrollX !== scrollX.value) {
            scrollX.value = nextScrollX;
            scrollTo(scrollViewRef, nextScrollX, 0, false);
        }
    });

    const positionStyle = useAnimatedStyle(() => {
        if (!pointer.value) {
            return { opacity: 0 };
        }
        const { x, y, offsetX, offsetY } = pointer.value;
        return {
            opacity: 1,
            transform: [
                { translateX: x - offsetX },
                { translateY: y - offsetY },
                { rotate: '2deg' },
            ],
        };
    });

    const width = geometry.columnWidth - 2 * CARD_INSET;
    return (
        <Animated.View
            testID="dragged-card"
            aria-hidden
            style={[cardStyle, styles.card, { width }, positionStyle]}
        >
            {children}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    card: {
        boxShadow: '0 12px 24px rgba(16, 24, 40, 0.18)',
        left: 0,
        pointerEvents: 'none',
        position: 'absolute',
        top: 0,
    },
});

export default DraggedCard;
