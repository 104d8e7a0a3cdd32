// A virtualized list. `loadState` is a data hook's result: it refreshes on pull, and pages if it can.
// The row with `selectedId` is scrolled into view.
import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';

import { useSelectedRowScroll } from '../../hooks/useSelectedRowScroll';
import { colors } from '../../theme/tokens';
import RowSeparator from './RowSeparator';

const PRELOADED_ROW_COUNT = 20;

const getRowId = (row) => row.id;

const VirtualList = ({ rows, renderRow, loadState, selectedId, ...listProps }) => {
    const scrollProps = useSelectedRowScroll(rows, selectedId);

    // Stored rows can outnumber the loaded pages, so paging follows the scroll position.
    const loadVisiblePages = ({ viewableItems }) =>
        loadState.loadNextPage?.((viewableItems.at(-1)?.index ?? 0) + PRELOADED_ROW_COUNT);

    return (
        <FlashList
            data={rows}
            keyExtractor={getRowId}
            renderItem={({ item, index }) => renderRow(item, index)}
            ItemSeparatorComponent={RowSeparator}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={
                <RefreshControl
                    colors={[colors.accent]}
                    refreshing={loadState.isRefreshing}
                    onRefresh={loadState.refreshData}
                />
            }
            onEndReached={() => loadState.loadNextPage?.(rows.length)}
            onViewableItemsChanged={loadVisiblePages}
            {...scrollProps}
            {...listProps}
        />
    );
};

export default VirtualList;
