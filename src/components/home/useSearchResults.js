import { useState } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useRecordList } from '../../hooks/useRecordList';
import { SEARCH_SOURCES } from './searchSources';

const INITIAL_MATCH_COUNT = 5;
const MAX_MATCH_COUNT = 50;

const useMatches = (resourceName, search) => {
    const isEnabled = usePermission(`${resourceName}.read`);
    const [expandedSearch, setExpandedSearch] = useState(null);
    const isExpanded = expandedSearch === search;
    const visibleCount = isExpanded ? MAX_MATCH_COUNT : INITIAL_MATCH_COUNT;
    // One extra record reveals whether there are more.
    const list = useRecordList(resourceName, { search, limit: visibleCount + 1 }, { isEnabled });

    return (
        isEnabled && {
            ...SEARCH_SOURCES[resourceName],
            ...list,
            resourceName,
            records: list.records.slice(0, visibleCount),
            hasMore: list.records.length > visibleCount,
            isExpanded,
            showMore: () => setExpandedSearch(search),
        }
    );
};

/** Returns a list for each resource that the role may read: stored matches, then the server's. */
export const useSearchResults = (search) =>
    [
        useMatches('employees', search),
        useMatches('customers', search),
        useMatches('contacts', search),
        useMatches('deals', search),
        useMatches('invoices', search),
        useMatches('candidates', search),
    ].filter(Boolean);
