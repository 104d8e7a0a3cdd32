import { calculateCreditNoteTax } from '@firmstead/domain/accounting/creditNotes';
import { buildCreditNoteEntry } from '@firmstead/domain/accounting/postings';
import { assertSettlementAllowed } from '@firmstead/domain/accounting/settlements';
import { getReferencedRecord } from '../../database/references.js';
import { getSystemAccountIds } from './accounts.repository.js';
import { allocateDocumentNumber } from './counters.repository.js';
import { creditNoteRepository, findInvoiceCreditNotes } from './creditNotes.repository.js';
import { invoiceRepository } from './invoices.repository.js';
import { updateInvoiceSettlement } from './invoices.service.js';
import { postJournalEntries } from './ledger.service.js';

const NUMBER_SERIES_BY_KIND = {
    credit: { counterName: 'creditNoteCount', prefix: 'CN' },
    write_off: { counterName: 'writeOffCount', prefix: 'WO' },
};

export const createCreditNote = async (context, input) => {
    const date = input.date ?? context.today;
    const invoice = await getReferencedRecord(context, invoiceRepository, input, 'invoiceId');
    assertSettlementAllowed(invoice, { amount: input.amount, date }, 'credit');

    const creditNote = await creditNoteRepository.insertRecord(context, {
        ...input,
        date,
        customerId: invoice.customerId,
        number: await allocateDocumentNumber(context, NUMBER_SERIES_BY_KIND[input.kind]),
        tax: calculateCreditNoteTax(invoice, input, await findInvoiceCreditNotes(context, invoice)),
    });
    const systemAccountIds = await getSystemAccountIds(context);
    await postJournalEntries(context, [
        buildCreditNoteEntry(creditNote, invoice, systemAccountIds),
    ]);
    await updateInvoiceSettlement(context, invoice, {
        creditedAmount: invoice.creditedAmount + creditNote.amount,
    });
    return creditNoteRepository.getRecord(context, creditNote.id);
};
