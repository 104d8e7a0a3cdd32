// A report line is { title, amounts, depth?, kind?, link? }. convertLineToRow makes it a table row.
import { buildAccountOutline, sumAmountColumns } from '@firmstead/domain/accounting/accountOutline';
import { ACCOUNT_TYPE_HEADINGS, getAccountTitle } from '@firmstead/domain/accounting/accounts';
import { createAmountCell } from '@firmstead/domain/csv';

export const ACCOUNT_COLUMN = { title: 'Account' };

export const buildAmountColumn = (title) => ({ title, isNumeric: true });

/** Each figure in this column opens its ledger for `from` through `to`. */
export const buildPeriodColumn = (title, { from, to }) => ({
    ...buildAmountColumn(title),
    period: { from, to },
});

export const buildLedgerLink = (accountId, { from, to }, includeSubaccounts) => ({
    routeName: 'AccountLedger',
    params: { selectedId: accountId, from, to, includeSubaccounts },
});

export const buildHeadingLine = (title) => ({ title, amounts: [], kind: 'heading' });

export const buildTotalLine = (title, amounts) => ({ title, amounts, kind: 'total' });

/** `rows` are report rows with `amounts`. `report` has `parentAccounts`, and the period to link to. */
export const buildAccountLines = (rows, report) =>
    buildAccountOutline(rows, report.parentAccounts).map(({ kind, account, amounts, depth }) => ({
        title: kind === 'subtotal' ? `Total ${account.name}` : getAccountTitle(account),
        amounts,
        depth,
        kind: kind === 'account' ? undefined : kind,
        link: buildLedgerLink(account.accountId, report, kind !== 'account'),
    }));

/** Indents `lines` between a heading and their total. A section without lines is omitted. */
export const buildSection = (title, lines, totalTitle = `Total ${title.toLowerCase()}`) => {
    const ownLines = lines.filter(({ kind }) => !kind);
    if (ownLines.length === 0) {
        return [];
    }
    return [
        buildHeadingLine(title),
        ...lines.map((line) => ({ ...line, depth: (line.depth ?? 0) + 1 })),
        buildTotalLine(totalTitle, sumAmountColumns(ownLines, ownLines[0].amounts.length)),
    ];
};

export const buildAccountTypeSection = (type, rows, report, extraLines = []) => {
    const typeRows = rows.filter((row) => row.type === type);
    return buildSection(ACCOUNT_TYPE_HEADINGS[type], [
        ...buildAccountLines(typeRows, report),
        ...extraLines,
    ]);
};

export const convertLineToRow = ({ title, amounts, ...row }) => ({
    ...row,
    cells: [title, ...amounts.map(createAmountCell)],
});
