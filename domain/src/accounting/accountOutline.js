// Arranges a report's rows by the account tree. A row has `accountId`, `code` and `parentId`.
import { groupByField, indexByField } from '../objects.js';

const compareCodes = (first, second) => (first.code < second.code ? -1 : 1);

/** Adds the `amounts` arrays of `rows`, column by column. */
export const sumAmountColumns = (rows, columnCount) =>
    Array.from({ length: columnCount }, (_, index) =>
        rows.reduce((total, { amounts }) => total + amounts[index], 0),
    );

/** Returns those of `accounts` that are an ancestor of any of `rows`. */
export const findAncestorAccounts = (rows, accounts) => {
    const accountsById = indexByField(accounts, 'accountId');
    const ancestors = new Set();
    for (const row of rows) {
        let parent = accountsById.get(row.parentId);
        while (parent) {
            ancestors.add(parent);
            parent = accountsById.get(parent.parentId);
        }
    }
    return [...ancestors];
};

const buildBranchLines = (account, childrenByParentId, depth) => {
    const ownLine = { kind: 'account', account, amounts: account.amounts, depth };
    const children = childrenByParentId.get(account.accountId);
    if (!children) {
        return [ownLine];
    }
    const innerLines = [
        ...(account.amounts ? [{ ...ownLine, depth: depth + 1 }] : []),
        ...children.flatMap((child) => buildBranchLines(child, childrenByParentId, depth + 1)),
    ];
    const accountLines = innerLines.filter(({ kind }) => kind === 'account');
    const amounts = sumAmountColumns(accountLines, accountLines[0].amounts.length);
    return [
        { kind: 'heading', account, amounts: [], depth },
        ...innerLines,
        { kind: 'subtotal', account, amounts, depth },
    ];
};

/**
 * Returns { kind, account, amounts, depth } lines for `rows`, whose `amounts` are each account's
 * own. A parent gives a 'heading', then its own and its descendants' lines, then a 'subtotal'.
 */
export const buildAccountOutline = (rows, parentAccounts) => {
    const ancestors = findAncestorAccounts(rows, parentAccounts);
    const accounts = [...indexByField([...ancestors, ...rows], 'accountId').values()];
    const childrenByParentId = groupByField(accounts.sort(compareCodes), 'parentId');
    const roots = childrenByParentId.get(null) ?? [];
    return roots.flatMap((root) => buildBranchLines(root, childrenByParentId, 0));
};
