// The steps that reports share. A report row names its account by `accountId`.
import { findAncestorAccounts } from '@firmstead/domain/accounting/accountOutline';
import { convertToNormalBalance } from '@firmstead/domain/accounting/accounts';
import { resolvePeriod } from '@firmstead/domain/accounting/reportPeriods';
import { addCalendarDays } from '@firmstead/domain/dates';
import { indexByField } from '@firmstead/domain/objects';
import { findChartOfAccounts } from './accounts.repository.js';
import { sumNetDebit, sumOpeningPostings, sumPostingsByAccount } from './ledger.repository.js';

const findReportAccounts = async (context) =>
    (await findChartOfAccounts(context)).map(({ id, code, name, type, parentId }) => ({
        accountId: id,
        code,
        name,
        type,
        parentId,
    }));

export const getReportPeriod = (context, query) =>
    resolvePeriod(query, context.today, context.organization.fiscalStartMonth);

/** Returns the ancestors of `rows`, which a client needs for subtotals. */
export const findParentAccounts = async (context, rows) =>
    findAncestorAccounts(rows, await findReportAccounts(context));

/** Returns every account with `amounts`: its own postings in each period, in its normal sign. */
export const sumAccountsByPeriod = async (context, periods) => {
    const postingsByPeriod = [];
    for (const period of periods) {
        postingsByPeriod.push(
            indexByField(await sumPostingsByAccount(context, period), 'accountId'),
        );
    }
    return (await findReportAccounts(context)).map((account) => ({
        ...account,
        amounts: postingsByPeriod.map((postings) =>
            convertToNormalBalance(account.type, postings.get(account.accountId)?.netDebit ?? 0),
        ),
    }));
};

/** Returns the net debit of `accountIds` before `period`, plus opening balances dated inside it. */
export const sumOpeningNetDebit = async (context, accountIds, period) =>
    (await sumNetDebit(context, accountIds, addCalendarDays(period.from, -1))) +
    (await sumOpeningPostings(context, accountIds, period));
