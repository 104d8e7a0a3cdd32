import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ignoreRequestError } from '../services/RequestError';
import { sendRequest } from '../store/requests.thunks';
import { buildUrl } from '../utils/urls';
import { useComputedResponse } from './useComputedResponse';
import { useSingleFlight } from './useSingleFlight';

/**
 * useComputedResponse for a response that pages with `rowsField` and `nextCursor`. It adds the
 * `rows` of every loaded page, `loadNextPage`, and `fetchAllRows`, which resolves to the rows of
 * every page without rendering them. Only the first page is stored for offline use.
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

    const fetchPage = async (pageCursor) => {
        const url = buildUrl(path, { ...query, cursor: pageCursor });
        return (await dispatch(sendRequest({ method: 'GET', url }))).data;
    };
    const appendPage = async () => setLoadedPages([...pages, await fetchPage(cursor)]);
    const loadNextPage = (visibleCount) => {
        if (cursor && visibleCount >= rows.length) {
            runTask(() => appendPage().catch(ignoreRequestError));
        }
    };
    const fetchAllRows = async () => {
        const allPages = [...pages];
        while (allPages.at(-1).nextCursor) {
            allPages.push(await fetchPage(allPages.at(-1).nextCursor));
        }
        return allPages.flatMap((page) => page[rowsField]);
    };

    return { ...response, rows, loadNextPage, fetchAllRows };
};
