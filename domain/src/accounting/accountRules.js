// The rules that keep a chart of accounts consistent.
import { RuleViolationError } from '../errors.js';
import { assertValidParent } from '../trees.js';

const assertUniqueCode = (account, otherAccounts) => {
    const duplicate = otherAccounts.find(({ code }) => code === account.code);
    if (duplicate) {
        throw new RuleViolationError(
            'duplicate_account_code',
            `code "${account.code}" belongs to account ${duplicate.id}`,
            {
                code: `${duplicate.name} already has this code.`,
            },
        );
    }
};

const assertTypeMatchesTree = (account, otherAccounts) => {
    const parent = otherAccounts.find(({ id }) => id === account.parentId);
    if (parent && parent.type !== account.type) {
        throw new RuleViolationError(
            'parent_type_mismatch',
            `type ${account.type} differs from parent type ${parent.type}`,
            {
                parentId: 'Choose a parent of the same type.',
            },
        );
    }
    const child = otherAccounts.find(({ parentId }) => parentId && parentId === account.id);
    if (child && child.type !== account.type) {
        throw new RuleViolationError(
            'parent_type_mismatch',
            `type ${account.type} differs from child type ${child.type}`,
            {
                type: 'Move its sub-accounts before changing the type.',
            },
        );
    }
};

const assertValidFlags = (account) => {
    if (account.isCash && (account.type !== 'asset' || account.systemRole === 'receivables')) {
        throw new RuleViolationError(
            'invalid_cash_account',
            `isCash is true for type ${account.type}, systemRole ${account.systemRole}`,
            {
                isCash: 'Only an asset account that holds money can be cash or bank.',
            },
        );
    }
    if (account.systemRole === 'cash' && !account.isCash) {
        throw new RuleViolationError(
            'invalid_cash_account',
            'isCash is false for systemRole cash',
            {
                isCash: 'Payments go to this account, so it stays a cash account.',
            },
        );
    }
    if (account.systemRole && account.archived) {
        throw new RuleViolationError(
            'system_account',
            `account with systemRole ${account.systemRole} cannot be archived`,
            {
                archived: 'Invoices and payments post to this account, so it can’t be archived.',
            },
        );
    }
};

/** Checks a new or changed `account` against the organization's stored `accounts`. */
export const assertValidAccount = (account, accounts) => {
    const otherAccounts = accounts.filter(({ id }) => id !== account.id);
    assertUniqueCode(account, otherAccounts);
    assertValidParent(account, accounts);
    assertTypeMatchesTree(account, otherAccounts);
    assertValidFlags(account);
};
