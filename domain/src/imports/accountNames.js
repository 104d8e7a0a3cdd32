// What other accounting systems call accounts and their types.
import { indexByField } from '../objects.js';
import { normalizeHeading } from './headings.js';
import { quoteCell } from './importReport.js';
import { createLookup } from './recordMatching.js';

// The first match decides, so "Income tax payable" is a liability and "Cost of sales" an expense.
const TYPE_PATTERNS = [
    ['liability', /liabilit|payable|credit ?card|creditor|loan/i],
    ['asset', /asset|receivable|debtor|inventory|prepa|^(bank|cash)( accounts?)?$/i],
    ['equity', /equity|capital|retained/i],
    ['expense', /expens|expenditure|cost|cogs|overhead|depreciation/i],
    ['income', /income|revenue|sales|turnover/i],
];

const SYSTEM_ROLE_PATTERNS = [
    [
        'receivables',
        /^((trade)?(accounts?)?receivables?|(trade|sundry)?debtors(control(account)?)?|ar)$/,
    ],
    ['opening_equity', /^opening(balances?)?equity$/],
];

const CASH_PATTERN = /\b(cash|bank|checking|chequing|savings)\b/i;

/** Splits a name such as "Assets:Chase:Checking". */
export const splitAccountPath = (name) => name.split(':').map((segment) => segment.trim());

export const findAccountType = (text) =>
    TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];

export const findSystemRole = (name) => {
    const leafName = normalizeHeading(splitAccountPath(name).at(-1));
    return SYSTEM_ROLE_PATTERNS.find(([, pattern]) => pattern.test(leafName))?.[0];
};

export const isCashName = (name) => CASH_PATTERN.test(splitAccountPath(name).at(-1));

const normalizeAccountText = (text) =>
    splitAccountPath(text)
        .join(':')
        .replace(/ [·–-] /g, ' ');

/** Returns `(text) => accounts`, from the first of these that matches: code, name, both, tree path. */
export const createAccountLookup = (accounts) => {
    const accountsById = indexByField(accounts, 'id');
    const buildPath = ({ name, parentId }) =>
        parentId ? `${buildPath(accountsById.get(parentId))}:${name}` : name;
    const lookups = [
        ({ code }) => code,
        ({ name }) => name,
        ({ code, name }) => `${code} ${name}`,
        buildPath,
    ].map((getText) =>
        createLookup(
            accounts.map((account) => ({
                account,
                text: normalizeAccountText(getText(account) ?? ''),
            })),
            'text',
        ),
    );
    return (text) => {
        const normalizedText = normalizeAccountText(text);
        const findMatches = lookups.find((lookup) => lookup(normalizedText).length > 0);
        return findMatches?.(normalizedText).map(({ account }) => account) ?? [];
    };
};

/** Text for the user when `text` does not name exactly one account. */
export const describeAccountMismatch = (text, matches) =>
    matches.length === 0
        ? `No account is called ${quoteCell(text)}. Check the spelling, or add that account first.`
        : `Several accounts are called ${quoteCell(text)}. Use the account’s code.`;
