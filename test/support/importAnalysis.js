// Analyzes an import without a server, for an organization that has only its starter accounts.
import { randomUUID } from 'node:crypto';

import { getStarterAccounts } from '@firmstead/domain/accounting/starterCharts';
import { analyzeImport } from '@firmstead/domain/imports/analyzeImport';

const buildAccountId = (code) => `00000000-0000-0000-0000-00000000${code}`;

const STARTER_ACCOUNTS = getStarterAccounts('other').map(({ parentCode, ...account }) => ({
    id: buildAccountId(account.code),
    parentId: parentCode ? buildAccountId(parentCode) : null,
    archived: false,
    isCash: false,
    ...account,
}));

export const SYSTEM_ACCOUNT_IDS = Object.fromEntries(
    STARTER_ACCOUNTS.filter(({ systemRole }) => systemRole).map(({ id, systemRole }) => [
        systemRole,
        id,
    ]),
);

export const changeStarterAccount = (name, changes) =>
    STARTER_ACCOUNTS.map((account) =>
        account.name === name ? { ...account, ...changes } : account,
    );

/** Each of `lines` is a row whose cells are separated by "|". */
export const analyzeLines = (resourceName, lines, { state, ...options } = {}) => {
    const rows = lines
        .map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }))
        .filter(({ cells }) => cells.some(Boolean));
    const { summary, changes } = analyzeImport({
        resourceName,
        sheets: [{ rows }],
        options: { mapping: {}, ...options },
        state: {
            organization: { industry: 'other', country: 'BD' },
            membership: { role: 'admin' },
            today: '2027-01-08',
            customers: [],
            employees: [],
            takenNumbers: [],
            accounts: STARTER_ACCOUNTS,
            systemAccountIds: SYSTEM_ACCOUNT_IDS,
            ...state,
        },
        createId: randomUUID,
    });
    return { ...summary, ...changes };
};
