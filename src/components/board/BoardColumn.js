// One stage: its count and `caption` over a paged, virtualized list of cards.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useRecordList } from '../../hooks/useRecordList';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/numberFormat';
import AppText from '../ui/AppText';
import LoadBoundary from '../ui/LoadBoundary';
import VirtualList from '../ui/VirtualList';

const BoardColumn = ({
    resourceName,
    query,
    stage,
    columnIndex,
    count,
    caption,
    drag,
    renderCard,
}) => {
    const { geometry, targetIndex } = drag;
    const list = useRecordList(resourceName, { ...query, stage: [stage.value] });
    const highlightStyle = useAnimatedStyle(() => ({
        opacity: targetIndex.value === columnIndex ? 1 : 0,
    }));
    const isLoaded = !list.isLoading && !list.error;
    const figures = isLoaded ? [formatNumber(count), caption].filter(Boolean) : [];

    return (
        <View style={[styles.column, { width: geometry.columnWidth }]}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
            <View
                accessible
                role="heading"
                aria-label={[stage.label, ...figures].join(', ')}
                style={styles.header}
            >
                <View style={styles.titleLine}>
                    <AppText variant="strong">{stage.label}</AppText>
                    <AppText variant="secondary" isNumeric>
                        {figures[0]}
                    </AppText>
                </View>
                {figures[1] && (
                    <AppText variant="secondary" isNumeric>
                        {figures[1]}
                    </AppText>
                )}
            </View>
            <LoadBoundary loadState={list}>
                <VirtualList
                    rows={list.records}
                    renderRow={renderCard}
                    loadState={list}
                    ItemSeparatorComponent={null}
                />
            </LoadBoundary>
        </View>
    );
};

const styles = StyleSheet.create({
    column: {
        backgroundColor: colors.divider,
        borderRadius: radii.lg,
        overflow: 'hidden',
        paddingBottom: 2,
    },
    highlight: {
        backgroundColor: colors.accentTint,
        borderColor: colors.accent,
        borderRadius: radii.lg,
        borderWidth: 2,
    },
    header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
    titleLine: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});

export default BoardColumn;
