// An account's ledger and a customer's statement both list movements of
// { date, reference, description, debit, credit, balance }.
import { CREDIT_NOTE_KIND_LABELS } from '@firmstead/domain/accounting/creditNotes';
import { createAmountCell } from '@firmstead/domain/csv';
import { formatDate } from '../../utils/dateDisplay';
import { buildAmountColumn } from './reportLines';

export const LEDGER_SIDE_TITLES = ['Debit', 'Credit'];
export const STATEMENT_SIDE_TITLES = ['Charges', 'Credits'];

const STATEMENT_ROW_TYPES = {
    invoice: { label: 'Invoice', resourceName: 'invoices' },
    void: { label: 'Invoice voided', resourceName: 'invoices' },
    payment: { label: 'Payment', resourceName: 'payments' },
    payment_reversal: { label: 'Payment reversed', resourceName: 'payments' },
    credit: { label: CREDIT_NOTE_KIND_LABELS.credit, resourceName: 'credit-notes' },
    write_off: { label: CREDIT_NOTE_KIND_LABELS.write_off, resourceName: 'credit-notes' },
};

export const convertLedgerRowToMovement = (row) => ({
    ...row,
    id: `${row.entryId}/${row.lineIndex}`,
    reference: row.entryNumber,
    description: row.memo ?? 'No memo',
    resourceName: 'journal',
    recordId: row.entryId,
});

export const convertStatementRowToMovement = (row) => {
    const { label, resourceName } = STATEMENT_ROW_TYPES[row.type];
    const detail = row.type === 'invoice' ? `due ${formatDate(row.dueDate)}` : row.reference;
    return {
        ...row,
        id: `${row.type}/${row.sourceId}`,
        reference: row.invoiceNumber,
        description: detail ? `${label}, ${detail}` : label,
        debit: Math.max(row.amount, 0),
        credit: Math.max(-row.amount, 0),
        resourceName,
        recordId: row.sourceId,
    };
};

const convertMovementToRow = ({ date, reference, description, debit, credit, balance }) => ({
    cells: [
        formatDate(date),
        reference,
        description,
        ...[debit || null, credit || null, balance].map(createAmountCell),
    ],
});

const buildBalanceRow = (title, balance, kind) => ({
    kind,
    cells: [null, null, title, null, null, createAmountCell(balance)],
});

/** Returns { columns, rows }. `movements` are oldest first. */
export const buildRunningBalanceTable = (
    { openingBalance, closingBalance },
    movements,
    sideTitles,
) => ({
    columns: [
        { title: 'Date', isUnbroken: true },
        { title: 'Reference', isUnbroken: true },
        { title: 'Details' },
        ...[...sideTitles, 'Balance'].map(buildAmountColumn),
    ],
    rows: [
        buildBalanceRow('Opening balance', openingBalance, 'subtotal'),
        ...movements.map(convertMovementToRow),
        buildBalanceRow('Closing balance', closingBalance, 'total'),
    ],
});
