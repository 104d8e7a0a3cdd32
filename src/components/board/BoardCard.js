// A card that opens on a press and lifts on a long press. The props are StageBoard's.
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, spacing } from '../../theme/tokens';
import ToolbarButton from '../ui/ToolbarButton';
import { CARD_INSET } from './boardGeometry';
import { cardStyle } from './cardStyles';
import { LONG_PRESS_MS, useCardGesture } from './useCardGesture';

const MOVE_ACTION = { name: 'move', label: 'Move to' };
const MAX_PRESS_MS = LONG_PRESS_MS - 50;

// Pressable skips onPress once it has called onLongPress, so a drop does not open the card.
const suppressPress = () => {};

const BoardCard = ({ resourceName, record, columnIndex, drag, moves, CardContent }) => {
    const { getRecordLink } = useRecordNavigation();
    const { isCompact } = useWindowSizeClass();
    const isMovable = moves.canMove(record);
    const isDragged = drag.draggedRecord?.id === record.id;
    const gesture = useCardGesture({ drag, record, columnIndex, isEnabled: isMovable });

    return (
        <View style={styles.container}>
            <GestureDetector gesture={gesture}>
                <Pressable
                    testID="board-card"
                    role="button"
                    accessibilityActions={isMovable ? [MOVE_ACTION] : []}
                    delayLongPress={MAX_PRESS_MS}
                    style={({ pressed }) => [
                        cardStyle,
                        pressed && styles.pressed,
                        isDragged && styles.placeholder,
                    ]}
                    onAccessibilityAction={() => moves.chooseStage(record)}
                    onLongPress={suppressPress}
                    onPress={getRecordLink(resourceName, record.id)}
                >
                    <View style={isDragged && styles.hidden}>
                        <CardContent record={record} />
                    </View>
                </Pressable>
            </GestureDetector>
            {isCompact && isMovable && !isDragged && (
                <View style={styles.moveButton}>
                    <ToolbarButton
                        icon="swap-horizontal"
                        label={MOVE_ACTION.label}
                        onPress={() => moves.chooseStage(record)}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { marginBottom: spacing.sm, marginHorizontal: CARD_INSET },
    pressed: { backgroundColor: colors.pressedSurface },
    placeholder: {
        backgroundColor: 'transparent',
        borderColor: colors.faintIcon,
        borderStyle: 'dashed',
    },
    hidden: { opacity: 0 },
    moveButton: { bottom: 0, position: 'absolute', right: 0 },
});

// Memoized, so that a keystroke in the search box renders only the cards that it changes.
export default memo(BoardCard);
