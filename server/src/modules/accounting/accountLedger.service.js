// One account's postings, newest first, each with the balance after it.
import * as z from 'zod';

import { convertToNormalBalance } from '@firmstead/domain/accounting/accounts';
import { addCalendarDays } from '@firmstead/domain/dates';
import { dateSchema, idSchema } from '@firmstead/domain/fields';
import { flattenSubtree } from '@firmstead/domain/trees';
import { decodeCursor, encodeCursor } from '../../database/listQuery.js';
import { accountRepository, findChartOfAccounts } from './accounts.repository.js';
import { findLedgerLines, sumNetDebit, sumNetDebitThroughLine } from './ledger.repository.js';
import { getReportPeriod } from './reportRows.service.js';

const MAX_SMALLINT = 32_767;

const cursorSchema = z.object({
    date: dateSchema,
    entryId: idSchema,
    lineIndex: z.int().min(0).max(MAX_SMALLINT),
});

const addRunningBalances = async (context, { account, accountIds, lines }) => {
    if (lines.length === 0) {
        return [];
    }
    let netDebit = await sumNetDebitThroughLine(context, accountIds, lines[0]);
    return lines.map((line) => {
        const balance = convertToNormalBalance(account.type, netDebit);
        netDebit -= line.debit - line.credit;
        return { ...line, balance };
    });
};

export const getAccountLedger = async (context, query) => {
    const { accountId, includeSubaccounts, cursor, limit } = query;
    const period = getReportPeriod(context, query);
    const account = await accountRepository.getRecord(context, accountId);
    const accountIds = includeSubaccounts
        ? flattenSubtree(await findChartOfAccounts(context), accountId).map(({ id }) => id)
        : [accountId];
    const getBalance = async (date) =>
        convertToNormalBalance(account.type, await sumNetDebit(context, accountIds, date));

    const foundLines = await findLedgerLines(context, accountIds, {
        ...period,
        beforeLine: cursor ? decodeCursor(cursor, cursorSchema) : undefined,
        limit: limit + 1,
    });
    const lines = foundLines.slice(0, limit);
    const hasNextPage = foundLines.length > limit;
    return {
        ...period,
        openingBalance: await getBalance(addCalendarDays(period.from, -1)),
        closingBalance: await getBalance(period.to),
        rows: await addRunningBalances(context, { account, accountIds, lines }),
        nextCursor: hasNextPage ? encodeCursor(cursorSchema.parse(lines.at(-1))) : null,
    };
};
