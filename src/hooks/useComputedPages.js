import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ignoreRequestError } from '../services/RequestError';
import { sendRequest } from '../store/requests.thunks';
import { buildUrl } from '../utils/urls';
import { useComputedResponse } from './useComputedResponse';
import { useSingleFlight } from './useSingleFlight';

/**
 * useComputedResponse for a response that pages with `rowsField` and `nextCursor`. It adds the `rows` of
 * every loaded page, `isComplete` and `loadNextPage`. Only the first page is stored for offline use.
 */
export const useComputedPages = (path, query, rowsField = 'rows') => {
    const dispatch = useDispatch();
    const response = useComputedResponse(path, query);
    const [runTask] = useSingleFlight();
    const [loadedPages, setLoadedPages] = useState([]);

    // Later pages apply only while the first page is unchanged.
    const pages = isEqual(loadedPages[0], response.data)
        ? loadedPages
        : [response.data].filter(Boolean);
    const rows = pages.flatMap((page) => page[rowsField]);
    const cursor = pages.at(-1)?.nextCursor;

    const appendPage = async () => {
        const url = buildUrl(path, { ...query, cursor });
        const { data } = await dispatch(sendRequest({ method: 'GET', url }));
        setLoadedPages([...pages, data]);
    };
    const loadNextPage = (visibleCount) => {
        if (cursor && visibleCount >= rows.length) {
            runTask(() => appendPage().catch(ignoreRequestError));
        }
    };

    return { ...response, rows, isComplete: cursor === null, loadNextPage };
};
