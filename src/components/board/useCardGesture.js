// A pan that starts after a long press. An earlier movement fails it, so the lists still scroll.
import { useEffect, useEffectEvent } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { findColumnIndex, getCardContentX } from './boardGeometry';

export const LONG_PRESS_MS = 300;

/** `drag` is the result of useBoardDrag. */
export const useCardGesture = ({ drag, record, columnIndex, isEnabled }) => {
    const { geometry, boardTop, scrollX, pointer, startDrag, endDrag } = drag;
    const startRecordDrag = () => startDrag(record);

    const gesture = usePanGesture({
        testID: `drag-${record.id}`,
        enabled: isEnabled,
        activateAfterLongPress: LONG_PRESS_MS,
        onActivate: ({ handlerTag, x, y, absoluteY }) => {
            'worklet';
            // A second finger can long-press another card.
            if (pointer.value) {
                return;
            }
            pointer.value = {
                handlerTag,
                x: getCardContentX(geometry, columnIndex) - scrollX.value + x,
                y: absoluteY - boardTop.value,
                offsetX: x,
                offsetY: y,
            };
            scheduleOnRN(startRecordDrag);
        },
        onUpdate: ({ handlerTag, changeX, changeY }) => {
            'worklet';
            const current = pointer.value;
            if (current?.handlerTag === handlerTag) {
                pointer.value = { ...current, x: current.x + changeX, y: current.y + changeY };
            }
        },
        onDeactivate: ({ handlerTag, canceled }) => {
            'worklet';
            if (pointer.value?.handlerTag === handlerTag) {
                const targetIndex = findColumnIndex(geometry, pointer.value.x + scrollX.value);
                scheduleOnRN(endDrag, canceled ? null : targetIndex);
            }
        },
    });

    // A card that a reload removes during its drag receives no further event.
    const cancelOwnDrag = useEffectEvent(() => {
        if (drag.draggedRecord && pointer.get()?.handlerTag === gesture.handlerTag) {
            endDrag(null);
        }
    });
    useEffect(() => () => cancelOwnDrag(), []);

    return gesture;
};
