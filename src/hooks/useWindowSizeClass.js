import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 1024;
const FULL_TABLE_MIN_WIDTH = 768;
const DETAIL_TABLE_MIN_WIDTH = 1130;

/**
 * Compact is a phone or a split screen, medium a portrait tablet, expanded a landscape tablet.
 * With `isNarrow`, a table does not fit the window; with `isDetailNarrow`, not the detail pane.
 */
export const useWindowSizeClass = () => {
    const { width } = useWindowDimensions();
    const isCompact = width < MEDIUM_MIN_WIDTH;
    const isExpanded = width >= EXPANDED_MIN_WIDTH;
    const isNarrow = width < FULL_TABLE_MIN_WIDTH;
    const isDetailNarrow = isNarrow || (isExpanded && width < DETAIL_TABLE_MIN_WIDTH);
    return { isCompact, isMedium: !isCompact && !isExpanded, isExpanded, isNarrow, isDetailNarrow };
};
