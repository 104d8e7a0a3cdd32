// The records of `list`: a table under `columns`, or when `isNarrow`, ListRows from `getRowProps`.
import { memo } from 'react';

import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import LoadBoundary from '../ui/LoadBoundary';
import TableHeader from '../ui/TableHeader';
import TableRow from '../ui/TableRow';
import VirtualList from '../ui/VirtualList';

// Memoized, so that a keystroke in the search box renders only the rows that it changes.
const RecordRow = memo(({ record, columns, getRowProps, isNarrow, isSelected, onSelect }) => {
    const badge = record.syncStatus && <SyncBadge record={record} />;
    const pressProps = { isSelected, onPress: onSelect && (() => onSelect(record)) };
    return isNarrow ? (
        <ListRow
            hasChevron={false}
            subtitleLineCount={2}
            badge={badge}
            {...getRowProps(record)}
            {...pressProps}
        />
    ) : (
        <TableRow columns={columns} row={record} badge={badge} {...pressProps} />
    );
});

const RecordTable = ({
    list,
    columns,
    getRowProps,
    isNarrow,
    selectedId,
    onSelect,
    sort,
    onSortChange,
    emptyMessage,
}) => {
    const renderRow = (record) => (
        <RecordRow
            record={record}
            columns={columns}
            getRowProps={getRowProps}
            isNarrow={isNarrow}
            isSelected={record.id === selectedId}
            onSelect={onSelect}
        />
    );

    return (
        <LoadBoundary loadState={list}>
            {!isNarrow && list.records.length > 0 && (
                <TableHeader columns={columns} sort={sort} onSortChange={onSortChange} />
            )}
            <VirtualList
                rows={list.records}
                renderRow={renderRow}
                loadState={list}
                selectedId={selectedId}
                ListEmptyComponent={emptyMessage}
            />
        </LoadBoundary>
    );
};

export default RecordTable;
