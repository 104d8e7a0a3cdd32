// A virtualized grid that scrolls sideways under its first column. `columns` have a `title`, and
// all but the first a `width`. The first gets its optional `minWidth` as far as one other column
// still fits. `renderRow` and `footer` give FrozenColumnRows. Other props go to VirtualList.
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { sumField } from '@firmstead/domain/objects';
import { FrozenColumnContext } from '../../context/FrozenColumnContext';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors } from '../../theme/tokens';
import FrozenColumnRow from './FrozenColumnRow';
import GridCell from './GridCell';
import VirtualList from './VirtualList';

const MIN_FROZEN_WIDTH = 126;
// The frozen column's width when the other columns do not fit, by window size class.
const OVERFLOW_FROZEN_WIDTHS = { compact: 150, regular: 260 };

const calculateColumnLayout = (columns, viewportWidth, isCompact) => {
    const [{ minWidth = 0 }, ...scrollingColumns] = columns;
    const scrollingWidth = sumField(scrollingColumns, 'width');
    const remainingWidth = viewportWidth - scrollingWidth;
    const isScrollable = remainingWidth < MIN_FROZEN_WIDTH;
    const overflowWidth = Math.max(
        OVERFLOW_FROZEN_WIDTHS[isCompact ? 'compact' : 'regular'],
        Math.min(minWidth, viewportWidth - (scrollingColumns[0]?.width ?? 0)),
    );
    const frozenWidth = isScrollable ? overflowWidth : remainingWidth;
    return {
        scrollingColumns,
        isScrollable,
        frozenWidth,
        contentWidth: frozenWidth + scrollingWidth,
    };
};

const renderTitle = ({ title, isNumeric }) => (
    <GridCell text={title} variant="column" isNumeric={isNumeric} />
);

const FrozenColumnList = ({ columns, footer, ...listProps }) => {
    const { isCompact } = useWindowSizeClass();
    const [viewportWidth, setViewportWidth] = useState(0);
    const scrollViewRef = useRef(null);
    const scrollX = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler((event) => {
        scrollX.value = event.contentOffset.x;
    });

    const [frozenColumn, ...scrollingColumns] = columns;
    const layout = useMemo(() => {
        const columnLayout = calculateColumnLayout(columns, viewportWidth, isCompact);
        // The platform's own scroll to a focused input can leave it under the frozen column.
        const scrollToColumn = (index) => {
            const maxOffset = sumField(columnLayout.scrollingColumns.slice(0, index), 'width');
            const visibleWidth = viewportWidth - columnLayout.frozenWidth;
            const minOffset = maxOffset + columnLayout.scrollingColumns[index].width - visibleWidth;
            const x = Math.min(Math.max(scrollX.value, minOffset), maxOffset);
            scrollViewRef.current.scrollTo({ x, animated: false });
        };
        return { ...columnLayout, scrollX, scrollToColumn };
    }, [columns, viewportWidth, isCompact, scrollX]);

    return (
        <Animated.ScrollView
            ref={scrollViewRef}
            horizontal
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
            onScroll={handleScroll}
        >
            <View style={{ width: layout.contentWidth }}>
                <FrozenColumnContext value={layout}>
                    <FrozenColumnRow
                        frozenCell={renderTitle(frozenColumn)}
                        cells={scrollingColumns.map(renderTitle)}
                        isMuted
                    />
                    <VirtualList {...listProps} />
                    {footer && <View style={styles.footer}>{footer}</View>}
                </FrozenColumnContext>
            </View>
        </Animated.ScrollView>
    );
};

const styles = StyleSheet.create({
    footer: { borderTopColor: colors.border, borderTopWidth: 1 },
});

export default FrozenColumnList;
