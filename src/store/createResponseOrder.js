/**
 * Keeps a slow response from replacing newer data. A read takes a sequence number when it is sent,
 * and a write when it is confirmed. For each key, the highest sequence number wins.
 */
export const createResponseOrder = () => {
    const sequenceByKey = new Map();
    let lastSequence = 0;

    const takeSequence = () => {
        lastSequence += 1;
        return lastSequence;
    };

    const hasLaterData = (key, sequence) => sequenceByKey.get(key) > sequence;

    /** Returns false when `key` already has data from a later sequence number. */
    const claimKey = (key, sequence) => {
        if (hasLaterData(key, sequence)) {
            return false;
        }
        sequenceByKey.set(key, sequence);
        return true;
    };

    return { takeSequence, hasLaterData, claimKey };
};
