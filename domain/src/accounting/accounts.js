import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    booleanSchema,
    buildEnumSchema,
    buildTextSchema,
    idSchema,
    nameSchema,
} from '../fields.js';
import { filterByBoolean, filterByEnum, filterById } from '../filters.js';

export const ACCOUNT_TYPE_LABELS = {
    asset: 'Asset',
    liability: 'Liability',
    equity: 'Equity',
    income: 'Income',
    expense: 'Expense',
};

export const ACCOUNT_TYPE_HEADINGS = {
    asset: 'Assets',
    liability: 'Liabilities',
    equity: 'Equity',
    income: 'Income',
    expense: 'Expenses',
};

export const ACCOUNT_TYPES = Object.keys(ACCOUNT_TYPE_LABELS);

export const CASH_FLOW_CATEGORY_LABELS = {
    operating: 'Operating',
    investing: 'Investing',
    financing: 'Financing',
};

export const getDefaultCashFlowCategory = (type) => (type === 'equity' ? 'financing' : 'operating');

/** Converts debit minus credit to the sign in which an account of `type` is normally positive. */
export const convertToNormalBalance = (type, netDebit) =>
    type === 'asset' || type === 'expense' ? netDebit : 0 - netDebit;

export const isProfitAndLossAccount = ({ type }) => type === 'income' || type === 'expense';

export const getAccountTitle = (account) => `${account.code} · ${account.name}`;

export const assertAccountNotArchived = (account, fieldPath) => {
    if (account.archived) {
        throw new RuleViolationError('account_archived', `account ${account.id} is archived`, {
            [fieldPath]: `${account.name} is archived. Choose another account.`,
        });
    }
};

export const accountResource = defineResource({
    name: 'accounts',
    label: 'Account',
    fields: {
        code: buildTextSchema(30).min(1, 'Fill this in.'),
        name: nameSchema,
        type: buildEnumSchema(ACCOUNT_TYPES),
        parentId: idSchema.nullish(),
        archived: booleanSchema,
        isCash: booleanSchema,
        cashFlowCategory: buildEnumSchema(Object.keys(CASH_FLOW_CATEGORY_LABELS)).optional(),
    },
    defaults: { archived: false, isCash: false, balance: 0 },
    readOnlyFields: ['systemRole', 'balance'],
    filters: {
        type: filterByEnum('type', ACCOUNT_TYPES),
        parentId: filterById('parentId'),
        archived: filterByBoolean('archived'),
        isCash: filterByBoolean('isCash'),
    },
    searchFields: ['code', 'name'],
    sortFields: { code: 'text', name: 'text' },
    defaultSort: 'code',
    prefetchCount: 5000,
    getTitle: getAccountTitle,
});
