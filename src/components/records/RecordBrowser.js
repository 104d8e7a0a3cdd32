// A whole list screen: toolbar, search, views, a sortable table, and the selected record's detail.
//
//   views          [{ value, label, query, sort?, emptyHint? }]. The route's `view` param chooses one.
//   query          Further list parameters, and `filterControls` the controls that set them.
//   columns        For the full-width table; `getRowProps(record)` for the narrow list.
//   DetailPane     Receives { record, loadState, onClose }.
//
// The route's `subset` param, { query, excludedIds?, label? }, replaces the view's query until the
// user leaves it, so that a link with a count opens exactly the records that it counted.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { getResource } from '@firmstead/domain/resources';
import { usePermission } from '../../hooks/usePermission';
import { useRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import { useRouteView } from '../../hooks/useRouteView';
import { useImportMenuItem } from '../../hooks/useTransferMenuItems';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import Banner from '../ui/Banner';
import EmptyListMessage from '../ui/EmptyListMessage';
import ListPane from '../ui/ListPane';
import ScreenLayout from '../ui/ScreenLayout';
import TextLink from '../ui/TextLink';
import ToolbarAction from '../ui/ToolbarAction';
import ListControls from './ListControls';
import RecordPanes from './RecordPanes';
import RecordTable from './RecordTable';
import TransferMenu from './TransferMenu';

const SINGLE_VIEW = [{ value: 'all', label: 'All' }];

const RecordBrowser = ({
    resourceName,
    title,
    addLabel,
    initialValues,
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
    const windowSize = useWindowSizeClass();
    const selection = useRecordSelection();
    const { selectedId, isDetailOnly, canCloseDetail, selectRecord, closeDetail } = selection;
    const { openRecordForm } = useRecordNavigation();
    const canCreate = usePermission(`${resourceName}.create`);
    const importItem = useImportMenuItem(resourceName);
    const [search, setSearch] = useState('');
    const [chosenSort, setChosenSort] = useState(null);

    const [view, selectView] = useRouteView(views);
    const sort = chosenSort ?? view.sort ?? initialSort ?? resource.defaultSort;
    const subset = params?.subset;
    const listQuery = { ...(subset ?? view).query, ...query, search, sort };
    const list = useRecordList(resourceName, listQuery);
    const records = list.records.filter(({ id }) => !subset?.excludedIds?.includes(id));
    const isNarrow = windowSize.isNarrow || Boolean(selectedId);
    const isFiltered =
        search !== '' || Boolean(subset?.label) || Object.values(query).some(Boolean);
    const addRecord =
        canCreate &&
        addLabel &&
        (() => openRecordForm(resourceName, { initialValues, onSaved: selectRecord }));

    // `emptyHint` invites adding a record, which suits neither a later view nor a read-only role.
    const isReadOnly = Boolean(addLabel) && !canCreate;
    const emptyListMessage =
        view !== views[0] || isReadOnly ? (
            <EmptyListMessage message={view.emptyHint} />
        ) : (
            <EmptyListMessage message={emptyHint} actionLabel={addLabel} onAction={addRecord}>
                {importItem && (
                    <View>
                        <TextLink label="Import from a spreadsheet" onPress={importItem.onPress} />
                    </View>
                )}
            </EmptyListMessage>
        );
    const emptyMessage = isFiltered ? (
        <EmptyListMessage icon="magnify" message="Nothing matches. Try another search or filter." />
    ) : (
        emptyListMessage
    );
    const controls = (
        <ListControls
            searchPlaceholder={`Search ${title.toLowerCase()}`}
            search={search}
            onSearchChange={setSearch}
            views={views}
            view={view.value}
            onViewChange={selectView}
            isNarrow={isNarrow}
        >
            {filterControls}
        </ListControls>
    );
    const actions = !isDetailOnly && (
        <>
            <TransferMenu resourceName={resourceName} query={listQuery} />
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
            <RecordPanes resourceName={resourceName} selection={selection} DetailPane={DetailPane}>
                <ListPane controls={controls} isNarrow={isNarrow}>
                    <Banner
                        tone="info"
                        icon="filter-outline"
                        message={subset?.label}
                        actionLabel="Show all"
                        isFullWidth
                        onAction={() => navigation.setParams({ subset: undefined })}
                    />
                    <RecordTable
                        list={{ ...list, records }}
                        columns={columns}
                        getRowProps={getRowProps}
                        isNarrow={isNarrow}
                        selectedId={selectedId}
                        onSelect={selectRecord}
                        sort={sort}
                        onSortChange={setChosenSort}
                        emptyMessage={emptyMessage}
                    />
                </ListPane>
            </RecordPanes>
        </ScreenLayout>
    );
};

export default RecordBrowser;
