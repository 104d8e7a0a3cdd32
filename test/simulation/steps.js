// What can happen on a tablet. Each step receives (tablet, fixture). A step ignores the member's role,
// as an app does that has yet to learn of a role change.
import sql from 'sql-template-tag';

import { addCalendarDays } from '@firmstead/domain/dates';
import { ignoreRequestError, isTransientError } from '../../src/services/RequestError';
import { runCommand } from '../../src/store/commands.thunks';
import { loadAllPages } from '../../src/store/reads.thunks';
import { selectFailedWrites } from '../../src/store/writeQueue.slice';
import {
    createRecord,
    deleteRecord,
    retryWrite,
    updateRecord,
} from '../../src/store/writes.thunks';

export const SIMULATED_RESOURCES = [
    'customers',
    'invoices',
    'payments',
    'journal',
    'employees',
    'leave-requests',
];

const FIRST_MONDAY = '2027-03-01';
const MAX_COMMAND_ATTEMPTS = 3;

/** Builds a step that acts on a random record which the tablet shows, if one matches. */
const buildRecordStep = (resourceName, isMatch, runStep) => (tablet, fixture) => {
    const record = tablet.random.pickItem(tablet.getRecords(resourceName).filter(isMatch));
    return record && runStep(tablet, record, fixture);
};

const isAnyRecord = () => true;
const isDraft = ({ status }) => status === 'draft';
const isPending = ({ status }) => status === 'pending';
const isUnpaid = ({ status }) => status === 'issued' || status === 'partial';

/** Repeats `command` after a transient error, as a user does. Resolves to true once it succeeds. */
const repeatCommand = async (tablet, command) => {
    for (let attemptCount = 0; attemptCount < MAX_COMMAND_ATTEMPTS; attemptCount += 1) {
        try {
            await tablet.dispatch(runCommand(command));
            return true;
        } catch (error) {
            ignoreRequestError(error);
            if (!isTransientError(error)) {
                break;
            }
        }
    }
    return false;
};

const addCustomer = (tablet, fixture) =>
    tablet.dispatch(createRecord('customers', { name: `Customer ${fixture.takeUniqueNumber()}` }));

const renameCustomer = buildRecordStep('customers', isAnyRecord, (tablet, customer, fixture) =>
    tablet.dispatch(
        updateRecord('customers', customer, { name: `Renamed ${fixture.takeUniqueNumber()}` }),
    ),
);

const deleteCustomer = buildRecordStep('customers', isAnyRecord, (tablet, customer) =>
    tablet.dispatch(deleteRecord('customers', customer)),
);

const draftInvoice = buildRecordStep('customers', isAnyRecord, (tablet, customer) => {
    const lines = [{ desc: 'Cement', qty: 2, unitPrice: tablet.random.getInteger(2000, 9000) }];
    return tablet.dispatch(
        createRecord('invoices', { customerId: customer.id, lines, taxRate: 7.5 }),
    );
});

const issueInvoice = buildRecordStep('invoices', isDraft, (tablet, { id }) =>
    repeatCommand(tablet, { url: `/invoices/${id}/issue`, resourceName: 'invoices' }),
);

// Two such payments fit within the fixture's first invoice, and a third exceeds it.
const payInvoice = buildRecordStep('invoices', isUnpaid, async (tablet, { id }, fixture) => {
    const amount = 4000 + fixture.takeUniqueNumber();
    const command = {
        url: '/payments',
        targetId: id,
        body: { invoiceId: id, amount },
        resourceName: 'payments',
    };
    tablet.payments.push({ amount, isConfirmed: await repeatCommand(tablet, command) });
});

const draftEntry = (tablet, { accountIds }) => {
    const amount = tablet.random.getInteger(1, 100_000);
    const lines = [
        { accountId: accountIds.Rent, debit: amount, credit: 0 },
        { accountId: accountIds.Cash, debit: 0, credit: amount },
    ];
    return tablet.dispatch(createRecord('journal', { date: '2026-03-10', lines }));
};

const postEntry = buildRecordStep('journal', isDraft, (tablet, { id }) =>
    repeatCommand(tablet, { url: `/journal/${id}/post`, resourceName: 'journal' }),
);

// Every request is for the same employee and takes 3 of their 5 days, so approvals compete.
const requestLeave = (tablet, { employee, leaveType }) => {
    const start = addCalendarDays(FIRST_MONDAY, 7 * tablet.random.getInteger(0, 30));
    const end = addCalendarDays(start, 2);
    return tablet.dispatch(
        createRecord('leave-requests', {
            employeeId: employee.id,
            typeId: leaveType.id,
            start,
            end,
        }),
    );
};

const approveLeave = buildRecordStep('leave-requests', isPending, (tablet, request) =>
    tablet.dispatch(updateRecord('leave-requests', request, { status: 'approved' })),
);

const changeSalary = buildRecordStep('employees', isAnyRecord, (tablet, employee, fixture) =>
    tablet.dispatch(updateRecord('employees', employee, { salary: fixture.takeUniqueNumber() })),
);

const changeRole = (tablet, { members }) => {
    const { membership } = tablet.random.pickItem(members);
    const role = tablet.random.pickItem([
        'admin',
        'hr',
        'accountant',
        'sales',
        'executive',
        'employee',
    ]);
    return repeatCommand(tablet, {
        method: 'PATCH',
        url: `/memberships/${membership.id}`,
        body: { role },
    });
};

const retryFailedWrite = (tablet) => {
    const write = tablet.random.pickItem(selectFailedWrites(tablet.getState()));
    return write && tablet.dispatch(retryWrite(write));
};

const loadList = (tablet) =>
    tablet
        .dispatch(loadAllPages(tablet.random.pickItem(SIMULATED_RESOURCES), {}))
        .catch(ignoreRequestError);

const expireSessionToken = ({ member }, { database }) =>
    database.queryRows(sql`
        UPDATE token_pairs SET session_token_expires_at = now() - interval '1 second'
        WHERE session_id IN (SELECT id FROM sessions WHERE user_id = ${member.user.id})`);

const restartApp = async (tablet) => {
    tablet.killApp();
    await tablet.launchApp();
};

const QUEUED_WRITE_STEPS = [
    addCustomer,
    renameCustomer,
    deleteCustomer,
    draftInvoice,
    draftEntry,
    requestLeave,
    approveLeave,
    changeSalary,
];

const workOffline = async (tablet, fixture) => {
    tablet.setNetworkMode('offline');
    tablet.device.network.emitStatus(false);
    for (let writeCount = tablet.random.getInteger(2, 5); writeCount > 0; writeCount -= 1) {
        await tablet.random.pickItem(QUEUED_WRITE_STEPS)(tablet, fixture);
    }
    tablet.setNetworkMode('unreliable');
    tablet.device.network.emitStatus(true);
};

export const STEPS = [
    ...QUEUED_WRITE_STEPS,
    issueInvoice,
    payInvoice,
    postEntry,
    changeRole,
    retryFailedWrite,
    loadList,
    expireSessionToken,
    restartApp,
    workOffline,
];
