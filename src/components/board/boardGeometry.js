// A board's horizontal layout, in points. Worklets run on the UI thread during a drag.

export const BOARD_PADDING = 16;
export const COLUMN_GAP = 10;
export const CARD_INSET = 8;

const MIN_FITTED_COLUMN_WIDTH = 130;
const SCROLLING_COLUMN_WIDTH = 240;
const CAPTION_CHARACTER_WIDTH = 9.5;
const EDGE_WIDTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.8;

/**
 * Fits every column into `boardWidth` if they stay readable; otherwise the board scrolls.
 * `captionLength` is that of the longest column total, which no card's amount exceeds.
 */
export const calculateBoardGeometry = (
    boardWidth,
    columnCount,
    captionLength = 0,
    fontScale = 1,
) => {
    const minColumnWidth =
        fontScale * Math.max(MIN_FITTED_COLUMN_WIDTH, captionLength * CAPTION_CHARACTER_WIDTH);
    const spacingWidth = 2 * BOARD_PADDING + (columnCount - 1) * COLUMN_GAP;
    const fittedWidth = Math.floor((boardWidth - spacingWidth) / columnCount);
    const columnWidth = fittedWidth >= minColumnWidth ? fittedWidth : SCROLLING_COLUMN_WIDTH;
    const maxScrollX = Math.max(spacingWidth + columnCount * columnWidth - boardWidth, 0);
    return { boardWidth, columnCount, columnWidth, maxScrollX };
};

/** Returns the left edge of a column's cards, within the scrolling content. */
export const getCardContentX = ({ columnWidth }, columnIndex) => {
    'worklet';
    return BOARD_PADDING + columnIndex * (columnWidth + COLUMN_GAP) + CARD_INSET;
};

/** Returns the index of the column nearest to `contentX`. */
export const findColumnIndex = ({ columnWidth, columnCount }, contentX) => {
    'worklet';
    const index = Math.floor(
        (contentX - BOARD_PADDING + COLUMN_GAP / 2) / (columnWidth + COLUMN_GAP),
    );
    return Math.min(Math.max(index, 0), columnCount - 1);
};

/** Returns `scrollX` after `elapsedMs`. The speed grows as `pointerX` nears an edge of the board. */
export const calculateEdgeScrollX = (
    { boardWidth, maxScrollX },
    { scrollX, pointerX, elapsedMs },
) => {
    'worklet';
    const leftDepth = Math.min(Math.max(EDGE_WIDTH - pointerX, 0), EDGE_WIDTH);
    const rightDepth = Math.min(Math.max(pointerX - boardWidth + EDGE_WIDTH, 0), EDGE_WIDTH);
    const speed = ((rightDepth - leftDepth) / EDGE_WIDTH) * MAX_SCROLL_POINTS_PER_MS;
    return Math.min(Math.max(scrollX + speed * elapsedMs, 0), maxScrollX);
};
