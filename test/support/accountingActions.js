// Every accounting write as a random action. The server may reject one with 422.
import fc from 'fast-check';

import { CASH_FLOW_CATEGORY_LABELS } from '@firmstead/domain/accounting/accounts';
import { addCalendarDays } from '@firmstead/domain/dates';
import { createCustomer, getAccountIds } from './accounting.js';
import { listItems } from './clients.js';

const FIRST_DATE = '2025-11-01';
const UNPAID = { status: 'issued,partial' };
const DRAFT = { status: 'draft' };

const ACCOUNT_NAMES = [
    'Cash',
    'Bank, savings',
    'Prepaid expenses',
    'Receivables',
    'Office equipment',
    'Tax payable',
    'Loans',
    'Owner’s capital',
    'Income',
    'Overheads',
    'Rent',
];

const buildEntry = ({ accountIds }, { date, accountNames, amount, secondAmount }) => ({
    date,
    lines: [
        { accountId: accountIds[accountNames[0]], debit: amount },
        { accountId: accountIds[accountNames[1]], debit: secondAmount },
        { accountId: accountIds[accountNames[2]], credit: amount + secondAmount },
    ],
});

const buildInvoice = ({ customers }, { date, index, amount, qty, taxRate }) => ({
    customerId: customers[index % customers.length].id,
    issueDate: date,
    dueDate: addCalendarDays(date, 14),
    taxRate,
    lines: [{ desc: 'Work', qty, unitPrice: amount }],
});

const buildSettlement = (invoice, { dayOffset, balancePercent }) => ({
    invoiceId: invoice.id,
    amount: Math.ceil((invoice.balance * balancePercent) / 100),
    date: addCalendarDays(invoice.issueDate, dayOffset),
});

/** Builds an action on one of the records that match `query`. Without a match it sends nothing. */
const buildRecordAction = (path, query, sendRequest) => async (fixture, input) => {
    const items = await listItems(fixture.client, path, { ...query, sort: 'createdAt' });
    const record = items[input.index % items.length];
    return record && sendRequest({ ...fixture, record, recordPath: `${path}/${record.id}` }, input);
};

const buildCommandAction = (path, verb) =>
    buildRecordAction(path, DRAFT, ({ client, recordPath }) =>
        client.post(`${recordPath}/${verb}`),
    );

const buildEditAction = (path, buildBody) =>
    buildRecordAction(path, DRAFT, (fixture, input) =>
        fixture.client.patch(fixture.recordPath, buildBody(fixture, input)),
    );

const buildDeleteAction = (path) =>
    buildRecordAction(path, DRAFT, ({ client, recordPath }) => client.delete(recordPath));

const buildReversalAction = (path, query, verb) =>
    buildRecordAction(path, query, ({ client, record, recordPath }, { dayOffset }) =>
        client.post(`${recordPath}/${verb}`, {
            date: addCalendarDays(record.date ?? record.issueDate, dayOffset),
        }),
    );

const buildSettlementAction = (path, fields) =>
    buildRecordAction('/invoices', UNPAID, ({ client, record }, input) =>
        client.post(path, { ...buildSettlement(record, input), ...fields }),
    );

export const ACCOUNTING_ACTIONS = {
    draftEntry: (fixture, input) => fixture.client.post('/journal', buildEntry(fixture, input)),
    editEntry: buildEditAction('/journal', buildEntry),
    deleteEntry: buildDeleteAction('/journal'),
    postEntry: buildCommandAction('/journal', 'post'),
    reverseEntry: buildReversalAction('/journal', { status: 'posted' }, 'reverse'),
    draftInvoice: (fixture, input) =>
        fixture.client.post('/invoices', buildInvoice(fixture, input)),
    editInvoice: buildEditAction('/invoices', buildInvoice),
    deleteInvoice: buildDeleteAction('/invoices'),
    issueInvoice: buildCommandAction('/invoices', 'issue'),
    voidInvoice: buildReversalAction('/invoices', { status: 'issued' }, 'void'),
    payInvoice: buildSettlementAction('/payments'),
    reversePayment: buildReversalAction('/payments', {}, 'reverse'),
    creditInvoice: buildSettlementAction('/credit-notes', { kind: 'credit' }),
    writeOffInvoice: buildSettlementAction('/credit-notes', { kind: 'write_off' }),
    reclassifyAccount: ({ client, accountIds }, { assetName, isCash, cashFlowCategory }) =>
        client.patch(`/accounts/${accountIds[assetName]}`, { isCash, cashFlowCategory }),
    createBudget: ({ client, accountIds }, { accountNames, amount }) =>
        client.post('/budgets', {
            fiscalYear: 2026,
            accountId: accountIds[accountNames[0]],
            monthly: Array(12).fill(amount),
        }),
    setLockDate: ({ client }, { dayOffset }) =>
        client.patch(`/organizations/${client.organization.id}`, {
            lockDate: addCalendarDays(FIRST_DATE, dayOffset),
        }),
};

// The actions that others depend on are more frequent. The default weight is 1.
const ACTION_WEIGHTS = {
    draftEntry: 4,
    postEntry: 3,
    reverseEntry: 2,
    draftInvoice: 4,
    issueInvoice: 3,
    payInvoice: 2,
};

export const dateArbitrary = fc.nat(240).map((dayCount) => addCalendarDays(FIRST_DATE, dayCount));

const amountArbitrary = fc.integer({ min: 1, max: 1_000_000 });

export const actionArbitrary = fc.record({
    name: fc.oneof(
        ...Object.keys(ACCOUNTING_ACTIONS).map((name) => ({
            arbitrary: fc.constant(name),
            weight: ACTION_WEIGHTS[name] ?? 1,
        })),
    ),
    index: fc.nat(1000),
    date: dateArbitrary,
    dayOffset: fc.integer({ min: -3, max: 45 }),
    amount: amountArbitrary,
    secondAmount: amountArbitrary,
    balancePercent: fc.constantFrom(7, 33, 50, 100, 101),
    qty: fc.constantFrom(1, 3, 0.3333, 18.73),
    taxRate: fc.constantFrom(0, 7.5, 15, 8.875),
    accountNames: fc.array(fc.constantFrom(...ACCOUNT_NAMES), { minLength: 3, maxLength: 3 }),
    assetName: fc.constantFrom('Bank, savings', 'Prepaid expenses'),
    isCash: fc.boolean(),
    cashFlowCategory: fc.constantFrom(...Object.keys(CASH_FLOW_CATEGORY_LABELS)),
});

/** Returns `runAction(action)`, which resolves to the response, or to undefined if none was sent. */
export const createActionRunner = async (client) => {
    const fixture = {
        client,
        accountIds: await getAccountIds(client),
        customers: [await createCustomer(client), await createCustomer(client)],
    };
    return (action) => ACCOUNTING_ACTIONS[action.name](fixture, action);
};
