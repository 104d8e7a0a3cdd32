// For each resource: `loadState` reads what its planner needs, `saveChanges` stores its plan, and
// `tableNames` are the tables that grow with each row. Of a table too large to read whole,
// `loadState` reads only the rows for the plan's `lookupKeys`.
import { buildReceivablesOverlapEntries } from '@firmstead/domain/imports/openingBalances';
import { omitFields, splitIntoChunks } from '@firmstead/domain/objects';
import {
    accountRepository,
    findChartOfAccounts,
    getSystemAccountIds,
} from '../accounting/accounts.repository.js';
import { rebuildCashFlows } from '../accounting/cashFlows.repository.js';
import { insertInvoiceLines, invoiceRepository } from '../accounting/invoices.repository.js';
import { reserveInvoiceNumbers } from '../accounting/invoices.service.js';
import { postJournalEntries } from '../accounting/ledger.service.js';
import { contactRepository } from '../crm/contacts.repository.js';
import { customerRepository } from '../crm/customers.repository.js';
import { employeeRepository } from '../hr/employees.repository.js';
import {
    discardQueryPlans,
    findAccountsWithUsage,
    findCustomerParties,
    findEmployeeNames,
    findTakenInvoiceNumbers,
    releaseAccountCodes,
    sumOpeningReceivables,
} from './imports.repository.js';

// Keeps a statement within PostgreSQL's 65,535 parameters, and lets other requests run in between.
const CHUNK_SIZE = 1_000;

const saveInChunks = async (context, saveRecords, records) => {
    for (const chunk of splitIntoChunks(records, CHUNK_SIZE)) {
        await discardQueryPlans(context);
        await saveRecords(context, chunk);
    }
};

const postOpeningEntries = async (context, entries) => {
    await saveInChunks(context, postJournalEntries, entries);
    const systemAccountIds = await getSystemAccountIds(context);
    const movements = await sumOpeningReceivables(context, systemAccountIds.receivables);
    await saveInChunks(
        context,
        postJournalEntries,
        buildReceivablesOverlapEntries(movements, systemAccountIds),
    );
};

const saveCustomers = async (context, { customers, contacts }) => {
    await saveInChunks(context, customerRepository.insertRecords, customers);
    await saveInChunks(context, contactRepository.insertRecords, contacts);
};

const saveAccounts = async (context, { newAccounts, accountUpdates, entries }) => {
    const listChangedAccounts = (fieldName) =>
        accountUpdates
            .filter(({ account, values }) => account[fieldName] !== values[fieldName])
            .map(({ account }) => account);

    await releaseAccountCodes(
        context,
        listChangedAccounts('code').map(({ id }) => id),
    );
    await saveInChunks(context, accountRepository.insertRecords, newAccounts);
    for (const { account, values } of accountUpdates) {
        await accountRepository.updateRecord(context, account, values);
    }
    if (listChangedAccounts('isCash').some(({ isUsed }) => isUsed)) {
        await rebuildCashFlows(context);
    }
    await postOpeningEntries(context, entries);
};

const insertInvoices = async (context, invoices) => {
    await invoiceRepository.insertRecords(
        context,
        invoices.map((invoice) => omitFields(invoice, ['lines'])),
    );
    await insertInvoiceLines(context, invoices);
};

const saveInvoices = async (context, { customers, invoices, entries, maxSequenceNumber }) => {
    await saveInChunks(context, customerRepository.insertRecords, customers);
    await saveInChunks(context, insertInvoices, invoices);
    await reserveInvoiceNumbers(context, maxSequenceNumber);
    await postOpeningEntries(context, entries);
};

export const IMPORTERS = {
    customers: {
        tableNames: ['customers', 'contacts'],
        loadState: async (context) => ({ customers: await findCustomerParties(context) }),
        saveChanges: saveCustomers,
    },
    employees: {
        tableNames: ['employees'],
        loadState: async (context) => ({ employees: await findEmployeeNames(context) }),
        saveChanges: (context, { employees }) =>
            saveInChunks(context, employeeRepository.insertRecords, employees),
    },
    accounts: {
        tableNames: ['accounts'],
        loadState: async (context) => ({
            accounts: await findAccountsWithUsage(context),
            systemAccountIds: await getSystemAccountIds(context),
        }),
        saveChanges: saveAccounts,
    },
    journal: {
        tableNames: ['journal_entries', 'journal_lines'],
        loadState: async (context) => ({ accounts: await findChartOfAccounts(context) }),
        saveChanges: (context, { entries }) => saveInChunks(context, postJournalEntries, entries),
    },
    invoices: {
        tableNames: ['customers', 'invoices', 'invoice_lines', 'journal_entries', 'journal_lines'],
        loadState: async (context, lookupKeys) => ({
            customers: await findCustomerParties(context),
            takenNumbers: await findTakenInvoiceNumbers(context, lookupKeys),
            systemAccountIds: await getSystemAccountIds(context),
        }),
        saveChanges: saveInvoices,
    },
};
