import sql from 'sql-template-tag';

import { createTestOrganization } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';

const api = setUpTestApi();
let admin;

/** Locks the organization, sends writes, calls `runWhileLocked` once one waits, and unlocks. */
const sendBlockedWrites = async (writeCount, runWhileLocked) => {
    const { responses, result } = await api.database.runTransaction(async (database) => {
        const { pid } = await database.queryRow(sql`
            SELECT pg_backend_pid() AS pid FROM organizations
            WHERE id = ${admin.organization.id} FOR NO KEY UPDATE`);
        const pendingResponses = Promise.all(
            Array.from({ length: writeCount }, () => admin.post('/customers', { name: 'Delta' })),
        );
        await waitUntil(() =>
            api.database.queryRow(
                sql`SELECT FROM pg_stat_activity WHERE ${pid} = ANY(pg_blocking_pids(pid))`,
            ),
        );
        return { responses: pendingResponses, result: await runWhileLocked(database) };
    });
    return { responses: await responses, result };
};

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

test('a write that waited for the lock gets 403 if its role changed meanwhile', async () => {
    const { responses } = await sendBlockedWrites(1, (database) =>
        database.queryRows(
            sql`UPDATE memberships SET role = 'employee' WHERE org_id = ${admin.organization.id}`,
        ),
    );

    expect(responses[0].status).toBe(403);
});

test('more waiting writes than pooled connections do not block another organization', async () => {
    const otherAdmin = await createTestOrganization(api);

    const { result: otherResponse } = await sendBlockedWrites(30, () =>
        otherAdmin.post('/customers', { name: 'Lakeview' }),
    );

    expect(otherResponse.status).toBe(201);
});
