// The state of a board's drag. Positions are shared values relative to the board's top left corner,
// so React renders only when a card is lifted or dropped.
import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
    useAnimatedRef,
    useAnimatedScrollHandler,
    useDerivedValue,
    useSharedValue,
} from 'react-native-reanimated';

import { useFontScale } from '../../hooks/useFontScale';
import { calculateBoardGeometry, findColumnIndex } from './boardGeometry';

export const useBoardDrag = ({ stages, captionLength, onMove }) => {
    const { width: windowWidth } = useWindowDimensions();
    const fontScale = useFontScale();
    const [boardWidth, setBoardWidth] = useState(windowWidth);
    const [draggedRecord, setDraggedRecord] = useState(null);
    // A list can recycle the dragged card for another record before the drop.
    const draggedRecordRef = useRef(null);
    const boardRef = useRef(null);
    const scrollViewRef = useAnimatedRef();
    const boardTop = useSharedValue(0);
    const scrollX = useSharedValue(0);
    // { handlerTag, x, y, offsetX, offsetY } during a drag. The offsets are within the card.
    const pointer = useSharedValue(null);
    const geometry = useMemo(
        () => calculateBoardGeometry(boardWidth, stages.length, captionLength, fontScale),
        [boardWidth, stages.length, captionLength, fontScale],
    );

    const targetIndex = useDerivedValue(() =>
        pointer.value ? findColumnIndex(geometry, pointer.value.x + scrollX.value) : null,
    );

    const handleScroll = useAnimatedScrollHandler((event) => {
        // During a drag, DraggedCard sets scrollX and the scroll view follows it.
        if (!pointer.value) {
            scrollX.value = event.contentOffset.x;
        }
    });

    const handleLayout = ({ nativeEvent }) => {
        setBoardWidth(nativeEvent.layout.width);
        boardRef.current.measureInWindow((_x, y) => boardTop.set(y));
    };

    const startDrag = useCallback((record) => {
        draggedRecordRef.current = record;
        setDraggedRecord(record);
    }, []);

    /** A null `columnIndex` cancels the drag. */
    const endDrag = useCallback(
        (columnIndex) => {
            const record = draggedRecordRef.current;
            draggedRecordRef.current = null;
            setDraggedRecord(null);
            pointer.set(null);
            if (record && columnIndex !== null && stages[columnIndex].value !== record.stage) {
                onMove(record, stages[columnIndex].value);
            }
        },
        [onMove, pointer, stages],
    );

    const drag = useMemo(
        () => ({
            geometry,
            draggedRecord,
            scrollViewRef,
            boardTop,
            scrollX,
            pointer,
            targetIndex,
            startDrag,
            endDrag,
        }),
        [
            geometry,
            draggedRecord,
            scrollViewRef,
            boardTop,
            scrollX,
            pointer,
            targetIndex,
            startDrag,
            endDrag,
        ],
    );
    return { drag, boardRef, handleLayout, handleScroll };
};
