// Creates accounting records through the API.
import { randomUUID } from 'node:crypto';

import { buildCreditLine, buildDebitLine } from '@firmstead/domain/accounting/postings';
import { postJournalEntries } from '../../server/src/modules/accounting/ledger.service.js';
import { runAudited } from '../../server/src/modules/audit/runAudited.js';
import { enterOrganization } from '../../server/src/modules/organization/access.service.js';
import { listItems, readBody } from './clients.js';

/** Returns an object from each account's name to its id. */
export const getAccountIds = async (client) => {
    const accounts = await listItems(client, '/accounts', { limit: 500 });
    return Object.fromEntries(accounts.map((account) => [account.name, account.id]));
};

/** Returns an object from each posted account's name to its debit minus its credit. */
export const getNetDebits = async (client, to = '2199-12-31') => {
    const { rows } = await readBody(client.get('/reports/trial-balance', { to }));
    return Object.fromEntries(rows.map((row) => [row.name, row.debit - row.credit]));
};

export const createCustomer = (client, fields) =>
    readBody(client.post('/customers', { name: `Customer ${randomUUID()}`, ...fields }));

export const createDraftInvoice = async (client, { total = 11000, ...fields } = {}) => {
    const customerId = fields.customerId ?? (await createCustomer(client)).id;
    const lines = [{ desc: 'Site survey', qty: 1, unitPrice: total }];
    return readBody(client.post('/invoices', { customerId, lines, ...fields }));
};

export const createIssuedInvoice = async (client, fields) => {
    const draft = await createDraftInvoice(client, fields);
    return readBody(client.post(`/invoices/${draft.id}/issue`));
};

export const createPayment = (client, invoice, fields) =>
    readBody(client.post('/payments', { invoiceId: invoice.id, ...fields }));

export const createDraftEntry = async (client, fields = {}) => {
    const { debitAccount = 'Rent', creditAccount = 'Cash', amount = 10000, ...entry } = fields;
    const accountIds = await getAccountIds(client);
    const lines = [
        { accountId: accountIds[debitAccount], debit: amount },
        { accountId: accountIds[creditAccount], credit: amount },
    ];
    return readBody(client.post('/journal', { date: '2026-03-10', lines, ...entry }));
};

export const createPostedEntry = async (client, fields) => {
    const draft = await createDraftEntry(client, fields);
    return readBody(client.post(`/journal/${draft.id}/post`));
};

export const createObligation = (client, fields) =>
    readBody(
        client.post('/obligations', { title: 'VAT return', dueDate: '2026-03-15', ...fields }),
    );

/** 2 × 50.00 at 10% tax: net 100.00, tax 10.00, total 110.00. */
export const createTaxedInvoice = (client, fields) =>
    createIssuedInvoice(client, {
        lines: [{ desc: 'Cement', qty: 2, unitPrice: 5000 }],
        taxRate: 10,
        ...fields,
    });

export const createCreditNote = (client, invoice, fields) =>
    readBody(client.post('/credit-notes', { invoiceId: invoice.id, ...fields }));

export const createBudget = async (
    client,
    { account = 'Rent', amount = 10000, ...fields } = {},
) => {
    const accountId = (await getAccountIds(client))[account];
    const monthly = Array(12).fill(amount);
    return readBody(client.post('/budgets', { fiscalYear: 2026, accountId, monthly, ...fields }));
};

export const getReport = (client, name, query) => readBody(client.get(`/reports/${name}`, query));

/** Posts Dr `debitAccount` / Cr Opening equity as an opening balance, through the ledger service. */
export const postOpeningBalance = async (client, { debitAccount, amount, ...fields }) => {
    const accountIds = await getAccountIds(client);
    const lines = [
        buildDebitLine(accountIds[debitAccount], amount),
        buildCreditLine(accountIds['Opening equity'], amount),
    ];
    return client.api.database.runTransaction(async (database) => {
        const userContext = { database, user: client.user, now: client.api.getNow() };
        return runAudited(await enterOrganization(userContext, client.organization.id), (context) =>
            postJournalEntries(context, [{ sourceType: 'opening', lines, ...fields }]),
        );
    });
};
