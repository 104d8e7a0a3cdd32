// How the writes in the queue depend on each other.
import isEqual from 'fast-deep-equal';

export const DEPENDENCY_FAILED = 'dependency_failed';

/** Whether `write` changes or refers to the record that the earlier `createWrite` creates. */
export const dependsOnWrite = (write, createWrite) =>
    createWrite.method === 'POST' &&
    createWrite.sequence < write.sequence &&
    JSON.stringify([write.recordId, write.body]).includes(createWrite.recordId);

/** Returns the `writes` that depend on `rootWrite`, directly or through each other. */
export const findDependentWrites = (rootWrite, writes) => {
    const dependentWrites = [];
    for (const write of writes) {
        if ([rootWrite, ...dependentWrites].some((earlier) => dependsOnWrite(write, earlier))) {
            dependentWrites.push(write);
        }
    }
    return dependentWrites;
};

/**
 * The server normalizes values and fills in defaults. Returns the unsent later edits of `record`
 * with those stored values as their previousValues, so they do not conflict with `confirmedWrite`.
 */
export const rebaseLaterEdits = (confirmedWrite, record, writes) => {
    const { method, body, recordId, sequence } = confirmedWrite;
    const isValueFromWrite = (name, value) =>
        (method === 'POST' || name in body) && isEqual(value, body[name] ?? null);
    const rebaseEntry = ([name, value]) => [
        name,
        isValueFromWrite(name, value) ? record[name] : value,
    ];
    return writes
        .filter((write) => write.recordId === recordId && write.sequence > sequence)
        .filter((write) => write.method === 'PATCH' && write.attemptCount === 0)
        .map((write) => ({
            ...write,
            previousValues: Object.fromEntries(
                Object.entries(write.previousValues).map(rebaseEntry),
            ),
        }));
};
