import sql from 'sql-template-tag';

import { prepareStatement } from '../database/prepareStatement.js';

export const findStoredResponse = (context, key) =>
    context.database.queryRow(
        prepareStatement(sql`
        SELECT request_hash, access_scope, response_body FROM idempotency_keys
        WHERE user_id = ${context.user.id} AND key = ${key}`),
    );

/** Returns false when the key already exists. */
export const insertStoredResponse = async (
    context,
    { key, requestHash, accessScope, responseBody },
) => {
    const row = await context.database.queryRow(
        prepareStatement(sql`
        INSERT INTO idempotency_keys
            (user_id, org_id, key, request_hash, access_scope, response_body, created_at)
        VALUES (${context.user.id}, ${context.organization?.id}, ${key}, ${requestHash},
            ${accessScope}, ${JSON.stringify(responseBody)}, ${context.now})
        ON CONFLICT DO NOTHING RETURNING key`),
    );
    return Boolean(row);
};
