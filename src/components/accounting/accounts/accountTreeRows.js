import { ACCOUNT_TYPE_HEADINGS, ACCOUNT_TYPES } from '@firmstead/domain/accounting/accounts';
import { flattenTree } from '@firmstead/domain/trees';

/** Returns the accounts of flattenTree under a { id, heading } row for each account type. */
export const buildAccountTreeRows = (accounts) =>
    ACCOUNT_TYPES.flatMap((type) => {
        const tree = flattenTree(accounts.filter((account) => account.type === type));
        return tree.length > 0 ? [{ id: type, heading: ACCOUNT_TYPE_HEADINGS[type] }, ...tree] : [];
    });
