// Decides which rows of a chart of accounts are accounts that the organization already has.
import { getStarterAccounts } from '../accounting/starterCharts.js';
import { findSystemRole } from './accountNames.js';
import { normalizeHeading } from './headings.js';
import { buildMatchKey, createLookup } from './recordMatching.js';

const FIRST_CODE_DIGITS = { asset: 1, liability: 2, equity: 3, income: 4, expense: 6 };

/** Returns the Set of starter accounts that nothing refers to yet. A file's codes override theirs. */
export const findUnusedStarterAccounts = ({ accounts, organization }) => {
    const starterNames = getStarterAccounts(organization.industry).map(({ name }) => name);
    return new Set(accounts.filter(({ name, isUsed }) => !isUsed && starterNames.includes(name)));
};

/** Returns `(type) => code`, which gives each free code of the type's range once. */
export const createCodeGenerator = (takenCodes) => {
    const lastSuffixes = {};
    return (type) => {
        let code;
        do {
            lastSuffixes[type] = (lastSuffixes[type] ?? 0) + 1;
            code = FIRST_CODE_DIGITS[type] + String(lastSuffixes[type]).padStart(3, '0');
        } while (takenCodes.has(code));
        return code;
    };
};

/** Each rule is `(row) => accounts`. They are in order of certainty. */
const createMatchRules = (rows, { accounts }, unusedStarterAccounts) => {
    const findByCode = createLookup(accounts, 'code');
    const findByName = createLookup(accounts, 'name');
    const findById = createLookup(accounts, 'id');
    const findChildren = createLookup(accounts, 'parentId');
    const fileCodes = new Set(rows.map(({ code }) => code));
    const systemAccounts = accounts.filter(({ systemRole }) => systemRole);

    const findByRole = (role = '') =>
        systemAccounts.filter(
            ({ systemRole }) => normalizeHeading(systemRole) === normalizeHeading(role),
        );
    const hasSameParent = (row, account) =>
        !row.parent ||
        findById(account.parentId).some(
            ({ code, name }) =>
                row.parent === code || buildMatchKey(row.parent) === buildMatchKey(name),
        );
    const isReplaceable = (account) =>
        unusedStarterAccounts.has(account) &&
        !account.systemRole &&
        findChildren(account.id).every(({ code }) => fileCodes.has(code));

    return [
        (row) => findByRole(row.systemRole),
        (row) => findByName(row.name).filter(({ code }) => code === row.code),
        (row) => findByName(row.name).filter((account) => !row.code && hasSameParent(row, account)),
        (row) => findByName(row.name).filter((account) => unusedStarterAccounts.has(account)),
        (row) => findByRole(findSystemRole(row.name)),
        (row) => findByRole(findSystemRole(row.typeText ?? '')),
        (row) => findByCode(row.code).filter(isReplaceable),
    ];
};

/** Returns a Map from a row to its stored account, which has the row's type and no other row. */
export const matchAccounts = (rows, state, unusedStarterAccounts) => {
    const accountsByRow = new Map();
    const matchedAccounts = new Set();
    for (const findCandidates of createMatchRules(rows, state, unusedStarterAccounts)) {
        for (const row of rows.filter((item) => !accountsByRow.has(item))) {
            const account = findCandidates(row).find(
                (candidate) =>
                    !matchedAccounts.has(candidate) &&
                    (row.type ?? candidate.type) === candidate.type,
            );
            if (account) {
                accountsByRow.set(row, account);
                matchedAccounts.add(account);
            }
        }
    }
    return accountsByRow;
};
