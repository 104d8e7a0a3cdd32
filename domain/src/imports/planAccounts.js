// Merges a file's chart of accounts into the organization's, and posts its opening balances.
import { assertValidAccount } from '../accounting/accountRules.js';
import { accountResource } from '../accounting/accounts.js';
import { buildNetDebitLine } from '../accounting/postings.js';
import { MAX_TREE_DEPTH } from '../limits.js';
import { groupByKey, indexByField, pickFields } from '../objects.js';
import { completeDrafts, createDraft, parseAccountChoices } from './accountDrafts.js';
import {
    createCodeGenerator,
    findUnusedStarterAccounts,
    matchAccounts,
} from './accountMatching.js';
import { quoteCell } from './importReport.js';
import { planOpeningBalances } from './openingBalances.js';
import { buildMatchKey } from './recordMatching.js';

const pickAccountValues = (account) => pickFields(account, Object.keys(accountResource.fields));

const reportRepeatedRows = (rows, report) => {
    const groups = groupByKey(
        rows,
        (row) => row.code ?? buildMatchKey(row.name, row.type, row.parent),
    );
    for (const [firstRow, ...repeatedRows] of groups.values()) {
        for (const { rowNumber, code } of repeatedRows) {
            const field = code ? 'code' : 'name';
            report.addError(rowNumber, field, `Row ${firstRow.rowNumber} has the same ${field}.`);
        }
    }
};

/** The rules read only an account's ancestors and the holder of its code, so they get just those. */
const validateChart = (accounts, report) => {
    const accountsById = indexByField(accounts, 'id');
    const accountsByCode = groupByKey(accounts, ({ code }) => code);
    for (const account of accounts) {
        const lineage = [account];
        while (lineage.at(-1).parentId && lineage.length <= MAX_TREE_DEPTH) {
            lineage.push(accountsById.get(lineage.at(-1).parentId));
        }
        const relatedAccounts = [...new Set([...lineage, accountsByCode.get(account.code)[0]])];
        report.checkRule(account.row?.rowNumber ?? null, () =>
            assertValidAccount(account, relatedAccounts),
        );
    }
};

const warnOfRenamedAccounts = (accounts, report) => {
    for (const { row, storedAccount, code, name } of accounts) {
        if (code !== storedAccount.code || name !== storedAccount.name) {
            const message = `Your account ${storedAccount.code} ${quoteCell(storedAccount.name)} becomes ${code} ${quoteCell(name)}.`;
            report.addWarning(row?.rowNumber ?? null, null, message);
        }
    }
};

/** Returns the whole chart after the import: the accounts that no row describes, then the drafts. */
const buildChart = ({ rows, state, report, createId }) => {
    const unusedStarterAccounts = findUnusedStarterAccounts(state);
    const accountsByRow = matchAccounts(rows, state, unusedStarterAccounts);
    const matchedAccounts = new Set(accountsByRow.values());
    const otherAccounts = state.accounts.filter((account) => !matchedAccounts.has(account));
    const drafts = rows.map((row) => createDraft(row, accountsByRow.get(row), createId));

    const fileCodes = new Set(rows.map(({ code }) => code));
    const generateCode = createCodeGenerator(
        new Set([...fileCodes, ...state.accounts.map(({ code }) => code)]),
    );
    const releaseCode = (account) =>
        fileCodes.has(account.code) && unusedStarterAccounts.has(account)
            ? { ...account, storedAccount: account, code: generateCode(account.type) }
            : account;
    const assignCode = (draft) => ({ ...draft, code: draft.code ?? generateCode(draft.type) });
    return [
        ...otherAccounts.map(releaseCode),
        ...completeDrafts(drafts, otherAccounts, report).map(assignCode),
    ];
};

export const planAccounts = ({ rows, options, state, report, createId }) => {
    const accountRows = rows.map((row) => parseAccountChoices(row, report));
    reportRepeatedRows(accountRows, report);
    if (report.isBlocked()) {
        return {};
    }
    const accounts = buildChart({ rows: accountRows, state, report, createId });
    if (report.isBlocked()) {
        return {};
    }
    validateChart(accounts, report);

    const drafts = accounts.filter(({ row }) => row);
    const updatedAccounts = accounts.filter(({ storedAccount }) => storedAccount);
    warnOfRenamedAccounts(updatedAccounts, report);
    const date = options.openingDate ?? state.today;
    const { entries, netDebits } = planOpeningBalances({ drafts, date, state, report });

    return {
        recordCount: drafts.length,
        previewRows: [...drafts]
            .sort((first, second) => first.row.rowNumber - second.row.rowNumber)
            .map(({ id, code, name, type }) => {
                const { debit, credit } = buildNetDebitLine(id, netDebits.get(id));
                return { code, name, type, debit, credit };
            }),
        changes: {
            newAccounts: drafts
                .filter(({ storedAccount }) => !storedAccount)
                .map((draft) => ({ id: draft.id, ...pickAccountValues(draft) })),
            accountUpdates: updatedAccounts.map((account) => ({
                account: account.storedAccount,
                values: pickAccountValues(account),
            })),
            entries,
        },
    };
};
