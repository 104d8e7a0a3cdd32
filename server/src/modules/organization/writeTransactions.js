// Every write is one transaction under a row lock, so its checks cannot race another write.
import pLimit from 'p-limit';

import { insertAuditEvents } from '../audit/audit.repository.js';
import { lockUser } from '../auth/users.repository.js';
import { enterOrganization } from './access.service.js';
import { lockOrganization } from './organizations.repository.js';

// One transaction holds an organization's row lock and the next waits for it. Further writes queue
// without a connection, or they could exhaust the pool and stall every other organization.
const MAX_TRANSACTIONS_PER_ORGANIZATION = 2;

const queuesByOrgId = new Map();

const runInOrganizationQueue = async (orgId, runTransaction) => {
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

/** Runs `runWrite`, then stores the audit events that it added for `context.organization`. */
export const runAudited = async (context, runWrite) => {
    const auditedContext = { ...context, auditEvents: [] };
    const result = await runWrite(auditedContext);
    await insertAuditEvents(auditedContext);
    return result;
};

export const runOrganizationWrite = (context, orgId, runWrite) =>
    runInOrganizationQueue(orgId, () =>
        context.database.runTransaction(async (database) => {
            const transactionContext = { ...context, database };
            // Lock in a statement of its own: READ COMMITTED takes one snapshot per statement.
            const [, memberContext] = await Promise.all([
                lockOrganization(transactionContext, orgId),
                enterOrganization(transactionContext, orgId),
            ]);
            return runAudited(memberContext, runWrite);
        }),
    );

export const runUserWrite = (context, runWrite) =>
    context.database.runTransaction(async (database) => {
        const transactionContext = { ...context, database };
        await lockUser(transactionContext);
        return runWrite(transactionContext);
    });
