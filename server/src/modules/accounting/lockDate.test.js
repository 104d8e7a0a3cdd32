import {
    createDraftEntry,
    createDraftInvoice,
    createIssuedInvoice,
    createPayment,
    createPostedEntry,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const EARLIER_DATE = '2026-03-01';
const LOCK_DATE = '2026-03-31';

const createEarlierInvoice = () => createIssuedInvoice(admin, { issueDate: EARLIER_DATE });

const prepareSettlement = (path, fields) => async (date) => {
    const invoice = await createEarlierInvoice();
    return [path, { invoiceId: invoice.id, amount: 100, date, ...fields }];
};

// Each creates the records that it needs, and returns the [path, body] that posts on `date`.
const REQUEST_PREPARERS = {
    'posting an entry': async (date) => {
        const draft = await createDraftEntry(admin, { date });
        return [`/journal/${draft.id}/post`];
    },
    'reversing an entry': async (date) => {
        const entry = await createPostedEntry(admin, { date: EARLIER_DATE });
        return [`/journal/${entry.id}/reverse`, { date }];
    },
    'issuing an invoice': async (issueDate) => {
        const draft = await createDraftInvoice(admin, { issueDate });
        return [`/invoices/${draft.id}/issue`];
    },
    'voiding an invoice': async (date) => {
        const invoice = await createEarlierInvoice();
        return [`/invoices/${invoice.id}/void`, { date }];
    },
    'reversing a payment': async (date) => {
        const invoice = await createEarlierInvoice();
        const payment = await createPayment(admin, invoice, { amount: 100, date: EARLIER_DATE });
        return [`/payments/${payment.id}/reverse`, { date }];
    },
    'a payment': prepareSettlement('/payments'),
    'a credit note': prepareSettlement('/credit-notes'),
    'a write-off': prepareSettlement('/credit-notes', { kind: 'write_off' }),
};

const lockPeriod = () =>
    readBody(admin.patch(`/organizations/${admin.organization.id}`, { lockDate: LOCK_DATE }));

test('the field error contains lockDate', async () => {
    const draft = await createDraftEntry(admin, { date: EARLIER_DATE });
    await lockPeriod();

    const response = await admin.post(`/journal/${draft.id}/post`);

    expect(response.body.error.fieldErrors.date).toContain('31 March 2026');
});

describe.each(Object.entries(REQUEST_PREPARERS))('%s', (_, prepareRequest) => {
    const postAfterLocking = async (date) => {
        const [path, body] = await prepareRequest(date);
        await lockPeriod();
        return admin.post(path, body);
    };

    test('returns 422 on lockDate', async () => {
        expect((await postAfterLocking(LOCK_DATE)).body.error.code).toBe('period_locked');
    });

    test('succeeds on the day after lockDate', async () => {
        expect((await postAfterLocking('2026-04-01')).ok).toBe(true);
    });
});
