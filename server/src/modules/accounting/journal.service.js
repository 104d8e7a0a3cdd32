// Manual journal entries: draft, post and reverse.
import {
    assertEntryIsDraft,
    calculateEntryTotals,
    journalResource,
} from '@firmstead/domain/accounting/journal';
import { RuleViolationError } from '@firmstead/domain/errors';
import { indexByField } from '@firmstead/domain/objects';
import { addUpdateEvent } from '../audit/auditEvents.js';
import { findAccountsByIds } from './accounts.repository.js';
import { assertAccountPostable } from './accounts.service.js';
import {
    deleteDraftLines,
    deleteReplacedDraft,
    insertDraftLines,
    journalRepository,
} from './journal.repository.js';
import { postJournalEntries, postReversal } from './ledger.service.js';

const assertEntryReversible = (entry) => {
    if (entry.status !== 'posted') {
        throw new RuleViolationError(
            'entry_not_posted',
            `entry status is ${entry.status}, expected posted`,
            {
                status: 'Only a posted entry can be reversed, and only once.',
            },
        );
    }
    if (entry.invoiceId) {
        throw new RuleViolationError(
            'automatic_entry',
            `an entry with sourceType ${entry.sourceType} is reversed through its source`,
            {
                status: 'Reverse this entry from its invoice or payment.',
            },
        );
    }
};

const assertLineAccountsPostable = async (context, lines) => {
    const accountIds = lines.map((line) => line.accountId);
    const accountsById = indexByField(await findAccountsByIds(context, accountIds), 'id');
    accountIds.forEach((id, index) =>
        assertAccountPostable(accountsById.get(id), `lines.${index}.accountId`),
    );
};

export const createDraftEntry = async (context, { lines, ...fields }) => {
    await assertLineAccountsPostable(context, lines);
    const total = calculateEntryTotals(lines).totalDebit;
    const entry = await journalRepository.insertRecord(context, { ...fields, total });
    await insertDraftLines(context, entry, lines);
    return { ...entry, lines };
};

const replaceDraftLines = async (context, entry, lines) => {
    await assertLineAccountsPostable(context, lines);
    await deleteDraftLines(context, entry);
    await insertDraftLines(context, entry, lines);
    addUpdateEvent(context, journalResource, entry, { lines });
    return { ...entry, lines };
};

export const updateDraftEntry = async (context, entry, { lines, ...fields }) => {
    assertEntryIsDraft(entry);
    const draft = lines ? await replaceDraftLines(context, entry, lines) : entry;
    const total = calculateEntryTotals(draft.lines).totalDebit;
    return journalRepository.updateRecord(context, draft, { ...fields, total });
};

export const deleteDraftEntry = (context, entry) => {
    assertEntryIsDraft(entry);
    return journalRepository.deleteRecord(context, entry);
};

export const postDraftEntry = async (context, entry) => {
    assertEntryIsDraft(entry);
    await assertLineAccountsPostable(context, entry.lines);
    await deleteReplacedDraft(context, entry);
    await postJournalEntries(context, [entry]);
    return journalRepository.getRecord(context, entry.id);
};

export const reverseEntry = async (context, entry, { date }) => {
    assertEntryReversible(entry);
    const reversal = await postReversal(context, entry, date);
    return journalRepository.getRecord(context, reversal.id);
};
