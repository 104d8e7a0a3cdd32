import {
    assertInvoiceIsDraft,
    assertInvoiceIssuable,
    assertInvoiceVoidable,
    assertValidDraftInvoice,
    buildInvoiceParties,
    calculateInvoiceTotals,
    getDefaultDueDate,
    getSettlementStatus,
    invoiceResource,
} from '@firmstead/domain/accounting/invoices';
import { buildInvoiceEntry } from '@firmstead/domain/accounting/postings';
import { RuleViolationError } from '@firmstead/domain/errors';
import { addUpdateEvent } from '../audit/auditEvents.js';
import { findCustomerParty } from '../crm/customers.repository.js';
import { getSystemAccountIds } from './accounts.repository.js';
import { getPostableAccount } from './accounts.service.js';
import { allocateDocumentNumber, raiseCounter } from './counters.repository.js';
import {
    deleteInvoiceLines,
    insertInvoiceLines,
    invoiceRepository,
} from './invoices.repository.js';
import { getSourceEntry } from './journal.repository.js';
import { postJournalEntries, postReversal } from './ledger.service.js';

const NUMBER_SERIES = { counterName: 'invoiceCount', prefix: 'INV' };

const assertValidIncomeAccount = async (context, invoice) => {
    if (!invoice.incomeAccountId) {
        return;
    }
    const account = await getPostableAccount(context, invoice, 'incomeAccountId');
    if (account.type !== 'income') {
        throw new RuleViolationError(
            'not_income_account',
            `incomeAccountId has type ${account.type}, expected income`,
            {
                incomeAccountId: 'Choose an income account.',
            },
        );
    }
};

export const createDraftInvoice = async (context, input) => {
    const { lines, ...fields } = input;
    const dueDate = input.dueDate ?? getDefaultDueDate(input.issueDate ?? context.today);
    const draft = { ...fields, dueDate, ...calculateInvoiceTotals(input) };
    assertValidDraftInvoice(draft);
    await assertValidIncomeAccount(context, draft);

    const invoice = await invoiceRepository.insertRecord(context, draft);
    await insertInvoiceLines(context, [{ id: invoice.id, lines }]);
    return { ...invoice, lines };
};

const replaceInvoiceLines = async (context, invoice, lines) => {
    await deleteInvoiceLines(context, invoice);
    await insertInvoiceLines(context, [{ id: invoice.id, lines }]);
    addUpdateEvent(context, invoiceResource, invoice, { lines });
    return { ...invoice, lines };
};

export const updateDraftInvoice = async (context, invoice, input) => {
    assertInvoiceIsDraft(invoice);
    const { lines, ...fields } = input;
    const changes = { ...fields, ...calculateInvoiceTotals({ ...invoice, ...input }) };
    assertValidDraftInvoice({ ...invoice, ...changes });
    await assertValidIncomeAccount(context, changes);

    const draft = lines ? await replaceInvoiceLines(context, invoice, lines) : invoice;
    return invoiceRepository.updateRecord(context, draft, changes);
};

export const deleteDraftInvoice = (context, invoice) => {
    assertInvoiceIsDraft(invoice);
    return invoiceRepository.deleteRecord(context, invoice);
};

export const issueInvoice = async (context, draft) => {
    assertInvoiceIssuable(draft);
    await assertValidIncomeAccount(context, draft);

    // From here to COMMIT, the counter's row lock makes simultaneous issues run one at a time.
    const [customer, systemAccountIds, number] = await Promise.all([
        findCustomerParty(context, draft.customerId),
        getSystemAccountIds(context),
        allocateDocumentNumber(context, NUMBER_SERIES),
    ]);
    const changes = {
        ...buildInvoiceParties(context.organization, customer),
        status: 'issued',
        number,
        issueDate: draft.issueDate ?? context.today,
    };
    const entry = buildInvoiceEntry({ ...draft, ...changes }, systemAccountIds);
    const [invoice] = await Promise.all([
        invoiceRepository.updateRecord(context, draft, changes),
        postJournalEntries(context, [entry]),
    ]);
    return invoice;
};

/** Makes issuing continue after `sequenceNumber`, which an imported invoice has. */
export const reserveInvoiceNumbers = (context, sequenceNumber) =>
    raiseCounter(context, NUMBER_SERIES.counterName, sequenceNumber);

export const voidInvoice = async (context, invoice, { date }) => {
    assertInvoiceVoidable(invoice);
    const entry = await getSourceEntry(context, ['invoice', 'opening'], invoice.id);
    const reversal = await postReversal(context, entry, date);
    return invoiceRepository.updateRecord(context, invoice, {
        status: 'void',
        voidDate: reversal.date,
    });
};

/** Stores a new `paidAmount` or `creditedAmount`, with the status that follows from it. */
export const updateInvoiceSettlement = (context, invoice, amounts) =>
    invoiceRepository.updateRecord(context, invoice, {
        ...amounts,
        status: getSettlementStatus({ ...invoice, ...amounts }),
    });
