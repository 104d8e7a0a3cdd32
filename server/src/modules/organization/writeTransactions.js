// Every write is one transaction under a row lock, so its checks cannot race another write.
import AsyncLock from 'async-lock';

import { insertAuditEvents } from '../audit/audit.repository.js';
import { lockUser } from '../auth/users.repository.js';
import { enterOrganization } from './access.service.js';
import { lockOrganization } from './organizations.repository.js';

// Writes to one organization queue here without a connection. Otherwise those blocked on one row
// lock could exhaust the pool and stall every other organization.
const organizationMutex = new AsyncLock({ maxPending: Infinity });

/** Runs `runWrite`, then stores the audit events that it added for `context.organization`. */
export const runAudited = async (context, runWrite) => {
    const auditedContext = { ...context, auditEvents: [] };
    const result = await runWrite(auditedContext);
    await insertAuditEvents(auditedContext);
    return result;
};

export const runOrganizationWrite = (context, orgId, runWrite) =>
    organizationMutex.acquire(orgId, () =>
        context.database.runTransaction(async (database) => {
            const transactionContext = { ...context, database };
            // Lock in a statement of its own: READ COMMITTED takes one snapshot per statement.
            await lockOrganization(transactionContext, orgId);
            return runAudited(await enterOrganization(transactionContext, orgId), runWrite);
        }),
    );

export const runUserWrite = (context, runWrite) =>
    context.database.runTransaction(async (database) => {
        const transactionContext = { ...context, database };
        await lockUser(transactionContext);
        return runWrite(transactionContext);
    });
