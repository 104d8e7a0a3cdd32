import { setTimeout as delay } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 100_000;
const POLL_INTERVAL_MS = 10;

export const waitUntil = async (isConditionMet) => {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await isConditionMet())) {
        if (Date.now() > deadline) {
            throw new Error(`condition not met within ${WAIT_TIMEOUT_MS} ms: ${isConditionMet}`);
        }
        await delay(POLL_INTERVAL_MS);
    }
};
