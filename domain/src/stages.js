// What deals and candidates share: each is in one `stage` of a board.
import { DEFAULT_PAGE_SIZE } from './limits.js';

const EMPTY_TOTAL = { count: 0, value: 0 };

/** Returns the `stageChangedAt` of `record` once `changes` are applied at `now`. */
export const getStageChangedAt = (record, changes, now) =>
    changes.stage ? now : (record.stageChangedAt ?? now);

const sumStage = (records, stage) =>
    records
        .filter((record) => record.stage === stage)
        .reduce(
            (total, { value = 0 }) => ({ count: total.count + 1, value: total.value + value }),
            EMPTY_TOTAL,
        );

/**
 * Returns the { count, value } of `stage`. `records` are `confirmedRecords` with pending writes
 * applied. A stage of at most one page is fully stored; a longer one starts from `serverTotals`.
 */
export const calculateStageTotal = (stage, { serverTotals = [], confirmedRecords, records }) => {
    const storedTotal = sumStage(records, stage);
    const serverTotal = { ...EMPTY_TOTAL, ...serverTotals.find((total) => total.stage === stage) };
    if (serverTotal.count <= DEFAULT_PAGE_SIZE) {
        return storedTotal;
    }
    const confirmedTotal = sumStage(confirmedRecords, stage);
    return {
        count: serverTotal.count + storedTotal.count - confirmedTotal.count,
        value: serverTotal.value + storedTotal.value - confirmedTotal.value,
    };
};
