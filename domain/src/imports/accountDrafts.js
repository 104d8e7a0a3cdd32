// Builds the account that each row describes. A draft is an account with its `row`, and with the
// `storedAccount` that it updates, if any.
import { CASH_FLOW_CATEGORY_LABELS, getDefaultCashFlowCategory } from '../accounting/accounts.js';
import { indexByField } from '../objects.js';
import {
    createAccountLookup,
    describeAccountMismatch,
    findAccountType,
    isCashName,
    splitAccountPath,
} from './accountNames.js';
import { quoteCell } from './importReport.js';
import { buildMatchKey, sortParentsFirst } from './recordMatching.js';

const TYPE_HINT = 'Enter asset, liability, equity, income or expense.';

/** Replaces the words in `type` and `cashFlowCategory` with their values, and keeps `typeText`. */
export const parseAccountChoices = (row, report) => {
    const type = row.type && findAccountType(row.type);
    if (row.type && !type) {
        report.addError(row.rowNumber, 'type', `${quoteCell(row.type)}: ${TYPE_HINT}`);
    }
    const cashFlowCategory = row.cashFlowCategory?.toLowerCase();
    if (cashFlowCategory && !Object.keys(CASH_FLOW_CATEGORY_LABELS).includes(cashFlowCategory)) {
        const message = `${quoteCell(row.cashFlowCategory)}: Enter operating, investing or financing.`;
        report.addError(row.rowNumber, 'cashFlowCategory', message);
    }
    return { ...row, type, typeText: row.type, cashFlowCategory };
};

/** A starter account whose code a row reuses under another name passes on none of its settings. */
const getInheritedValues = (row, storedAccount) =>
    storedAccount?.systemRole || buildMatchKey(storedAccount?.name) === buildMatchKey(row.name)
        ? storedAccount
        : {};

export const createDraft = (row, storedAccount, createId) => {
    const inheritedValues = getInheritedValues(row, storedAccount);
    return {
        ...inheritedValues,
        row,
        storedAccount,
        id: storedAccount?.id ?? createId(),
        code: row.code ?? inheritedValues.code,
        name: row.name,
        type: row.type ?? inheritedValues.type,
    };
};

const findParentId = ({ row, id, parentId }, findAccounts, report) => {
    const findOtherAccounts = (text) => findAccounts(text).filter((account) => account.id !== id);
    if (row.parent) {
        const matches = findOtherAccounts(row.parent);
        if (matches.length !== 1) {
            report.addError(row.rowNumber, 'parent', describeAccountMismatch(row.parent, matches));
        }
        return matches[0]?.id ?? null;
    }
    const hasParentColumn = 'parent' in row;
    if (hasParentColumn) {
        return null;
    }
    const [pathParent] = findOtherAccounts(splitAccountPath(row.name).slice(0, -1).join(':'));
    return pathParent?.id ?? parentId ?? null;
};

const findPathType = (name) => {
    const [rootName, ...otherNames] = splitAccountPath(name);
    const isTypeHeading = /^(assets?|liabilit(y|ies)|equity|income|revenues?|expenses?)$/i.test(
        rootName,
    );
    return isTypeHeading || otherNames.length > 0 ? findAccountType(rootName) : undefined;
};

const inferIsCash = ({ row, type }, report) => {
    const isCash = type === 'asset' && [row.name, row.typeText ?? ''].some(isCashName);
    if (isCash) {
        const message = `${quoteCell(row.name)} counts as cash or bank. You can change that on the account.`;
        report.addWarning(row.rowNumber, 'name', message);
    }
    return isCash;
};

const completeDraft = (draft, parent, report) => {
    const { row } = draft;
    const type = draft.type ?? parent?.type ?? findPathType(row.name);
    if (!type) {
        report.addError(row.rowNumber, 'type', `This account needs a type. ${TYPE_HINT}`);
    }
    const defaultCategory = /fixed/i.test(row.typeText)
        ? 'investing'
        : (parent?.cashFlowCategory ?? getDefaultCashFlowCategory(type));
    return {
        ...draft,
        type,
        archived: row.archived ?? draft.archived ?? false,
        isCash: row.isCash ?? draft.isCash ?? inferIsCash({ row, type }, report),
        cashFlowCategory: row.cashFlowCategory ?? draft.cashFlowCategory ?? defaultCategory,
    };
};

/** Adds each draft's parent and what follows from it. Parents precede their children in the result. */
export const completeDrafts = (drafts, otherAccounts, report) => {
    const findAccounts = createAccountLookup([...drafts, ...otherAccounts]);
    const linkedDrafts = drafts.map((draft) => ({
        ...draft,
        parentId: findParentId(draft, findAccounts, report),
    }));

    const accountsById = indexByField(otherAccounts, 'id');
    const sortedDrafts = sortParentsFirst(linkedDrafts, 'parentId');
    for (const draft of sortedDrafts) {
        accountsById.set(draft.id, completeDraft(draft, accountsById.get(draft.parentId), report));
    }
    for (const { row } of linkedDrafts.filter(({ id }) => !accountsById.has(id))) {
        report.addError(row.rowNumber, 'parent', 'The parents above this account form a loop.');
    }
    return sortedDrafts.map(({ id }) => accountsById.get(id));
};
