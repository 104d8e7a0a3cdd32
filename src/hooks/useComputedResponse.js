import { useSelector } from 'react-redux';

import { selectResponse } from '../store/cache.slice';
import { loadResponse } from '../store/reads.thunks';
import { buildUrl } from '../utils/urls';
import { useLoadState, useRead } from './useRead';

/**
 * Returns the stored response of a report or another computed GET at once, and loads the server's.
 * The result is { data, isLoading, error, isRefreshing, refreshData }.
 */
export const useComputedResponse = (path, query) => {
    const url = buildUrl(path, query);
    const response = useSelector((state) => selectResponse(state, url));
    const read = useRead(url, () => loadResponse(url));
    const loadState = useLoadState(read, {
        hasData: Boolean(response),
        loadedAt: response?.loadedAt,
    });
    return { ...loadState, data: response?.data };
};
