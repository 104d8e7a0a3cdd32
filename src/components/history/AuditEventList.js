// The paged events of `path`, newest first, under `controls`. `getRowProps(event)` gives a row's title.
import { useComputedPages } from '../../hooks/useComputedPages';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import EmptyListMessage from '../ui/EmptyListMessage';
import ListPane from '../ui/ListPane';
import LoadBoundary from '../ui/LoadBoundary';
import VirtualList from '../ui/VirtualList';
import { isInternalUpdate } from './auditEventFields';
import AuditEventRow from './AuditEventRow';

const AuditEventList = ({ path, query, controls, getRowProps, emptyHint }) => {
    const { isCompact } = useWindowSizeClass();
    const events = useComputedPages(path, query, 'items');
    const rows = events.rows.filter((event) => !isInternalUpdate(event));
    const hiddenCount = events.rows.length - rows.length;
    const loadNextPage = (visibleCount) => events.loadNextPage(visibleCount + hiddenCount);

    return (
        <ListPane controls={controls} isNarrow={isCompact}>
            <LoadBoundary loadState={events}>
                <VirtualList
                    rows={rows}
                    renderRow={(event) => <AuditEventRow event={event} {...getRowProps(event)} />}
                    loadState={{ ...events, loadNextPage }}
                    ListEmptyComponent={<EmptyListMessage icon="history" message={emptyHint} />}
                />
            </LoadBoundary>
        </ListPane>
    );
};

export default AuditEventList;
