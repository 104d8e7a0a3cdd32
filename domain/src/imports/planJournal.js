// Each row is one line of an entry. Entries with equal content are not duplicates.
import { assertAccountNotArchived, getAccountTitle } from '../accounting/accounts.js';
import {
    assertEntryPostable,
    calculateEntryTotals,
    journalResource,
} from '../accounting/journal.js';
import { buildNetDebitLine } from '../accounting/postings.js';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { formatPlainAmount } from '../money.js';
import { addFields, groupByKey, sumField } from '../objects.js';
import { parseInput } from '../validation.js';
import { createAccountLookup, describeAccountMismatch } from './accountNames.js';
import { buildMatchKey, joinTexts } from './recordMatching.js';

const getNetDebit = ({ debit = 0, credit = 0, amount = 0 }) =>
    debit || credit ? debit - credit : amount;

const getAmountField = (row) => ('debit' in row ? 'debit' : 'amount');

/** Printed journals give an entry's number and date on its first line only. */
const fillDownRows = (rows) => {
    let previousRow = {};
    return rows.map((row) => {
        const isSameEntry = row.reference
            ? row.reference === previousRow.reference
            : !row.date || row.date === previousRow.date;
        previousRow = isSameEntry
            ? addFields(row, {
                  reference: previousRow.reference,
                  date: row.date ?? previousRow.date,
              })
            : row;
        return previousRow;
    });
};

/** Without entry numbers, an entry ends at the row where its debits equal its credits. */
const splitWhenBalanced = (rows) => {
    const groups = [];
    let netDebit = 0;
    for (const row of rows) {
        if (groups.length === 0 || (netDebit === 0 && getNetDebit(row) !== 0)) {
            groups.push([]);
        }
        groups.at(-1).push(row);
        netDebit += getNetDebit(row);
    }
    return groups;
};

/** The date is part of the key, because many systems restart their entry numbers each year. */
const groupRowsByEntry = (rows) =>
    [...groupByKey(rows, ({ date, reference = '' }) => `${date} ${reference}`).values()].flatMap(
        (group) => (group[0].reference ? [group] : splitWhenBalanced(group)),
    );

const findRowAccount = (row, findAccounts, report) => {
    const field = row.accountCode ? 'accountCode' : 'account';
    const matches = findAccounts(row[field]);
    if (matches.length !== 1) {
        report.addError(row.rowNumber, field, describeAccountMismatch(row[field], matches));
        return undefined;
    }
    report.checkRule(row.rowNumber, () => assertAccountNotArchived(matches[0], field));
    return matches[0];
};

const buildMemo = (rows, report) => {
    const memoGroups = groupByKey(rows.map(({ memo }) => memo).filter(Boolean), buildMatchKey);
    const memos = [...memoGroups.values()].map(([firstMemo]) => firstMemo);
    const memo = joinTexts(memos, '; ');
    if (memo?.length > MAX_TEXT_LENGTH) {
        const message =
            'The memos of this entry’s lines are too long together, so only the first is kept.';
        report.addWarning(rows[0].rowNumber, 'memo', message);
        return memos[0];
    }
    return memo;
};

const validateEntry = (entry, rows, lockDate, report) => {
    const { rowNumber } = rows[0];
    const amountField = getAmountField(rows[0]);
    const { totalDebit, totalCredit } = calculateEntryTotals(entry.lines);
    const twoSidedRow = rows.find(({ debit, credit }) => debit && credit);
    if (twoSidedRow) {
        report.addError(twoSidedRow.rowNumber, 'credit', 'Enter a debit or a credit, not both.');
    } else if (!entry.date) {
        report.addError(rowNumber, 'date', 'Fill this in.');
    } else if (totalDebit !== totalCredit) {
        const message = `Debits must equal credits. The entry from this row to row ${rows.at(-1).rowNumber} has debits of ${formatPlainAmount(totalDebit)} and credits of ${formatPlainAmount(totalCredit)}.`;
        report.addError(rowNumber, amountField, message);
    } else if (entry.lines.every(({ accountId }) => accountId)) {
        report.checkRule(
            rowNumber,
            () => parseInput(journalResource.createSchema, entry),
            amountField,
        );
        report.checkRule(
            rowNumber,
            () => assertEntryPostable(entry, lockDate),
            totalDebit === 0 ? amountField : 'date',
        );
    }
};

const omitDraftRows = (rows, report) => {
    const isDraft = ({ status }) => /^draft$/i.test(status);
    for (const { rowNumber } of rows.filter(isDraft)) {
        report.addWarning(rowNumber, 'status', 'This is a draft, so it’s left out.');
    }
    return rows.filter((row) => !isDraft(row));
};

const warnOfReceivablesLines = (rows, report) => {
    const row = rows.find(({ storedAccount }) => storedAccount?.systemRole === 'receivables');
    if (row) {
        const message = `Lines on ${row.storedAccount.name} belong to no customer, and add to any unpaid invoices that you import.`;
        report.addWarning(row.rowNumber, 'account', message);
    }
};

export const planJournal = ({ rows, state, report }) => {
    const findAccounts = createAccountLookup(state.accounts);
    const lineRows = omitDraftRows(fillDownRows(rows), report).map((row) => {
        const storedAccount = findRowAccount(row, findAccounts, report);
        return addFields(row, {
            storedAccount,
            line: buildNetDebitLine(storedAccount?.id, getNetDebit(row)),
        });
    });
    warnOfReceivablesLines(lineRows, report);

    const entries = groupRowsByEntry(lineRows).map((entryRows) => {
        const entry = {
            date: entryRows[0].date,
            memo: buildMemo(entryRows, report),
            lines: entryRows.map(({ line }) => line),
        };
        validateEntry(entry, entryRows, state.organization.lockDate, report);
        return addFields(entry, { sourceType: 'manual' });
    });

    const previewRows = lineRows.map(({ date, memo, storedAccount, line }) => ({
        date,
        memo,
        account: storedAccount && getAccountTitle(storedAccount),
        debit: line.debit,
        credit: line.credit,
    }));
    return {
        recordCount: entries.length,
        totalAmount: sumField(previewRows, 'debit'),
        previewRows,
        changes: { entries },
    };
};
