// What must hold after a run. Each function returns the cases that break its invariant.
import isEqual from 'fast-deep-equal';
import sql from 'sql-template-tag';

import { pickFields } from '@firmstead/domain/objects';
import { restoreState } from '../../src/store/persistence';
import { selectFailedWrites } from '../../src/store/writeQueue.slice';
import { createClient } from '../support/clients';
import { findLedgerViolations } from '../support/ledgerViolations';
import { SIMULATED_RESOURCES } from './steps';

const ACTIONS_BY_METHOD = { POST: 'create', PATCH: 'update', DELETE: 'delete' };

// What another member's change, or a run of injected 502s, can cause. A duplicate cannot.
const EXPECTED_FAILURE_CODES = [
    'dependency_failed',
    'edit_conflict',
    'forbidden',
    'injected_fault',
    'invalid_reference',
    'not_found',
    'record_in_use',
    'leave_overlap',
    'leave_exceeds_balance',
];

// The audit trail has one event for each time that a change was applied.
const countApplications = (auditEvents, { method, recordId, body }) =>
    auditEvents.filter(
        (event) =>
            event.recordId === recordId &&
            event.action === ACTIONS_BY_METHOD[method] &&
            (method !== 'PATCH' ||
                isEqual(pickFields(event.newValues, Object.keys(body)), { ...body })),
    ).length;

/** An accepted write is applied exactly once, or is flagged and applied at most once. */
const findLostOrRepeatedWrites = (tablet, auditEvents) => {
    const flaggedIds = selectFailedWrites(tablet.getState()).map(({ id }) => id);
    return [...tablet.acceptedWrites.values()]
        .map((write) => ({ ...write, appliedCount: countApplications(auditEvents, write) }))
        .filter(({ id, appliedCount }) =>
            flaggedIds.includes(id) ? appliedCount > 1 : appliedCount !== 1,
        );
};

/** A payment is stored exactly once if the user saw it succeed, and otherwise at most once. */
const findLostOrRepeatedPayments = (tablet, storedPayments) =>
    tablet.payments.filter(({ amount, isConfirmed }) => {
        const storedCount = storedPayments.filter((payment) => payment.amount === amount).length;
        return isConfirmed ? storedCount !== 1 : storedCount > 1;
    });

const findUnexpectedFailures = (tablet) => [
    ...selectFailedWrites(tablet.getState()).filter(
        ({ error }) => !EXPECTED_FAILURE_CODES.includes(error.code),
    ),
    ...tablet.device.crashReporter.errors,
];

const serializeRecords = (records) => records.map((record) => JSON.stringify(record)).sort();

/** The tablet's disk holds exactly what the server now shows its member. A 403 shows nothing. */
const findDivergentLists = async ({ member, device }) => {
    const client = createClient(member.api, {
        ...member,
        tokens: await device.keychain.readTokens(),
    });
    const { cache } = restoreState(await device.storage.openStorage());
    const lists = await Promise.all(
        SIMULATED_RESOURCES.map(async (resourceName) => {
            const { status, body } = await client.get(`/${resourceName}`, { limit: 500 });
            const storedRecords = Object.values(cache).flatMap((collections) =>
                Object.values(collections[resourceName] ?? {}),
            );
            const expected = serializeRecords(status === 403 ? [] : body.items);
            return { resourceName, expected, actual: serializeRecords(storedRecords) };
        }),
    );
    return lists.filter(({ expected, actual }) => expected.join() !== actual.join());
};

const findOverdrawnLeave = ({ database, orgId, leaveType }) =>
    database.queryRows(sql`
        SELECT employee_id FROM leave_requests WHERE org_id = ${orgId} AND status = 'approved'
        GROUP BY employee_id HAVING sum(cardinality(working_dates)) > ${leaveType.annualDays}`);

const findOrganizationsWithoutAdmin = ({ database, orgId }) =>
    database.queryRows(sql`
        SELECT org_id FROM memberships WHERE org_id = ${orgId}
        GROUP BY org_id HAVING NOT bool_or(role = 'admin' AND status = 'active')`);

/** Returns the cases by invariant. An invariant that holds is omitted. */
export const findViolations = async ({ fixture, tablets }) => {
    const { database, orgId } = fixture;
    const auditEvents = await database.queryRows(
        sql`SELECT record_id, action, new_values FROM audit_events WHERE org_id = ${orgId}`,
    );
    const payments = await database.queryRows(
        sql`SELECT amount FROM payments WHERE org_id = ${orgId}`,
    );
    const violations = {
        lostOrRepeatedWrites: tablets.flatMap((tablet) =>
            findLostOrRepeatedWrites(tablet, auditEvents),
        ),
        lostOrRepeatedPayments: tablets.flatMap((tablet) =>
            findLostOrRepeatedPayments(tablet, payments),
        ),
        unexpectedFailures: tablets.flatMap(findUnexpectedFailures),
        divergentLists: (await Promise.all(tablets.map(findDivergentLists))).flat(),
        ledger: await findLedgerViolations(database, orgId),
        overdrawnLeave: await findOverdrawnLeave(fixture),
        organizationsWithoutAdmin: await findOrganizationsWithoutAdmin(fixture),
    };
    return Object.fromEntries(Object.entries(violations).filter(([, cases]) => cases.length > 0));
};
