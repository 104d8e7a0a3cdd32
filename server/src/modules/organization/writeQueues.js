// Limits how many connections one organization's writes hold. Further writes queue without a
// connection, or they could exhaust the pool and stall every other organization.
import pLimit from 'p-limit';

const MAX_TRANSACTIONS_PER_ORGANIZATION = 3;

const queuesByOrgId = new Map();

export const runInOrganizationQueue = async (orgId, runTransaction) => {
    const queue = queuesByOrgId.get(orgId) ?? {
        limitConcurrency: pLimit(MAX_TRANSACTIONS_PER_ORGANIZATION),
        writeCount: 0,
    };
    queuesByOrgId.set(orgId, queue);
    queue.writeCount += 1;
    try {
        return await queue.limitConcurrency(runTransaction);
    } finally {
        queue.writeCount -= 1;
        if (queue.writeCount === 0) {
            queuesByOrgId.delete(orgId);
        }
    }
};
