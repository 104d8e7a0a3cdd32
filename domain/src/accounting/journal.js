import * as z from 'zod';

import { formatLongDate } from '../dates.js';
import { defineResource } from '../defineResource.js';
import { RuleViolationError } from '../errors.js';
import {
    allowBlank,
    dateSchema,
    idSchema,
    nonNegativeAmountSchema,
    textSchema,
} from '../fields.js';
import { filterByEnum, filterById, filterByMaximum, filterByMinimum } from '../filters.js';
import { MAX_AMOUNT, MAX_LINE_COUNT } from '../limits.js';
import { sumField } from '../objects.js';

const SOURCE_TYPES = ['manual', 'invoice', 'payment', 'credit_note', 'opening'];

const lineAmountSchema = nonNegativeAmountSchema.nullish().transform((amount) => amount ?? 0);

const journalLineSchema = z
    .strictObject({ accountId: idSchema, debit: lineAmountSchema, credit: lineAmountSchema })
    .refine((line) => line.debit === 0 || line.credit === 0, {
        path: ['credit'],
        error: 'Enter a debit or a credit, not both.',
    });

export const formatEntryNumber = (sequenceNumber) =>
    `JE-${String(sequenceNumber).padStart(6, '0')}`;

export const calculateEntryTotals = (lines) => ({
    totalDebit: sumField(lines, 'debit'),
    totalCredit: sumField(lines, 'credit'),
});

const hasTotalsWithinLimit = (lines) =>
    Object.values(calculateEntryTotals(lines)).every((total) => total <= MAX_AMOUNT);

/** Returns why `lines` cannot be posted, as text for the user, or null when they can. */
export const findPostingError = (lines) => {
    const { totalDebit, totalCredit } = calculateEntryTotals(lines);
    if (totalDebit !== totalCredit) {
        return 'Debits must equal credits';
    }
    return totalDebit === 0 || lines.length < 2 ? 'Enter at least one debit and one credit' : null;
};

export const assertEntryIsDraft = (entry) => {
    if (entry.status !== 'draft') {
        throw new RuleViolationError(
            'entry_not_draft',
            `entry status is ${entry.status}, expected draft`,
            {
                status: 'This entry is already posted. It can be reversed, but not changed.',
            },
        );
    }
};

export const assertEntryPostable = (entry, lockDate) => {
    const postingError = findPostingError(entry.lines);
    if (postingError) {
        const { totalDebit, totalCredit } = calculateEntryTotals(entry.lines);
        throw new RuleViolationError(
            'entry_unbalanced',
            `total debit ${totalDebit} and total credit ${totalCredit} must be equal and positive`,
            { lines: postingError },
        );
    }
    if (lockDate && entry.date <= lockDate) {
        throw new RuleViolationError(
            'period_locked',
            `date ${entry.date} is on or before lockDate ${lockDate}`,
            {
                date: `The books are locked up to ${formatLongDate(lockDate)}. Choose a later date.`,
            },
        );
    }
};

/** The body of every route that posts a reversal. */
export const reversalSchema = z.strictObject({ date: dateSchema.optional() });

export const journalResource = defineResource({
    name: 'journal',
    label: 'Journal entry',
    fields: {
        date: dateSchema,
        memo: allowBlank(textSchema),
        lines: z
            .array(journalLineSchema, 'Add a line.')
            .min(1, 'Add a line.')
            .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines.`)
            .refine(hasTotalsWithinLimit, 'The total is too large.'),
    },
    defaults: { status: 'draft', sourceType: 'manual' },
    readOnlyFields: ['status', 'number', 'sourceType', 'reversalOf', 'total'],
    filters: {
        status: filterByEnum('status', ['draft', 'posted', 'reversed']),
        sourceType: filterByEnum('sourceType', SOURCE_TYPES),
        sourceId: filterById('sourceId'),
        invoiceId: filterById('invoiceId'),
        from: filterByMinimum('date'),
        to: filterByMaximum('date'),
    },
    searchFields: ['number', 'memo'],
    sortFields: { date: 'date' },
    defaultSort: '-date',
    getTitle: (entry) => entry.number ?? entry.memo ?? 'Draft entry',
    deriveFields: (entry) => ({ total: calculateEntryTotals(entry.lines).totalDebit }),
});
