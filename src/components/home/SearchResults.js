// The records that match `search`, grouped by resource.
import { memo } from 'react';

import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { combineLoadStates } from '../../utils/loadStates';
import SyncBadge from '../sync/SyncBadge';
import EmptyListMessage from '../ui/EmptyListMessage';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import ScrollContent from '../ui/ScrollContent';
import { useSearchResults } from './useSearchResults';

// Memoized, so that a keystroke renders only the matches that it changes.
const MatchRow = memo(({ resourceName, record, getRowProps }) => {
    const { today } = useSession();
    const { getRecordLink } = useRecordNavigation();
    return (
        <ListRow
            {...getRowProps(record, today)}
            badge={<SyncBadge record={record} />}
            onPress={getRecordLink(resourceName, record.id)}
        />
    );
});

const MatchesSection = ({ list }) => {
    const { resourceName, title, records, getRowProps, hasMore, isExpanded, showMore } = list;
    return (
        <ListSection
            title={title}
            actionLabel={`More ${title.toLowerCase()}`}
            onAction={hasMore && !isExpanded && showMore}
            footnote={
                hasMore && isExpanded && 'There are more matches. Keep typing to narrow them.'
            }
        >
            {records.map((record) => (
                <MatchRow
                    key={record.id}
                    resourceName={resourceName}
                    record={record}
                    getRowProps={getRowProps}
                />
            ))}
        </ListSection>
    );
};

const NoMatchMessage = ({ search, loadState }) =>
    useIsOffline() ? (
        <EmptyListMessage icon="magnify" message={`Nothing on this device matches “${search}”.`} />
    ) : (
        <LoadBoundary loadState={loadState}>
            <EmptyListMessage icon="magnify" message={`Nothing matches “${search}”.`} />
        </LoadBoundary>
    );

const SearchResults = ({ search }) => {
    const lists = useSearchResults(search);
    const loadState = combineLoadStates(...lists);
    const matchedLists = lists.filter(({ records }) => records.length > 0);

    return (
        <ScrollContent loadState={loadState}>
            {matchedLists.map((list) => (
                <MatchesSection key={list.resourceName} list={list} />
            ))}
            {matchedLists.length === 0 && <NoMatchMessage search={search} loadState={loadState} />}
        </ScrollContent>
    );
};

export default SearchResults;
