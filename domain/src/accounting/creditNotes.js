// A credit note reduces an invoice's balance. Its `kind` is a credit or a write-off.
import Big from 'big.js';

import { defineResource } from '../defineResource.js';
import { allowBlank, buildEnumSchema, textSchema } from '../fields.js';
import { filterByEnum } from '../filters.js';
import { roundToMinorUnits } from '../money.js';
import { sumField } from '../objects.js';
import { SETTLEMENT_FIELDS, SETTLEMENT_FILTERS } from './settlements.js';

export const CREDIT_NOTE_KIND_LABELS = { credit: 'Credit note', write_off: 'Write-off' };

const CREDIT_NOTE_KINDS = Object.keys(CREDIT_NOTE_KIND_LABELS);

/**
 * Returns the tax share of a credit note's `amount`. It rounds the cumulative share and subtracts
 * what `earlierCreditNotes` took, so their sum never exceeds `invoice.tax`. A write-off has no tax.
 */
export const calculateCreditNoteTax = (invoice, { kind, amount }, earlierCreditNotes) => {
    if (kind === 'write_off') {
        return 0;
    }
    const earlierCredits = earlierCreditNotes.filter((note) => note.kind === 'credit');
    const cumulativeAmount = new Big(sumField(earlierCredits, 'amount') + amount);
    const cumulativeTax = roundToMinorUnits(cumulativeAmount.times(invoice.tax).div(invoice.total));
    return cumulativeTax - sumField(earlierCredits, 'tax');
};

export const creditNoteResource = defineResource({
    name: 'credit-notes',
    label: 'Credit note',
    fields: {
        ...SETTLEMENT_FIELDS,
        kind: buildEnumSchema(CREDIT_NOTE_KINDS),
        reason: allowBlank(textSchema),
    },
    defaults: { kind: 'credit' },
    readOnlyFields: ['number'],
    filters: { ...SETTLEMENT_FILTERS, kind: filterByEnum('kind', CREDIT_NOTE_KINDS) },
    searchFields: ['number', 'customerName'],
    sortFields: { date: 'date' },
    defaultSort: '-date',
    getTitle: (creditNote) => creditNote.number ?? 'Credit note',
});
