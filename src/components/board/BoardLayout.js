// A whole board screen: toolbar, search and a StageBoard, which receives the other props.
// `listRouteName` shows the same records as a table.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { omitUndefined } from '@firmstead/domain/objects';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useStageTotals } from '../../hooks/useStageTotals';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { spacing } from '../../theme/tokens';
import TransferMenu from '../records/TransferMenu';
import Banner from '../ui/Banner';
import EmptyListMessage from '../ui/EmptyListMessage';
import LoadBoundary from '../ui/LoadBoundary';
import ScreenLayout from '../ui/ScreenLayout';
import SearchInput from '../ui/SearchInput';
import ToolbarAction from '../ui/ToolbarAction';
import ToolbarButton from '../ui/ToolbarButton';
import StageBoard from './StageBoard';

const BoardLayout = ({
    title,
    addLabel,
    emptyHint,
    listRouteName,
    filters = {},
    filterControls,
    ...boardProps
}) => {
    const { resourceName, stages, moves } = boardProps;
    const { isExpanded } = useWindowSizeClass();
    const { openRecordForm, openRoute } = useRecordNavigation();
    const canCreate = usePermission(`${resourceName}.create`);
    const [search, setSearch] = useState('');
    const query = { ...filters, search };
    const { getTotal, isLoaded, error, refreshData } = useStageTotals(resourceName, query);

    const hasCards = stages.some(({ value }) => getTotal(value).count > 0);
    const isEmpty = isLoaded && !hasCards;
    const addRecord =
        canCreate &&
        (() => openRecordForm(resourceName, { initialValues: omitUndefined(filters) }));
    const emptyMessage = search ? (
        <EmptyListMessage icon="magnify" message="Nothing matches that search." />
    ) : (
        <EmptyListMessage
            message={addRecord ? emptyHint : undefined}
            actionLabel={addLabel}
            onAction={addRecord}
        />
    );
    // At the narrowest expanded width, the toolbar has room for the search box only.
    const hasToolbarControls = isExpanded && !filterControls;
    const controlStyle = hasToolbarControls ? styles.toolbarControl : styles.rowControl;
    const controls = (
        <>
            {filterControls && <View style={controlStyle}>{filterControls}</View>}
            <SearchInput
                placeholder={`Search ${title.toLowerCase()}`}
                value={search}
                onChangeText={setSearch}
                style={controlStyle}
            />
        </>
    );
    const actions = (
        <>
            {hasToolbarControls && controls}
            <TransferMenu resourceName={resourceName} query={query} />
            <ToolbarButton
                icon="format-list-bulleted"
                label="Show as a list"
                onPress={() => openRoute(listRouteName, filters)}
            />
            {addRecord && (
                <ToolbarAction icon="plus" label={addLabel} variant="primary" onPress={addRecord} />
            )}
        </>
    );

    return (
        <ScreenLayout title={title} actions={actions}>
            <Banner
                message={moves.errorMessage}
                actionLabel="Dismiss"
                isFullWidth
                onAction={moves.clearError}
            />
            {!hasToolbarControls && <View style={styles.controlRow}>{controls}</View>}
            {isEmpty && emptyMessage}
            <LoadBoundary loadState={{ error: !hasCards && error, refreshData }}>
                <StageBoard query={query} getTotal={getTotal} {...boardProps} />
            </LoadBoundary>
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    toolbarControl: { width: 210 },
    controlRow: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
    },
    rowControl: { flex: 1 },
});

export default BoardLayout;
