import { useEffect, useEffectEvent, useRef } from 'react';

/** Scrolls the FlashList `list` by the least distance that shows the whole row at `index`. */
const scrollRowIntoView = (list, index) => {
    // Undefined for an index of -1, and before the list's first layout.
    const row = list.getLayout(index);
    if (!row) {
        return;
    }
    const top = list.getFirstItemOffset() + row.y - list.getAbsoluteLastScrollOffset();
    if (top < 0) {
        list.scrollToIndex({ index, viewPosition: 0 });
    } else if (top + row.height > list.getWindowSize().height) {
        list.scrollToIndex({ index, viewPosition: 1 });
    }
};

/**
 * Returns FlashList props that scroll the row with `selectedId` into view when the selection or the
 * list's width changes. FlashList keeps its pixel offset while a new width changes the row heights.
 */
export const useSelectedRowScroll = (rows, selectedId) => {
    const listRef = useRef(null);
    const widthRef = useRef(null);
    // Outlives `selectedId` until the list has widened, so that closing the detail keeps the row.
    const lastSelectedIdRef = useRef(null);

    const scrollToRow = (rowId) => {
        if (rowId) {
            const index = rows.findIndex(({ id }) => id === rowId);
            scrollRowIntoView(listRef.current, index);
        }
    };

    const handleSelectionChange = useEffectEvent(() => {
        // A first selection narrows the list, so `handleLayout` scrolls for it.
        if (lastSelectedIdRef.current) {
            scrollToRow(selectedId);
        }
        lastSelectedIdRef.current = selectedId ?? lastSelectedIdRef.current;
    });
    useEffect(() => handleSelectionChange(), [selectedId]);

    // FlashList measures its rows in layout effects, so their heights are current by `onLayout`.
    const handleLayout = ({ nativeEvent: { layout } }) => {
        if (layout.width !== widthRef.current) {
            widthRef.current = layout.width;
            scrollToRow(selectedId ?? lastSelectedIdRef.current);
            lastSelectedIdRef.current = selectedId;
        }
    };

    return { ref: listRef, onLayout: handleLayout };
};
