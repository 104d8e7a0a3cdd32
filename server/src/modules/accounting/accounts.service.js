import { v7 as createId } from 'uuid';

import { assertValidAccount } from '@firmstead/domain/accounting/accountRules';
import {
    assertAccountNotArchived,
    getDefaultCashFlowCategory,
} from '@firmstead/domain/accounting/accounts';
import { getStarterAccounts } from '@firmstead/domain/accounting/starterCharts';
import { RuleViolationError } from '@firmstead/domain/errors';
import { createInvalidReferenceError } from '../../database/references.js';
import {
    accountRepository,
    findAccountsByIds,
    findChartOfAccounts,
    isAccountUsed,
} from './accounts.repository.js';
import { rebuildCashFlows } from './cashFlows.repository.js';

export const createStarterAccounts = (context) => {
    const accounts = getStarterAccounts(context.organization.industry);
    const idsByCode = new Map(accounts.map(({ code }) => [code, createId()]));
    const inputs = accounts.map(({ parentCode, ...account }) => ({
        ...account,
        id: idsByCode.get(account.code),
        parentId: idsByCode.get(parentCode),
    }));
    return accountRepository.insertRecords(context, inputs);
};

export const createAccount = async (context, input) => {
    const account = { cashFlowCategory: getDefaultCashFlowCategory(input.type), ...input };
    assertValidAccount(account, await findChartOfAccounts(context));
    return accountRepository.insertRecord(context, account);
};

const assertTypeChangeable = async (context, account) => {
    if (account.systemRole || (await isAccountUsed(context, account))) {
        throw new RuleViolationError(
            'account_type_fixed',
            `type of account ${account.id} is fixed once it is used`,
            {
                type: 'This account is in use, so its type can’t change.',
            },
        );
    }
};

export const updateAccount = async (context, account, changes) => {
    if (changes.type && changes.type !== account.type) {
        await assertTypeChangeable(context, account);
    }
    assertValidAccount({ ...account, ...changes }, await findChartOfAccounts(context));

    const updatedAccount = await accountRepository.updateRecord(context, account, changes);
    if (updatedAccount.isCash !== account.isCash && (await isAccountUsed(context, account))) {
        await rebuildCashFlows(context);
    }
    return updatedAccount;
};

/** `account` is undefined when the id at `fieldPath` matched none. */
export const assertAccountPostable = (account, fieldPath) => {
    if (!account) {
        throw createInvalidReferenceError(fieldPath);
    }
    assertAccountNotArchived(account, fieldPath);
};

export const getPostableAccount = async (context, input, fieldName) => {
    const [account] = await findAccountsByIds(context, [input[fieldName]]);
    assertAccountPostable(account, fieldName);
    return account;
};
