// The only way into the ledger.
import { v7 as createId } from 'uuid';

import {
    assertEntryPostable,
    calculateEntryTotals,
    formatEntryNumber,
    journalResource,
} from '@firmstead/domain/accounting/journal';
import { buildReversalEntry } from '@firmstead/domain/accounting/postings';
import { addFields, pickFields, sumField } from '@firmstead/domain/objects';
import { addAuditEvent } from '../audit/auditEvents.js';
import { incrementCounters } from './counters.repository.js';
import { journalRepository } from './journal.repository.js';
import { insertPostedEntries } from './ledger.repository.js';

const completeEntry = (entry) =>
    addFields(entry, {
        id: entry.id ?? createId(),
        lines: entry.lines.filter((line) => line.debit !== 0 || line.credit !== 0),
        total: calculateEntryTotals(entry.lines).totalDebit,
    });

/**
 * Numbers and posts `inputs` in order, and returns them with `id`, `number` and `total`.
 * Each is { date, memo, lines, sourceType, sourceId?, invoiceId?, reversalOf?, id? }.
 * A line without an amount is omitted.
 */
export const postJournalEntries = async (context, inputs) => {
    inputs.forEach((input) => assertEntryPostable(input, context.organization.lockDate));
    const entries = inputs.map(completeEntry);

    // Reading postedAmount fails beyond Number.MAX_SAFE_INTEGER, which keeps every report exact.
    const { entryCount } = await incrementCounters(context, {
        entryCount: entries.length,
        postedAmount: sumField(entries, 'total'),
    });
    const firstNumber = entryCount - entries.length + 1;
    const numberedEntries = entries.map((entry, index) =>
        addFields(entry, { number: formatEntryNumber(firstNumber + index) }),
    );

    await insertPostedEntries(context, numberedEntries);
    for (const entry of numberedEntries) {
        const newValues = pickFields(entry, ['number', 'date', 'total']);
        addAuditEvent(context, journalResource, entry, { action: 'post', newValues });
    }
    return numberedEntries;
};

/** Posts the mirror of a posted `entry`, marks `entry` reversed, and returns the reversal. */
export const postReversal = async (context, entry, date) => {
    const [reversal] = await postJournalEntries(context, [
        buildReversalEntry(entry, { date, today: context.today }),
    ]);
    await journalRepository.updateRecord(context, entry, { status: 'reversed' });
    return reversal;
};
