import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 1024;

/** Compact is a phone or a split screen, medium a portrait tablet, expanded a landscape tablet. */
export const useWindowSizeClass = () => {
    const { width } = useWindowDimensions();
    const isCompact = width < MEDIUM_MIN_WIDTH;
    const isExpanded = width >= EXPANDED_MIN_WIDTH;
    return { isCompact, isMedium: !isCompact && !isExpanded, isExpanded };
};
