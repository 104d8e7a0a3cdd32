// Streams a table as CSV, one page of records at a time.
import { Readable } from 'node:stream';

import { convertToNormalBalance } from '@firmstead/domain/accounting/accounts';
import { buildNetDebitLine } from '@firmstead/domain/accounting/postings';
import { buildCsv, buildCsvLines } from '@firmstead/domain/csv';
import { buildExportCells } from '@firmstead/domain/exports/exportTables';
import { buildFileName } from '@firmstead/domain/fileNames';
import { MAX_PAGE_SIZE } from '@firmstead/domain/limits';
import { addFields, groupByField, indexByField } from '@firmstead/domain/objects';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { ContentResponse } from '../../http/responses.js';
import { findAccountsByIds } from '../accounting/accounts.repository.js';
import { listAuditEvents } from '../audit/audit.service.js';
import { RECORD_READERS } from '../recordReaders.js';
import { findCustomerContacts, findGoalTitles } from './exports.repository.js';

const READERS = {
    ...RECORD_READERS,
    'audit-events': { listRecords: listAuditEvents },
    organizations: { listRecords: (context) => ({ items: [context.organization] }) },
};

/** Adds the `accountCode` and `accountName` of the account in each row's `fieldName`. */
const addAccounts = async (context, rows, fieldName) => {
    const accountIds = [...new Set(rows.map((row) => row[fieldName]))];
    const accountsById = indexByField(await findAccountsByIds(context, accountIds), 'id');
    return rows.map((row) => {
        const account = accountsById.get(row[fieldName]);
        return addFields(row, { accountCode: account?.code, accountName: account?.name });
    });
};

const addBalanceSides = (account) => ({
    ...account,
    ...buildNetDebitLine(account.id, convertToNormalBalance(account.type, account.balance)),
});

const expandLines = (records) =>
    records.flatMap((record) => record.lines.map((line) => addFields(record, line)));

const expandContacts = async (context, customers) => {
    const contacts = await findCustomerContacts(
        context,
        customers.map(({ id }) => id),
    );
    const contactsByCustomerId = groupByField(contacts, 'customerId');
    return customers.flatMap((customer) =>
        (contactsByCustomerId.get(customer.id) ?? [{}]).map((contact) =>
            addFields(customer, contact),
        ),
    );
};

const addParentTitles = async (context, goals) => {
    const parentsById = indexByField(
        await findGoalTitles(
            context,
            goals.map(({ parentId }) => parentId),
        ),
        'id',
    );
    return goals.map((goal) => ({ ...goal, parentTitle: parentsById.get(goal.parentId)?.title }));
};

// `(context, records) => rows`, for each table whose rows are not simply its records.
const ROW_BUILDERS = {
    accounts: (context, accounts) =>
        addAccounts(context, accounts.map(addBalanceSides), 'parentId'),
    budgets: (context, budgets) => addAccounts(context, budgets, 'accountId'),
    customers: expandContacts,
    goals: addParentTitles,
    'invoice-lines': (context, invoices) => expandLines(invoices),
    journal: (context, entries) => addAccounts(context, expandLines(entries), 'accountId'),
    payments: (context, payments) => addAccounts(context, payments, 'depositAccountId'),
};

export async function* readPages(context, resourceName, query) {
    let cursor;
    do {
        const page = await READERS[resourceName].listRecords(context, {
            ...query,
            cursor,
            limit: MAX_PAGE_SIZE,
        });
        if (page.items.length > 0) {
            yield page.items;
        }
        cursor = page.nextCursor;
    } while (cursor);
}

async function* generateCsv(context, table, query) {
    const columns = table.columns.filter(
        ({ permission }) => !permission || hasRolePermission(context.membership, permission),
    );
    yield buildCsv([columns.map(({ title }) => title)]);
    for await (const records of readPages(context, table.resourceName, query)) {
        const rows = (await ROW_BUILDERS[table.name]?.(context, records)) ?? records;
        yield buildCsvLines(
            rows.map((row) => buildExportCells(columns, row, context.organization)),
        );
    }
}

export const createTableStream = (context, table, query = {}) =>
    Readable.from(generateCsv(context, table, query), { objectMode: false });

export const exportTable = async (context, table, query) => {
    // A query that the role may not make must fail before the response starts.
    await READERS[table.resourceName].listRecords(context, { ...query, limit: 1 });
    return new ContentResponse({
        contentType: 'text/csv',
        fileName: buildFileName(table.title, 'csv'),
        content: createTableStream(context, table, query),
    });
};
