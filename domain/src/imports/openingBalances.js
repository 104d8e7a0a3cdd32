// Opening amounts post against opening equity, in entries with sourceType 'opening'.
import { convertToNormalBalance } from '../accounting/accounts.js';
import { assertEntryPostable } from '../accounting/journal.js';
import { buildNetDebitLine } from '../accounting/postings.js';
import { MAX_LINE_COUNT } from '../limits.js';
import { splitIntoChunks, sumField } from '../objects.js';
import { quoteCell } from './importReport.js';

/** `balances` are { accountId, netDebit }. The last line balances them on opening equity. */
export const buildOpeningEntry = (fields, balances, systemAccountIds) => ({
    ...fields,
    sourceType: 'opening',
    lines: [
        ...balances.map(({ accountId, netDebit }) => buildNetDebitLine(accountId, netDebit)),
        buildNetDebitLine(systemAccountIds.opening_equity, -sumField(balances, 'netDebit')),
    ],
});

/** Some systems write every credit balance as negative. Mostly negative ones suggest that. */
const chooseBalanceSign = (drafts, report) => {
    const creditDrafts = drafts.filter(
        ({ row, type }) => row.openingBalance && convertToNormalBalance(type, 1) < 0,
    );
    const negativeDrafts = creditDrafts.filter(({ row }) => row.openingBalance < 0);
    if (negativeDrafts.length * 2 <= creditDrafts.length) {
        return 'normal';
    }
    return report.askQuestion(
        'balanceSign',
        `The balance of ${quoteCell(negativeDrafts[0].name)} is negative. What does that mean?`,
        {
            debit: 'Every credit balance in this file is negative',
            normal: 'This account has a debit balance',
        },
    );
};

const getNetDebit = ({ row, type }, balanceSign) => {
    if (row.debit || row.credit) {
        return (row.debit ?? 0) - (row.credit ?? 0);
    }
    const balance = row.openingBalance ?? 0;
    // The conversion between a net debit and a normal balance is its own inverse.
    return balanceSign === 'debit' ? balance : convertToNormalBalance(type, balance);
};

const warnOfUnknownReceivables = (balances, state, report) => {
    const receivables = state.accounts.find(({ systemRole }) => systemRole === 'receivables');
    const hasCandidate = balances.some(({ draft }) => draft.type === 'asset' && !draft.isCash);
    if (hasCandidate && !balances.some(({ accountId }) => accountId === receivables.id)) {
        const message = `If one of these accounts holds what customers owe, name it ${quoteCell(receivables.name)}, so that unpaid invoices aren’t counted twice.`;
        report.addWarning(null, null, message);
    }
};

/** Returns the `entries` that post the balances of `drafts`, and `netDebits`, a Map by account id. */
export const planOpeningBalances = ({ drafts, date, state, report }) => {
    const balanceSign = chooseBalanceSign(drafts, report);
    const netDebits = new Map(drafts.map((draft) => [draft.id, getNetDebit(draft, balanceSign)]));
    const balances = drafts
        .filter(({ id, systemRole }) => netDebits.get(id) !== 0 && systemRole !== 'opening_equity')
        .map((draft) => ({ draft, accountId: draft.id, netDebit: netDebits.get(draft.id) }));

    for (const { draft } of balances.filter(
        (item) => item.draft.storedAccount?.hasOpeningBalance,
    )) {
        report.addError(
            draft.row.rowNumber,
            ['debit', 'credit', 'openingBalance'].find((name) => draft.row[name]),
            'This account already has an opening balance. Empty this cell, or reverse that journal entry first.',
        );
    }
    warnOfUnknownReceivables(balances, state, report);

    const entries = splitIntoChunks(balances, MAX_LINE_COUNT - 1).map((chunk) =>
        buildOpeningEntry({ date, memo: 'Opening balances' }, chunk, state.systemAccountIds),
    );
    entries.forEach((entry) =>
        report.checkRule(null, () => assertEntryPostable(entry, state.organization.lockDate)),
    );
    return { entries, netDebits };
};

/**
 * Receivables' opening balance and the imported invoices describe the same debts. Returns the entries
 * that cancel their overlap, so that on every date the account holds the larger of the two.
 * `movements` are { date, statedAmount, invoicedAmount, cancelledAmount }, in date order.
 */
export const buildReceivablesOverlapEntries = (movements, systemAccountIds) => {
    const entries = [];
    let statedTotal = 0;
    let invoicedTotal = 0;
    let previousOverlap = 0;
    for (const { date, statedAmount, invoicedAmount, cancelledAmount } of movements) {
        statedTotal += statedAmount;
        invoicedTotal += invoicedAmount;
        const overlap = Math.max(0, Math.min(statedTotal, invoicedTotal));
        const uncancelledAmount = overlap - previousOverlap - cancelledAmount;
        previousOverlap = overlap;
        if (uncancelledAmount !== 0) {
            const accountId = systemAccountIds.receivables;
            const fields = {
                date,
                memo: 'Opening receivables replaced by imported invoices',
                sourceId: accountId,
            };
            entries.push(
                buildOpeningEntry(
                    fields,
                    [{ accountId, netDebit: -uncancelledAmount }],
                    systemAccountIds,
                ),
            );
        }
    }
    return entries;
};
