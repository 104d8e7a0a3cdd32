import { insertAuditEvents } from './audit.repository.js';

/** Runs `runWrite`, then stores the audit events that it added for `context.organization`. */
export const runAudited = async (context, runWrite) => {
    const auditedContext = { ...context, auditEvents: [] };
    const result = await runWrite(auditedContext);
    await insertAuditEvents(auditedContext);
    return result;
};
