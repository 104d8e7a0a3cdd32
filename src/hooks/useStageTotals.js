import { filterRecords } from '@firmstead/domain/listQuery';
import { getResource } from '@firmstead/domain/resources';
import { calculateStageTotal } from '@firmstead/domain/stages';
import { selectListLoad, selectStoredRecords } from '../store/cache.slice';
import { getPrefetchKey } from '../store/reads.thunks';
import { useComputedResponse } from './useComputedResponse';
import { useFocusedSelector } from './useFocusedSelector';
import { useStoredRecords } from './useRecordList';

/**
 * `getTotal(stage)` returns the { count, value } of all records that match `query`, stored or not,
 * with pending writes applied. Until `isLoaded`, it covers only the stored records.
 */
export const useStageTotals = (resourceName, query) => {
    const { data, error, refreshData } = useComputedResponse(
        `/${resourceName}/stage-totals`,
        query,
    );
    const records = useStoredRecords(resourceName, query);
    const confirmedRecordsById = useFocusedSelector((state) =>
        selectStoredRecords(state, resourceName),
    );
    const confirmedRecords = filterRecords(
        getResource(resourceName),
        Object.values(confirmedRecordsById),
        query,
    );
    const prefetch = useFocusedSelector((state) =>
        selectListLoad(state, getPrefetchKey(resourceName)),
    );
    const isLoaded = Boolean(data || prefetch?.isComplete);

    const getTotal = (stage) =>
        calculateStageTotal(stage, { serverTotals: data?.items, confirmedRecords, records });
    return { getTotal, isLoaded, error: isLoaded ? undefined : error, refreshData };
};
