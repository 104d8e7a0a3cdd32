// A whole list screen: toolbar, search, views, a sortable table, and the selected record's detail.
//
//   views          [{ value, label, query }]. The route's `view` param chooses one.
//   query          Further list parameters, and `filterControls` the controls that set them.
//   columns        For the full-width table; `getRowProps(record)` for the narrow list.
//   DetailPane     Receives { record, loadState, onClose }.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getResource } from '@firmstead/domain/resources';
import { usePermission } from '../../hooks/usePermission';
import { useRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, sizes } from '../../theme/tokens';
import EmptyListMessage from '../ui/EmptyListMessage';
import ListPane from '../ui/ListPane';
import ScreenLayout from '../ui/ScreenLayout';
import ToolbarAction from '../ui/ToolbarAction';
import ListControls from './ListControls';
import RecordLoader from './RecordLoader';
import RecordTable from './RecordTable';

const SINGLE_VIEW = [{ value: 'all', label: 'All' }];

const RecordBrowser = ({
    resourceName,
    title,
    addLabel,
    emptyHint,
    views = SINGLE_VIEW,
    query = {},
    initialSort,
    filterControls,
    toolbarActions,
    columns,
    getRowProps,
    DetailPane,
}) => {
    const resource = getResource(resourceName);
    const navigation = useNavigation();
    const { params } = useRoute();
    const { isCompact } = useWindowSizeClass();
    const { selectedId, isDetailOnly, canCloseDetail, selectRecord, closeDetail } =
        useRecordSelection();
    const { openRecordForm } = useRecordNavigation();
    const canCreate = usePermission(`${resourceName}.create`);
    const [search, setSearch] = useState('');
    const [sort, setSort] = useState(initialSort ?? resource.defaultSort);

    const view = views.find(({ value }) => value === params?.view) ?? views[0];
    const list = useRecordList(resourceName, { ...view.query, ...query, search, sort });
    const isNarrow = isCompact || Boolean(selectedId);
    const isFiltered = search !== '' || view !== views[0] || Object.values(query).some(Boolean);
    const addRecord =
        canCreate && addLabel && (() => openRecordForm(resourceName, { onSaved: selectRecord }));

    const emptyMessage = isFiltered ? (
        <EmptyListMessage icon="magnify" message="Nothing matches. Try another search or filter." />
    ) : (
        <EmptyListMessage message={emptyHint} actionLabel={addLabel} onAction={addRecord} />
    );
    const controls = (
        <ListControls
            searchPlaceholder={`Search ${title.toLowerCase()}`}
            search={search}
            onSearchChange={setSearch}
            views={views}
            view={view.value}
            onViewChange={(value) => navigation.setParams({ view: value })}
            isNarrow={isNarrow}
        >
            {filterControls}
        </ListControls>
    );
    const actions = !isDetailOnly && (
        <>
            {toolbarActions}
            {addRecord && (
                <ToolbarAction
                    icon="plus"
                    label={addLabel}
                    variant={selectedId ? 'secondary' : 'primary'}
                    onPress={addRecord}
                />
            )}
        </>
    );

    return (
        <ScreenLayout
            title={isDetailOnly ? resource.label : title}
            actions={actions}
            onBack={canCloseDetail ? closeDetail : undefined}
        >
            <View style={styles.panes}>
                {!isDetailOnly && (
                    <View style={selectedId ? styles.sideList : styles.pane}>
                        <ListPane controls={controls} isNarrow={isNarrow}>
                            <RecordTable
                                list={list}
                                columns={columns}
                                getRowProps={getRowProps}
                                isNarrow={isNarrow}
                                selectedId={selectedId}
                                onSelect={selectRecord}
                                sort={sort}
                                onSortChange={setSort}
                                emptyMessage={emptyMessage}
                            />
                        </ListPane>
                    </View>
                )}
                {selectedId && (
                    <View style={styles.pane}>
                        <RecordLoader
                            key={selectedId}
                            resourceName={resourceName}
                            id={selectedId}
                            DetailPane={DetailPane}
                            onClose={closeDetail}
                        />
                    </View>
                )}
            </View>
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    sideList: { borderRightColor: colors.border, borderRightWidth: 1, width: sizes.listPane },
});

export default RecordBrowser;
