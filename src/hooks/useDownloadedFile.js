import { downloadFile } from '../store/requests.thunks';
import { useLoadState, useRead } from './useRead';

/** Downloads `url` to the cache directory. The result is { uri, isLoading, error, refreshData }. */
export const useDownloadedFile = ({ url, name }) => {
    const read = useRead(url, () => downloadFile({ url, name }));
    return { ...useLoadState(read, { hasData: Boolean(read.result) }), uri: read.result };
};
