import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 1_000;

/** Caches the results of a pure `(text) => value` for the most recently used texts. */
export const memoizeByText = (computeValue) => {
    const cache = new LRUCache({ max: MAX_ENTRY_COUNT, memoMethod: (text) => computeValue(text) });
    return (text) => cache.memo(text);
};
