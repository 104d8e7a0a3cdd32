import sql from 'sql-template-tag';

import { prepareStatement } from '../../database/prepareStatement.js';

/** Adds `increments` ({ name: amount }) to the organization's counters; returns their new values. */
export const incrementCounters = async (context, increments) => {
    const rows = await context.database.queryRows(
        prepareStatement(sql`
        INSERT INTO counters (org_id, name, value)
        SELECT ${context.organization.id}, key, value::bigint
        FROM json_each_text(${JSON.stringify(increments)})
        ON CONFLICT (org_id, name) DO UPDATE SET value = counters.value + excluded.value
        RETURNING name, value`),
    );
    return Object.fromEntries(rows.map((row) => [row.name, row.value]));
};

/** Returns the next number of a document series, such as "INV-00042". */
export const allocateDocumentNumber = async (context, { counterName, prefix }) => {
    const counters = await incrementCounters(context, { [counterName]: 1 });
    return `${prefix}-${String(counters[counterName]).padStart(5, '0')}`;
};

/** Sets a counter to `minimumValue`, unless it is already higher. */
export const raiseCounter = (context, counterName, minimumValue) =>
    context.database.queryRows(sql`
        INSERT INTO counters (org_id, name, value)
        VALUES (${context.organization.id}, ${counterName}, ${minimumValue})
        ON CONFLICT (org_id, name) DO UPDATE SET value = greatest(counters.value, excluded.value)`);
