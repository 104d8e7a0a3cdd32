import { sumField } from '@firmstead/domain/objects';
import { sumPostingsByAccount } from './ledger.repository.js';

/** A row is one account's own net balance on `to`, without its sub-accounts. */
export const getTrialBalance = async (context, { to = context.today }) => {
    const balances = await sumPostingsByAccount(context, { to });
    const rows = balances.map(({ netDebit, ...account }) => ({
        ...account,
        debit: Math.max(netDebit, 0),
        credit: Math.max(-netDebit, 0),
    }));
    return { to, rows, totalDebit: sumField(rows, 'debit'), totalCredit: sumField(rows, 'credit') };
};
