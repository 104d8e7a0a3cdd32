// Bounds on the device store. The write queue has none, because a write is never evicted.

export const MAX_RECORDS_PER_RESOURCE = 5_000;
// A resource may exceed its limit by this many records, so that not every new record sorts it.
export const EVICTION_MARGIN = 100;
export const MAX_STORED_RESPONSES = 100;
export const MAX_STORED_LIST_LOADS = 1_000;
